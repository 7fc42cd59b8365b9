import type { ComponentType } from 'react';

import type { BoardProps } from '@/components/games/board-props';
import { QuizBoardView } from '@/components/games/quiz/QuizBoardView';
import type { GameType } from '@/lib/corpus/types';

const BOARD_COMPONENTS: Record<GameType, ComponentType<BoardProps<never>>> = {
  quiz: QuizBoardView,
  hangman: QuizBoardView,
  wordsearch: QuizBoardView,
  anagram: QuizBoardView,
  pairs: QuizBoardView,
  connect: QuizBoardView,
  timeline: QuizBoardView,
};

/** The cast is safe because a session's boards come from the definition of the same game type. */
export const BOARD_VIEWS = BOARD_COMPONENTS as Record<GameType, ComponentType<BoardProps>>;
