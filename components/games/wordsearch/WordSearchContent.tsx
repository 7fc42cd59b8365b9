import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { BoardViewProps } from '@/components/games/board-props';
import { MIN_TOUCH_TARGET_DP, SPACING } from '@/constants/dimensions';
import { useEasedValue } from '@/hooks/games/useEasedValue';
import { useGridSelection } from '@/hooks/games/useGridSelection';
import { useWindowClass } from '@/hooks/useWindowClass';
import type { WordSearchAction, WordSearchBoard } from '@/lib/games/wordsearch/definition';
import { readCells } from '@/lib/games/wordsearch/grid';
import type { Size } from '@/lib/geometry';

import { ClueList } from './ClueList';
import { RevealButton } from './RevealButton';
import { SelectionPanel } from './SelectionPanel';
import { getCellSize } from './wordsearch-layout';
import { WordSearchGrid } from './WordSearchGrid';

interface WordSearchContentProps extends BoardViewProps<WordSearchBoard, WordSearchAction> {
  size: Size;
}

/** Arranges the grid and its controls: stacked in portrait, side by side in landscape. */
export function WordSearchContent({
  board,
  dispatchAction,
  feedbackInset,
  size,
}: WordSearchContentProps): ReactElement {
  const windowClass = useWindowClass();
  const { isLandscape, isTablet, pageMargin } = windowClass;
  const cellSize = getCellSize(size, board.grid.size, windowClass);
  const selection = useGridSelection(board.grid.size, cellSize, dispatchAction);
  const gap = isTablet ? SPACING.md : SPACING.sm;
  // The complete board is scaled to fit above the feedback panel, which may cover the reveal button.
  const requiredHeight = isLandscape ? size.height : size.height - MIN_TOUCH_TARGET_DP - gap;
  const scale = useEasedValue(Math.min((size.height - feedbackInset) / requiredHeight, 1));
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const panel = (
    <SelectionPanel
      selectedText={readCells(board.grid, selection.selectedCells)}
      answer={board.answers.at(-1)}
    />
  );
  return (
    <Animated.View
      style={[
        styles.content,
        isLandscape ? { flexDirection: 'row', gap: pageMargin } : { gap },
        animatedStyle,
      ]}
    >
      {!isLandscape && panel}
      <WordSearchGrid board={board} cellSize={cellSize} selection={selection} />
      <View style={[styles.controls, { gap }]}>
        {isLandscape && panel}
        <ClueList board={board} />
        <RevealButton board={board} dispatchAction={dispatchAction} />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  content: { ...StyleSheet.absoluteFill, transformOrigin: 'top' },
  controls: { flex: 1 },
});
