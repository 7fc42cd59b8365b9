import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import type { Grid } from '@/lib/games/wordsearch/grid';

interface LetterCellsProps {
  grid: Grid;
  cellSize: number;
  tappedIndex: number | null;
  onPressCell: (cellIndex: number) => void;
}

export const LetterCells = memo(function LetterCells({
  grid,
  cellSize,
  tappedIndex,
  onPressCell,
}: LetterCellsProps): ReactElement[] {
  const { t } = useTranslation();
  const letterStyle = { fontSize: Math.round(cellSize * 0.52), lineHeight: cellSize * 0.8 };
  return grid.letters.map((lowerCaseLetter, cellIndex) => {
    const letter = lowerCaseLetter.toUpperCase();
    const row = Math.floor(cellIndex / grid.size);
    const column = cellIndex % grid.size;
    const frame = {
      left: column * cellSize,
      top: row * cellSize,
      width: cellSize,
      height: cellSize,
    };
    return (
      <Touchable
        key={cellIndex}
        testID="wordsearch-cell"
        aria-label={t('wordsearch.cell', { letter, row: row + 1, column: column + 1 })}
        aria-selected={cellIndex === tappedIndex}
        pressedScale={0.85}
        onPress={() => onPressCell(cellIndex)}
        style={[styles.cell, frame]}
      >
        <AppText variant="heading" allowFontScaling={false} style={letterStyle}>
          {letter}
        </AppText>
      </Touchable>
    );
  });
});

const styles = StyleSheet.create({
  cell: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
});
