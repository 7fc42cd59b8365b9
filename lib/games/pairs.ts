import type { Word } from '@/lib/corpus/types';
import { shuffleItems } from '@/lib/random';

import { appendAnswer, findAnswer } from './board';
import type { Board, GameDefinition } from './types';

export interface PairsCard {
  word: Word;
  content: 'headword' | 'meaning';
}

export interface PairsBoard extends Board {
  cards: PairsCard[];
  /** Face-up cards without a match: none, the first card of a move, or a mismatch of two. */
  selectedCards: PairsCard[];
  /** Cards that were face up in an earlier move. */
  seenCards: ReadonlySet<PairsCard>;
  /** Words that will be answered wrong when they are matched. */
  missedWords: ReadonlySet<Word>;
  moveCount: number;
}

export type PairsAction = { type: 'flip'; cardIndex: number } | { type: 'hide-mismatch' };

/** `correct` and `wrong` are matched cards, named after their word's answer. */
export type CardStatus = 'hidden' | 'selected' | 'mismatched' | 'correct' | 'wrong';

const PAIR_COUNT = 6;

export function hasMismatch(board: PairsBoard): boolean {
  return board.selectedCards.length === 2;
}

export function getCardStatus(board: PairsBoard, card: PairsCard): CardStatus {
  const answer = findAnswer(board, card.word);
  if (answer) {
    return answer.isCorrect ? 'correct' : 'wrong';
  }
  if (!board.selectedCards.includes(card)) {
    return 'hidden';
  }
  return hasMismatch(board) ? 'mismatched' : 'selected';
}

/** A mismatched card can start the next move before it is hidden again. */
export function isCardSelectable(status: CardStatus): boolean {
  return status === 'hidden' || status === 'mismatched';
}

function completeMove(board: PairsBoard, firstCard: PairsCard, secondCard: PairsCard): PairsBoard {
  const { word } = firstCard;
  const moveCount = board.moveCount + 1;
  if (secondCard.word === word) {
    const isCorrect = !board.missedWords.has(word);
    return appendAnswer({ ...board, moveCount, selectedCards: [] }, word, isCorrect);
  }
  const isPartnerSeen = [...board.seenCards].some(
    (card) => card.word === word && card !== firstCard,
  );
  return {
    ...board,
    moveCount,
    selectedCards: [firstCard, secondCard],
    seenCards: new Set([...board.seenCards, firstCard, secondCard]),
    missedWords: isPartnerSeen ? new Set([...board.missedWords, word]) : board.missedWords,
  };
}

function flipCard(board: PairsBoard, cardIndex: number): PairsBoard {
  const card = board.cards[cardIndex];
  if (!card || !isCardSelectable(getCardStatus(board, card))) {
    return board;
  }
  const [firstCard] = board.selectedCards;
  return firstCard && !hasMismatch(board)
    ? completeMove(board, firstCard, card)
    : { ...board, selectedCards: [card] };
}

export const pairsDefinition: GameDefinition<PairsBoard, PairsAction> = {
  minimumWordCount: PAIR_COUNT,
  wordsPerBoard: PAIR_COUNT,
  boardCount: 1,

  createBoard(words, { random }) {
    const cards = words.flatMap((word): PairsCard[] => [
      { word, content: 'headword' },
      { word, content: 'meaning' },
    ]);
    return {
      words,
      answers: [],
      cards: shuffleItems(cards, random),
      selectedCards: [],
      seenCards: new Set(),
      missedWords: new Set(),
      moveCount: 0,
    };
  },

  reduceBoard(board, action) {
    switch (action.type) {
      case 'flip':
        return flipCard(board, action.cardIndex);
      case 'hide-mismatch':
        return hasMismatch(board) ? { ...board, selectedCards: [] } : board;
    }
  },
};
