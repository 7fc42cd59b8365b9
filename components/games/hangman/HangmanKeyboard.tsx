import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LetterGrid } from '@/components/games/shared/letters/letter-grid';
import { LetterButton } from '@/components/games/shared/letters/LetterButton';
import { LetterTile, type LetterTileVariant } from '@/components/games/shared/letters/LetterTile';
import { useLanguage } from '@/hooks/useLanguage';
import { isBoardComplete } from '@/lib/games/board';
import { getGuessStatus, type GuessStatus, type HangmanBoard } from '@/lib/games/hangman';
import { transliterateWord } from '@/lib/text/transliterate';

import { describeKey } from './hangman-labels';

interface HangmanKeyboardProps {
  board: HangmanBoard;
  grid: LetterGrid;
  onGuess: (letter: string) => void;
}

const KEY_VARIANTS: Record<GuessStatus, LetterTileVariant> = {
  unused: 'available',
  hit: 'correct',
  miss: 'excluded',
};

export function HangmanKeyboard({ board, grid, onGuess }: HangmanKeyboardProps): ReactElement[] {
  const { t } = useTranslation();
  const language = useLanguage();
  return board.keyboardLetters.map((letter, index) => {
    const status = getGuessStatus(board, letter);
    return (
      <LetterButton
        key={letter}
        testID="hangman-key"
        grid={grid}
        index={index}
        label={describeKey(board, letter, t)}
        isDisabled={status !== 'unused' || isBoardComplete(board)}
        onPress={() => onGuess(letter)}
      >
        <LetterTile
          letter={letter}
          variant={KEY_VARIANTS[status]}
          size={grid.cellSize}
          caption={language === 'en' ? transliterateWord(letter) : undefined}
        />
      </LetterButton>
    );
  });
}
