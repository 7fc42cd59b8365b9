import type { ComponentType } from 'react';

import { AnagramBoardView } from '@/components/games/anagram/AnagramBoardView';
import type { BoardViewProps } from '@/components/games/board-props';
import { ConnectBoardView } from '@/components/games/connect/ConnectBoardView';
import { HangmanBoardView } from '@/components/games/hangman/HangmanBoardView';
import { PairsBoardView } from '@/components/games/pairs/PairsBoardView';
import { QuizBoardView } from '@/components/games/quiz/QuizBoardView';
import { TimelineBoardView } from '@/components/games/timeline/TimelineBoardView';
import { WordSearchBoardView } from '@/components/games/wordsearch/WordSearchBoardView';
import type { GameType } from '@/lib/corpus/types';

const BOARD_COMPONENTS: Record<GameType, ComponentType<BoardViewProps<never>>> = {
  quiz: QuizBoardView,
  hangman: HangmanBoardView,
  wordsearch: WordSearchBoardView,
  anagram: AnagramBoardView,
  pairs: PairsBoardView,
  connect: ConnectBoardView,
  timeline: TimelineBoardView,
};

/** The cast is safe because a session's boards come from the definition of the same game type. */
export const BOARD_VIEWS = BOARD_COMPONENTS as Record<GameType, ComponentType<BoardViewProps>>;
