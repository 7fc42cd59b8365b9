import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { RADIUS } from '@/constants/dimensions';
import { createStyleHook } from '@/hooks/create-style-hook';

/** Every dash lies within 12 dp of an edge, so none is drawn behind the content. */
const DASH_POSITIONS: ViewStyle[] = [
  { top: 5, left: 12, width: 26 },
  { top: 10, left: 20, width: 12 },
  { top: 5, left: '42%', width: 18 },
  { top: 5, right: 16, width: 32 },
  { top: 10, right: 14, width: 14 },
  { top: '42%', right: 1, width: 10 },
  { top: '52%', left: 2, width: 9 },
  { top: '76%', left: 4, width: 7 },
  { bottom: 7, left: '12%', width: 18 },
  { bottom: 4, left: '62%', width: 14 },
  { bottom: 10, right: 26, width: 26 },
  { bottom: 5, right: 14, width: 22 },
];

/** The birch-bark surface for headwords, citations and story text. */
export function BarkPanel({ style, children, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.panel, style]} {...viewProps}>
      {DASH_POSITIONS.map((position, index) => (
        <View key={index} style={[styles.dash, position]} />
      ))}
      {children}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  panel: {
    padding: 20,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.panelBorder,
    backgroundColor: palette.panel,
  },
  dash: { position: 'absolute', height: 2, borderRadius: 1, backgroundColor: palette.panelBorder },
}));
