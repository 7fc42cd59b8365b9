import { ERA_IDS, type GameType } from '@/lib/corpus/types';

import {
  checkCondition,
  checkEqual,
  checkRange,
  checkUnique,
  createChapterRule,
  createQuestRule,
} from './rule';
import { hasHistoricalLetter } from './spelling-rules';

const ALLOWED_WORD_COUNTS: Record<GameType, number[]> = {
  quiz: [4, 5, 6, 7, 8, 9, 10],
  pairs: [6],
  wordsearch: [6],
  connect: [5, 10],
  hangman: [3, 4, 5],
  anagram: [3, 4, 5],
  timeline: [3, 4, 5],
};
/** Games that can be won without knowing what the words mean. */
const GAME_TYPES_WITHOUT_MEANING: GameType[] = ['wordsearch', 'timeline'];

function isSpellingGame(gameType: GameType): boolean {
  return gameType === 'hangman' || gameType === 'anagram';
}

/** Rules for one quest and for the quest list of one chapter. */
export const QUEST_RULES = {
  'a chapter has 2 to 4 quests': createChapterRule(({ quests }) =>
    checkRange('quest count', quests.length, { min: 2, max: 4 }),
  ),

  'the first chapter has 3 quests': createChapterRule(({ eraId, order, quests }) =>
    eraId === ERA_IDS[0] && order === 1 ? checkEqual('quest count', quests.length, 3) : [],
  ),

  'a quest id is the chapter id and the quest number': createChapterRule(({ id, quests }) =>
    quests.flatMap((quest, index) => checkEqual('quest id', quest.id, `${id}-${index + 1}`)),
  ),

  'a chapter uses no game type twice': createChapterRule(({ quests }) =>
    checkUnique(
      'gameType',
      quests.map((quest) => quest.gameType),
    ),
  ),

  'recognition games come before spelling games': createChapterRule(({ quests }) => {
    const gameTypes = quests.map((quest) => quest.gameType);
    return gameTypes
      .filter(
        (type, index) => isSpellingGame(type) && !gameTypes.slice(index).every(isSpellingGame),
      )
      .map((type) => `${type} comes before a recognition game`);
  }),

  'the quests of a chapter test the meaning of every word': createChapterRule(
    ({ quests, words }) => {
      const testedWordIds = quests
        .filter((quest) => !GAME_TYPES_WITHOUT_MEANING.includes(quest.gameType))
        .flatMap((quest) => quest.wordIds);
      return words
        .filter((word) => !testedWordIds.includes(word.id))
        .map((word) => `no quest tests the meaning of ${word.headword}`);
    },
  ),

  'a quest names only the words of its chapter': createQuestRule(({ wordIds }, words) =>
    wordIds
      .filter((wordId) => !words.some(({ id }) => id === wordId))
      .map((wordId) => `word id "${wordId}" is not in the chapter`),
  ),

  'a quest names no word twice': createQuestRule(({ wordIds }) => checkUnique('word id', wordIds)),

  'a quest has a word count that its game accepts': createQuestRule(({ gameType, wordIds }) => {
    const allowedCounts = ALLOWED_WORD_COUNTS[gameType];
    return checkCondition(
      allowedCounts.includes(wordIds.length),
      `${gameType} word count is ${wordIds.length}, expected one of ${allowedCounts.join(', ')}`,
    );
  }),

  'a word search has no word over 8 letters': createQuestRule(({ gameType }, words) => {
    if (gameType !== 'wordsearch') return [];
    return words.flatMap(({ headword }) =>
      checkRange(`length of ${headword}`, headword.length, { max: 8 }),
    );
  }),

  'a word search has at most 38 letters in all': createQuestRule(({ gameType }, words) => {
    if (gameType !== 'wordsearch') return [];
    const letters = words.map((word) => word.headword).join('');
    return checkRange('total letter count', letters.length, { max: 38 });
  }),

  'a word search has no historical letter': createQuestRule(({ gameType }, words) => {
    if (gameType !== 'wordsearch') return [];
    return words
      .filter(hasHistoricalLetter)
      .map((word) => `${word.headword} has a historical letter`);
  }),

  'a timeline has only eligible words': createQuestRule(({ gameType }, words) => {
    if (gameType !== 'timeline') return [];
    return words
      .filter((word) => !word.isTimelineEligible)
      .map((word) => `isTimelineEligible of ${word.headword} is false`);
  }),
};
