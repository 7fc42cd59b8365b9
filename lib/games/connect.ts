import type { Word } from '@/lib/corpus/types';
import { shuffleItems } from '@/lib/random';

import { appendAnswer, getUnansweredWords } from './board';
import type { Board, GameDefinition } from './types';

/** A line that the user drew from a word to a meaning. */
export interface Connection {
  wordId: string;
  /** The id of the word to which the chosen meaning belongs. */
  meaningWordId: string;
}

export interface ConnectBoard extends Board {
  /** The board's words in the order of the meaning column. */
  meaningWords: Word[];
  /** One for each answer, in the same order. */
  connections: Connection[];
}

const WORD_COUNT = 5;

export const connectDefinition: GameDefinition<ConnectBoard, Connection> = {
  minimumWordCount: WORD_COUNT,
  wordsPerBoard: WORD_COUNT,
  boardCount: 2,

  createBoard(words, { random }) {
    const shuffledWords = shuffleItems(words, random);
    const isOrderUnchanged = shuffledWords.every((word, index) => word === words[index]);
    const meaningWords = isOrderUnchanged ? shuffledWords.reverse() : shuffledWords;
    return { words, answers: [], meaningWords, connections: [] };
  },

  /** An answer, right or wrong, takes the word and its own meaning out of play. */
  reduceBoard(board, connection) {
    const unansweredWords = getUnansweredWords(board);
    const word = unansweredWords.find(({ id }) => id === connection.wordId);
    const meaningWord = unansweredWords.find(({ id }) => id === connection.meaningWordId);
    if (!word || !meaningWord) {
      return board;
    }
    const connections = [...board.connections, connection];
    return appendAnswer({ ...board, connections }, word, word === meaningWord);
  },
};
