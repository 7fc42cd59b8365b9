import type { Word } from '@/lib/corpus/types';

import type { Board } from './types';

export function isBoardComplete(board: Board): boolean {
  return board.answers.length === board.words.length;
}

export function appendAnswer<GameBoard extends Board>(
  board: GameBoard,
  word: Word,
  isCorrect: boolean,
): GameBoard {
  return { ...board, answers: [...board.answers, { word, isCorrect }] };
}
