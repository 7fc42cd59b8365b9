import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BoardProps } from '@/components/games/board-props';
import { SPACING } from '@/constants/dimensions';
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

interface WordSearchContentProps extends BoardProps<WordSearchBoard, WordSearchAction> {
  size: Size;
}

/** Arranges the grid and its controls: stacked in portrait, side by side in landscape. */
export function WordSearchContent({
  board,
  dispatchAction,
  size,
}: WordSearchContentProps): ReactElement {
  const windowClass = useWindowClass();
  const { isLandscape, isTablet, pageMargin } = windowClass;
  const cellSize = getCellSize(size, board.grid.size, windowClass);
  const selection = useGridSelection(board.grid.size, cellSize, dispatchAction);
  const gap = isTablet ? SPACING.md : SPACING.sm;
  const panel = (
    <SelectionPanel
      selectedText={readCells(board.grid, selection.selectedCells)}
      answer={board.answers.at(-1)}
    />
  );
  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        isLandscape ? { flexDirection: 'row', gap: pageMargin } : { gap },
      ]}
    >
      {!isLandscape && panel}
      <WordSearchGrid board={board} cellSize={cellSize} selection={selection} />
      <View style={[styles.controls, { gap }]}>
        {isLandscape && panel}
        <ClueList board={board} />
        <RevealButton board={board} dispatchAction={dispatchAction} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ controls: { flex: 1 } });
