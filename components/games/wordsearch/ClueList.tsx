import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getItemStatus } from '@/components/games/shared/item-status';
import { SPACING } from '@/constants/dimensions';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { useWindowClass } from '@/hooks/useWindowClass';
import { findAnswer } from '@/lib/games/board';
import type { Board } from '@/lib/games/types';

import { ClueCard } from './ClueCard';

interface ClueListProps {
  board: Board;
}

/** Three rows of a headword and a two-line meaning need this height on a phone. */
const MIN_HEIGHT_FOR_MEANINGS_DP = 168;

/** The words to find. Where height is short, it omits their meanings and uses three columns. */
export function ClueList({ board }: ClueListProps): ReactElement {
  const { isTablet, isLandscape } = useWindowClass();
  const [size, handleLayout] = useMeasuredSize();
  const showsMeanings = isTablet || !size || size.height >= MIN_HEIGHT_FOR_MEANINGS_DP;
  const tabletColumnCount = isLandscape ? 1 : 3;
  const phoneColumnCount = showsMeanings ? 2 : 3;
  const columnCount = isTablet ? tabletColumnCount : phoneColumnCount;
  const gap = isTablet ? SPACING.sm : SPACING.xs;
  const rows = Array.from({ length: board.words.length / columnCount }, (_, rowIndex) =>
    board.words.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
  return (
    <View style={[styles.list, { gap }]} onLayout={handleLayout}>
      {rows.map((words, rowIndex) => (
        <View key={rowIndex} style={[styles.row, { gap }]}>
          {words.map((word) => (
            <ClueCard
              key={word.id}
              word={word}
              status={getItemStatus(findAnswer(board, word))}
              showsMeaning={showsMeanings}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  row: { flex: 1, flexDirection: 'row' },
});
