import { ERA_IDS, type GameType, type Quest, type Word } from '@/lib/corpus/types';
import type { LocalDate } from '@/lib/local-date';
import { createSeededRandom, type RandomSource, shuffleItems } from '@/lib/random';
import { isMeaningTested } from '@/lib/review/scheduler';
import { isWordDue, sortByPriority } from '@/lib/review/word-priority';

import { GAME_DEFINITIONS } from './definitions';
import type { WordFilter } from './word-filter';
import { filterUsableWords, getWordPool, hasEnoughWords, type PoolContext } from './word-pool';

/** What the user asked to play. It is serialised into the game route's parameters. */
export type SessionRequest =
  | { origin: 'hub'; gameType: GameType; filter: WordFilter }
  | { origin: 'quest'; questId: string }
  | { origin: 'practice'; wordId: string }
  | { origin: 'review' };

export interface SelectionContext extends PoolContext {
  today: LocalDate;
  random: RandomSource;
}

export interface WordSelection {
  gameType: GameType;
  /** Candidates, best first. They repeat if the boards need more words than there are. */
  words: Word[];
  /** 0 if the request cannot be played. */
  boardCount: number;
}

/** A smaller pool gives one round per word instead of repeating its words. */
const MIN_REPEATED_POOL_SIZE = 4;

function selectHubWords(
  gameType: GameType,
  filter: WordFilter,
  context: SelectionContext,
): WordSelection {
  const pool = getWordPool(gameType, filter, context);
  if (!hasEnoughWords(gameType, pool)) {
    return { gameType, words: [], boardCount: 0 };
  }
  const words = isMeaningTested(gameType)
    ? sortByPriority(pool, context.progress.words, context.today, context.random)
    : shuffleItems(pool, context.random);
  const boardCount =
    pool.length < MIN_REPEATED_POOL_SIZE ? pool.length : GAME_DEFINITIONS[gameType].boardCount;
  return { gameType, words, boardCount };
}

/** A chapter's words all belong to one era, so its timeline quest also asks about earlier eras. */
function selectEarlierEraWords(quest: Quest, context: SelectionContext): Word[] {
  const { corpus, random, isTablet } = context;
  const { eraId } = corpus.getChapter(quest.chapterId);
  const earlierWords = ERA_IDS.slice(0, ERA_IDS.indexOf(eraId)).flatMap(corpus.getEraWords);
  const eligibleWords = filterUsableWords('timeline', earlierWords, isTablet);
  return shuffleItems(eligibleWords, random).slice(0, quest.wordIds.length);
}

function selectQuestWords(quest: Quest, context: SelectionContext): WordSelection {
  const { corpus, random, isTablet } = context;
  const { gameType, wordIds } = quest;
  const addedWords = gameType === 'timeline' ? selectEarlierEraWords(quest, context) : [];
  const askedWords = shuffleItems([...wordIds.map(corpus.getWord), ...addedWords], random);
  const otherWords = corpus
    .getChapterWords(quest.chapterId)
    .filter(({ id }) => !wordIds.includes(id));
  return {
    gameType,
    words: [...askedWords, ...filterUsableWords(gameType, otherWords, isTablet)],
    boardCount: askedWords.length / GAME_DEFINITIONS[gameType].wordsPerBoard,
  };
}

function selectPracticeWords(word: Word, context: SelectionContext): WordSelection {
  const { corpus, progress, today, random } = context;
  const otherWords = corpus.getChapterWords(word.chapterId).filter(({ id }) => id !== word.id);
  return {
    gameType: 'quiz',
    words: [word, ...sortByPriority(otherWords, progress.words, today, random)],
    boardCount: GAME_DEFINITIONS.quiz.boardCount,
  };
}

function selectReviewWords({ corpus, progress, today, random }: SelectionContext): WordSelection {
  const dueWords = corpus.words.filter((word) => isWordDue(progress.words[word.id], today));
  return {
    gameType: 'quiz',
    words: sortByPriority(dueWords, progress.words, today, random),
    boardCount: Math.min(dueWords.length, GAME_DEFINITIONS.quiz.boardCount),
  };
}

export function selectWords(request: SessionRequest, context: SelectionContext): WordSelection {
  switch (request.origin) {
    case 'hub':
      return selectHubWords(request.gameType, request.filter, context);
    case 'quest':
      return selectQuestWords(context.corpus.getQuest(request.questId), context);
    case 'practice':
      return selectPracticeWords(context.corpus.getWord(request.wordId), context);
    case 'review':
      return selectReviewWords(context);
  }
}

/** Returns whether `request` has enough words for a session, which no random draw affects. */
export function canPlayRequest(
  request: SessionRequest,
  context: Omit<SelectionContext, 'random'>,
): boolean {
  return selectWords(request, { ...context, random: createSeededRandom(0) }).boardCount > 0;
}
