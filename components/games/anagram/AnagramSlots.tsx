import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CellTransition } from '@/components/games/shared/letters/CellTransition';
import { getCellFrame, type LetterLayout } from '@/components/games/shared/letters/letter-grid';
import { LetterBounce } from '@/components/games/shared/letters/LetterBounce';
import { LetterButton } from '@/components/games/shared/letters/LetterButton';
import { LetterTile, type LetterTileVariant } from '@/components/games/shared/letters/LetterTile';
import { Shake } from '@/components/ui/motion/Shake';
import { findPlacement, type AnagramBoard } from '@/lib/games/anagram';
import { isBoardComplete } from '@/lib/games/board';

interface AnagramSlotsProps {
  board: AnagramBoard;
  layout: LetterLayout;
  onRemove: (slotIndex: number) => void;
}

function getTileVariant({
  answers: [answer],
  isSolutionRevealed,
}: AnagramBoard): LetterTileVariant {
  if (!answer || isSolutionRevealed) {
    return 'placed';
  }
  return answer.isCorrect ? 'correct' : 'wrong';
}

/** The word being built. Pressing a placed tile removes it. */
export function AnagramSlots({ board, layout, onRemove }: AnagramSlotsProps): ReactElement {
  const { t } = useTranslation();
  const { slots, keys } = layout;
  const variant = getTileVariant(board);
  return (
    <Shake
      errorCount={Number(variant === 'wrong')}
      style={[styles.word, { height: slots.top + slots.height }]}
    >
      {board.tiles.map((_tile, slotIndex) => {
        const placement = findPlacement(board, slotIndex);
        const position = slotIndex + 1;
        const label = placement
          ? t('anagram.filledSlot', { position, letter: placement.letter.toUpperCase() })
          : t('anagram.emptySlot', { position });
        return (
          <LetterButton
            key={slotIndex}
            testID="anagram-slot"
            grid={slots}
            index={slotIndex}
            label={label}
            isDisabled={!placement || isBoardComplete(board)}
            onPress={() => onRemove(slotIndex)}
          >
            {placement && (
              <CellTransition
                key={placement.tileIndex}
                source={getCellFrame(keys, placement.tileIndex)}
                target={getCellFrame(slots, slotIndex)}
              >
                <LetterBounce isSolved={variant === 'correct'} slotIndex={slotIndex}>
                  <LetterTile letter={placement.letter} variant={variant} size={slots.cellSize} />
                </LetterBounce>
              </CellTransition>
            )}
          </LetterButton>
        );
      })}
    </Shake>
  );
}

const styles = StyleSheet.create({
  // `zIndex` draws a tile that is moving to its slot above the shuffled tiles.
  word: { position: 'absolute', width: '100%', zIndex: 1 },
});
