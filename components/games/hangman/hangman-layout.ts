import { fitGrid, type LetterLayout } from '@/components/games/shared/letters/letter-grid';
import { SPACING } from '@/constants/dimensions';
import type { HangmanBoard } from '@/lib/games/hangman';
import type { Size } from '@/lib/geometry';

const MIN_WORD_AREA_HEIGHT_DP = 58;
const MAX_KEY_WIDTH_DP = 76;
const WIDE_AREA_WIDTH_DP = 600;
/** A slot is never wider than it would be in a word of this length. */
const REFERENCE_WORD_LENGTH = 8;
const MAX_SLOT_HEIGHT_TO_WIDTH = 1.4;

/** Puts the keyboard at the bottom of `area` and the word, in one row, in the space above it. */
export function computeHangmanLayout(area: Size, board: HangmanBoard): LetterLayout {
  const keys = fitGrid(
    { width: area.width, height: area.height - MIN_WORD_AREA_HEIGHT_DP },
    {
      cellCount: board.keyboardLetters.length,
      columnCount: area.width < WIDE_AREA_WIDTH_DP ? 7 : 9,
      maxCellWidth: MAX_KEY_WIDTH_DP,
    },
  );
  const keysTop = area.height - keys.height;
  const wordAreaHeight = keysTop - SPACING.lg;
  const letterCount = board.word.headword.length;
  const maxSlotHeight = (area.width / letterCount) * MAX_SLOT_HEIGHT_TO_WIDTH;
  const slots = fitGrid(
    { width: area.width, height: Math.min(wordAreaHeight, maxSlotHeight) },
    {
      cellCount: letterCount,
      columnCount: letterCount,
      maxCellWidth: Math.floor(area.width / REFERENCE_WORD_LENGTH),
    },
  );
  return {
    slots: { ...slots, top: (wordAreaHeight - slots.height) / 2 },
    keys: { ...keys, top: keysTop },
  };
}
