import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { AnimatedHeight } from '@/components/games/shared/AnimatedHeight';
import { SPACING } from '@/constants/dimensions';
import { useEasedValue } from '@/hooks/games/useEasedValue';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { useWindowClass } from '@/hooks/useWindowClass';
import type { Size } from '@/lib/geometry';

import type { LetterLayout } from './letter-grid';

interface SpellingLayoutProps {
  /** Scrolls if large text makes it overflow. */
  prompt: ReactNode;
  computeLayout: (areaSize: Size) => LetterLayout;
  /** Renders the absolutely positioned slots and keys. */
  renderLetters: (layout: LetterLayout) => ReactNode;
  footer?: ReactNode;
  feedbackInset: number;
}

/**
 * Puts the prompt above the letters, or in landscape to their left. If the feedback panel would
 * cover the word, the board slides up by the height of the prompt, which the panel repeats.
 */
export function SpellingLayout({
  prompt,
  computeLayout,
  renderLetters,
  footer,
  feedbackInset,
}: SpellingLayoutProps): ReactElement {
  const { isLandscape } = useWindowClass();
  const [promptSize, handlePromptLayout] = useMeasuredSize();
  const [controlsSize, handleControlsLayout] = useMeasuredSize();
  const [areaSize, handleAreaLayout] = useMeasuredSize();
  const styles = isLandscape ? landscapeStyles : portraitStyles;
  const layout = areaSize && computeLayout(areaSize);
  const isWordCovered =
    !isLandscape &&
    layout !== null &&
    controlsSize !== null &&
    layout.slots.top + layout.slots.height > controlsSize.height - feedbackInset;
  const offset = useEasedValue(isWordCovered && promptSize ? -promptSize.height : 0);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return (
    <View style={[commonStyles.fill, isWordCovered && commonStyles.clipped]}>
      <Animated.View style={[styles.board, animatedStyle]}>
        <View style={commonStyles.fill} onLayout={handlePromptLayout}>
          <ScrollView contentContainerStyle={commonStyles.promptContent}>{prompt}</ScrollView>
          {isLandscape && <AnimatedHeight height={feedbackInset} />}
        </View>
        <View style={styles.controls} onLayout={handleControlsLayout}>
          <View testID="letter-area" style={styles.letterArea} onLayout={handleAreaLayout}>
            {layout && renderLetters(layout)}
          </View>
          {footer}
        </View>
      </Animated.View>
    </View>
  );
}

const commonStyles = StyleSheet.create({
  fill: { flex: 1 },
  clipped: { overflow: 'hidden' },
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
