import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { Entrance } from '@/components/ui/motion/Entrance';
import { RADIUS, SPACING } from '@/constants/dimensions';
import type { ColorToken } from '@/constants/palette';
import { usePalette } from '@/hooks/useAppearance';
import { useWindowClass } from '@/hooks/useWindowClass';

interface FeedbackPanelProps {
  color: ColorToken;
  children: ReactNode;
}

/** Slides up over the bottom of the board. In landscape it covers only the left half. */
export function FeedbackPanel({ color, children }: FeedbackPanelProps): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { isLandscape, pageMargin } = useWindowClass();
  const panelStyle = {
    backgroundColor: palette[color],
    paddingLeft: insets.left + pageMargin,
    paddingRight: pageMargin,
    paddingTop: pageMargin,
    paddingBottom: Math.max(insets.bottom, pageMargin),
  };
  return (
    <DoubleTapGuard style={styles.container}>
      <Entrance
        effect="slide"
        testID="feedback-panel"
        style={[styles.panel, isLandscape && styles.landscapePanel, panelStyle]}
      >
        {children}
      </Entrance>
    </DoubleTapGuard>
  );
}

const styles = StyleSheet.create({
  container: { ...StyleSheet.absoluteFill, justifyContent: 'flex-end', overflow: 'hidden' },
  panel: {
    maxHeight: '84%',
    gap: SPACING.md,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    boxShadow: '0 -4px 16px #00000014',
  },
  landscapePanel: { width: '50%', borderTopLeftRadius: 0 },
});
