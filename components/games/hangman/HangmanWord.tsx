import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CellTransition } from '@/components/games/shared/letters/CellTransition';
import { getCellFrame, type LetterLayout } from '@/components/games/shared/letters/letter-grid';
import { LetterBounce } from '@/components/games/shared/letters/LetterBounce';
import { LetterGlyph } from '@/components/games/shared/letters/LetterGlyph';
import { Entrance } from '@/components/ui/motion/Entrance';
import { Shake } from '@/components/ui/motion/Shake';
import { EDGE_HEIGHT_DP, RADIUS } from '@/constants/dimensions';
import { createStyleHook } from '@/hooks/create-style-hook';
import { countMisses, isLetterGuessed, type HangmanBoard } from '@/lib/games/hangman';
import { normalizeLetters } from '@/lib/text/normalize';

import { describeWord } from './hangman-labels';

interface HangmanWordProps {
  board: HangmanBoard;
  layout: LetterLayout;
}

interface SlotProps extends HangmanWordProps {
  letter: string;
  slotIndex: number;
}

function Slot({ board, layout, letter, slotIndex }: SlotProps): ReactElement {
  const styles = useStyles();
  const [answer] = board.answers;
  const isSolved = answer?.isCorrect === true;
  const isGuessed = isLetterGuessed(board, letter);
  const isMissed = answer !== undefined && !isGuessed;
  const frame = getCellFrame(layout.slots, slotIndex);
  const keyIndex = board.keyboardLetters.indexOf(normalizeLetters(letter));
  const fontSize = Math.floor(Math.min(frame.width * 0.92, frame.height * 0.7));
  return (
    <View style={[styles.slot, frame]}>
      <View style={[styles.underline, isGuessed && styles.guessed, isMissed && styles.missed]} />
      {isGuessed && (
        <LetterBounce isSolved={isSolved} slotIndex={slotIndex}>
          <CellTransition source={getCellFrame(layout.keys, keyIndex)} target={frame}>
            <LetterGlyph
              letter={letter}
              fontSize={fontSize}
              color={isSolved ? 'primary' : 'text'}
            />
          </CellTransition>
        </LetterBounce>
      )}
      {isMissed && (
        <Entrance>
          <LetterGlyph letter={letter} fontSize={fontSize} color="error" />
        </Entrance>
      )}
    </View>
  );
}

/** The word's slots. A guessed letter moves in from its key; a lost round shows the others. */
export function HangmanWord({ board, layout }: HangmanWordProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Shake
      testID="hangman-word"
      accessible
      aria-label={describeWord(board, t)}
      errorCount={countMisses(board)}
      style={[styles.word, { height: layout.keys.top }]}
    >
      {[...board.word.headword].map((letter, slotIndex) => (
        <Slot key={slotIndex} board={board} layout={layout} letter={letter} slotIndex={slotIndex} />
      ))}
    </Shake>
  );
}

const useStyles = createStyleHook((palette) => ({
  // `zIndex` draws a moving letter above the keyboard.
  word: { position: 'absolute', width: '100%', zIndex: 1 },
  slot: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  underline: {
    position: 'absolute',
    top: '100%',
    width: '100%',
    height: EDGE_HEIGHT_DP,
    borderRadius: RADIUS.full,
    backgroundColor: palette.panelBorder,
  },
  guessed: { backgroundColor: palette.primary },
  missed: { backgroundColor: palette.error },
}));
