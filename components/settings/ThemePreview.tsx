import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/dimensions';
import { PALETTES, type ThemeName } from '@/constants/palette';

interface ThemePreviewProps {
  themeName: ThemeName;
}

/** A miniature page in the colours of `themeName`, whichever theme is active. Fills its parent. */
export function ThemePreview({ themeName }: ThemePreviewProps): ReactElement {
  const palette = PALETTES[themeName];
  const panelColors = { backgroundColor: palette.panel, borderColor: palette.panelBorder };
  return (
    <View style={[styles.page, { backgroundColor: palette.background }]}>
      <View style={[styles.panel, panelColors]}>
        <View style={[styles.headword, { backgroundColor: palette.text }]} />
      </View>
      <View style={[styles.button, { backgroundColor: palette.primary }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, gap: SPACING.xs, padding: SPACING.sm },
  panel: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 5,
    borderWidth: 1,
  },
  headword: { width: '50%', height: 4, borderRadius: RADIUS.full },
  button: { height: 8, borderRadius: 3 },
});
