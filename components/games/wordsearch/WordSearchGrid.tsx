import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { Card } from '@/components/ui/Card';
import type { GridSelection } from '@/hooks/games/useGridSelection';
import type { WordSearchBoard } from '@/lib/games/wordsearch/definition';

import { GridHighlights } from './GridHighlights';
import { LetterCells } from './LetterCells';
import { GRID_INSET_DP } from './wordsearch-layout';

interface WordSearchGridProps {
  board: WordSearchBoard;
  cellSize: number;
  selection: GridSelection;
}

export function WordSearchGrid({ board, cellSize, selection }: WordSearchGridProps): ReactElement {
  const sideLength = cellSize * board.grid.size;
  return (
    <Card style={styles.card}>
      <GestureDetector gesture={selection.gesture}>
        <View style={{ width: sideLength, height: sideLength }}>
          <GridHighlights board={board} cellSize={cellSize} selection={selection} />
          <LetterCells
            grid={board.grid}
            cellSize={cellSize}
            tappedIndex={selection.tappedIndex}
            onPressCell={selection.tapItem}
          />
        </View>
      </GestureDetector>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { alignSelf: 'center', padding: GRID_INSET_DP - 1 } });
