import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/dimensions';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { useWindowClass } from '@/hooks/useWindowClass';
import type { Size } from '@/lib/geometry';

interface SpellingLayoutProps {
  /** Scrolls if large text makes it overflow. */
  prompt: ReactNode;
  /** Renders absolutely positioned slots and keys that fit in `areaSize`. */
  renderLetters: (areaSize: Size) => ReactNode;
  footer?: ReactNode;
}

/** Puts the prompt above the letters, or in landscape to their left. */
export function SpellingLayout({
  prompt,
  renderLetters,
  footer,
}: SpellingLayoutProps): ReactElement {
  const { isLandscape } = useWindowClass();
  const [areaSize, handleLayout] = useMeasuredSize();
  const styles = isLandscape ? landscapeStyles : portraitStyles;
  return (
    <View style={styles.board}>
      <ScrollView style={commonStyles.prompt} contentContainerStyle={commonStyles.promptContent}>
        {prompt}
      </ScrollView>
      <View style={styles.controls}>
        <View testID="letter-area" style={styles.letterArea} onLayout={handleLayout}>
          {areaSize && renderLetters(areaSize)}
        </View>
        {footer}
      </View>
    </View>
  );
}

const commonStyles = StyleSheet.create({
  prompt: { flex: 1 },
  promptContent: { flexGrow: 1, gap: SPACING.md },
});

const portraitStyles = StyleSheet.create({
  board: { flex: 1, gap: SPACING.xs },
  controls: { minHeight: '63%', gap: SPACING.sm },
  letterArea: { flexGrow: 1, minHeight: 220 },
});

const landscapeStyles = StyleSheet.create({
  board: { flex: 1, flexDirection: 'row', gap: SPACING.xl },
  controls: { flex: 1, gap: SPACING.sm },
  letterArea: { flex: 1 },
});
