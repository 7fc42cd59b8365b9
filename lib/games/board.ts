import type { Word } from '@/lib/corpus/types';

import type { Board, RoundAnswer } from './types';

export function isBoardComplete(board: Board): boolean {
  return board.answers.length === board.words.length;
}

export function findAnswer(board: Board, word: Word): RoundAnswer | undefined {
  return board.answers.find((answer) => answer.word.id === word.id);
}

export function getUnansweredWords(board: Board): Word[] {
  return board.words.filter((word) => !findAnswer(board, word));
}

export function appendAnswer<GameBoard extends Board>(
  board: GameBoard,
  word: Word,
  isCorrect: boolean,
): GameBoard {
  return { ...board, answers: [...board.answers, { word, isCorrect }] };
}
