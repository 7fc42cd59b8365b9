import { splitCitation } from '@/lib/corpus/citation';
import type { Example, Word } from '@/lib/corpus/types';
import { pickIndex, shuffleItems } from '@/lib/random';
import { createSearchKey } from '@/lib/text/normalize';

import { appendAnswer } from './board';
import { takeDistinctWords } from './synonyms';
import type { Board, BoardContext, GameDefinition } from './types';

export type QuizQuestion =
  | { type: 'word-to-meaning' }
  | { type: 'meaning-to-word' }
  | { type: 'citation-to-word'; example: Example };

export interface QuizBoard extends Board {
  word: Word;
  question: QuizQuestion;
  options: Word[];
  selectedWordId?: string;
}

export interface QuizAction {
  selectedWordId: string;
}

const OPTION_COUNT = 4;
const REVIEW_QUESTION_TYPES = ['word-to-meaning', 'meaning-to-word', 'citation-to-word'] as const;
/** The trailing vowels and signs of a headword, after a stem of at least three letters. */
const HEADWORD_ENDING = /(?<=.{3})[аеиоуыэюяйь]+$/;

/** Yields `word`, then distractors: same era and part of speech, then same era, then any. */
function* generateOptions(word: Word, { corpus, random }: BoardContext): Generator<Word> {
  const eraWords = corpus.getEraWords(word.eraId);
  const similarWords = eraWords.filter(({ partOfSpeech }) => partOfSpeech === word.partOfSpeech);
  yield word;
  yield* shuffleItems(similarWords, random);
  yield* shuffleItems(eraWords, random);
  yield* shuffleItems(corpus.words, random);
}

/** Returns whether another form of `word` stays visible when `example.wordForm` is blanked. */
function revealsAnswer(example: Example, word: Word): boolean {
  const stem = createSearchKey(word.headword).replace(HEADWORD_ENDING, '');
  return splitCitation(example)
    .filter(({ isWordForm }) => !isWordForm)
    .flatMap(({ text }) => createSearchKey(text).split(/[^а-я]+/))
    .some((term) => term.startsWith(stem));
}

/** A review cycles through the three question types; other sessions ask for the meaning. */
function createQuestion(word: Word, { origin, boardIndex, random }: BoardContext): QuizQuestion {
  const type = REVIEW_QUESTION_TYPES[boardIndex % REVIEW_QUESTION_TYPES.length];
  if (origin !== 'review' || type === 'word-to-meaning') {
    return { type: 'word-to-meaning' };
  }
  const examples = word.examples.filter((example) => !revealsAnswer(example, word));
  const example = examples[pickIndex(examples.length, random)];
  return type === 'citation-to-word' && example ? { type, example } : { type: 'meaning-to-word' };
}

export const quizDefinition: GameDefinition<QuizBoard, QuizAction> = {
  minimumWordCount: OPTION_COUNT,
  wordsPerBoard: 1,
  boardCount: 10,

  createBoard([word], context) {
    const options = takeDistinctWords(generateOptions(word, context), OPTION_COUNT);
    return {
      words: [word],
      answers: [],
      word,
      question: createQuestion(word, context),
      options: shuffleItems(options, context.random),
    };
  },

  reduceBoard(board, { selectedWordId }) {
    return appendAnswer({ ...board, selectedWordId }, board.word, selectedWordId === board.word.id);
  },
};
