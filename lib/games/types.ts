import type { CorpusIndex } from '@/lib/corpus/corpus-index';
import type { Word } from '@/lib/corpus/types';
import type { SessionOrigin } from '@/lib/progress/types';
import type { RandomSource } from '@/lib/random';

export interface RoundAnswer {
  word: Word;
  isCorrect: boolean;
}

/** The state that every game's board has. A session is a list of boards. */
export interface Board {
  /** The words that the board asks, one round each. */
  words: Word[];
  /** In the order given. The board is complete when every word has an answer. */
  answers: RoundAnswer[];
}

export interface BoardContext {
  corpus: CorpusIndex;
  random: RandomSource;
  isTablet: boolean;
  origin: SessionOrigin;
  boardIndex: number;
  /** Usable words outside the session, best first, for replacing a word that does not fit. */
  fallbackWords: readonly Word[];
}

/** The rules of one game: a generator and a reducer over its board. */
export interface GameDefinition<GameBoard extends Board = Board, Action = unknown> {
  minimumWordCount: number;
  wordsPerBoard: number;
  /** Number of boards in a session started from the hub. */
  boardCount: number;
  /** Omit if the game can use every word. */
  isWordUsable?(word: Word, isTablet: boolean): boolean;
  /** Returns `null` if no board can be built from `words` and the fallback words. */
  createBoard(words: [Word, ...Word[]], context: BoardContext): GameBoard | null;
  /** Appends at most one answer. It is never called on a complete board. */
  reduceBoard(board: GameBoard, action: Action): GameBoard;
}
