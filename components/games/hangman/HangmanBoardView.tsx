import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BoardViewProps } from '@/components/games/board-props';
import { SpellingLayout } from '@/components/games/shared/letters/SpellingLayout';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { countMisses, type HangmanAction, type HangmanBoard } from '@/lib/games/hangman';

import { describeLastGuess } from './hangman-labels';
import { computeHangmanLayout } from './hangman-layout';
import { HangmanKeyboard } from './HangmanKeyboard';
import { HangmanPrompt } from './HangmanPrompt';
import { HangmanWord } from './HangmanWord';

export function HangmanBoardView({
  board,
  dispatchAction,
  feedbackInset,
}: BoardViewProps<HangmanBoard, HangmanAction>): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(describeLastGuess(board, t));
  return (
    <SpellingLayout
      prompt={<HangmanPrompt word={board.word} missCount={countMisses(board)} />}
      feedbackInset={feedbackInset}
      computeLayout={(areaSize) => computeHangmanLayout(areaSize, board)}
      renderLetters={(layout) => (
        <>
          <HangmanWord board={board} layout={layout} />
          <HangmanKeyboard
            board={board}
            grid={layout.keys}
            onGuess={(letter) => void dispatchAction({ letter })}
          />
        </>
      )}
    />
  );
}
