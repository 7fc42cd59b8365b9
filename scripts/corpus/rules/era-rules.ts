import { DIFFICULTIES, ERA_IDS, GAME_TYPES, type EraId, type GameType } from '@/lib/corpus/types';

import { checkEqual, checkRange, createChapterRule, createEraRule } from './rule';

const MIN_TWO_EXAMPLE_PERCENT = 85;

/** The timeline game compares eras, so it is not played until the second era. */
function isGameAvailable(gameType: GameType, eraId: EraId): boolean {
  return gameType !== 'timeline' || eraId !== ERA_IDS[0];
}

/** Rules for the chapters of one era taken together. */
export const ERA_RULES = {
  'the chapters of an era are numbered consecutively from 1': createEraRule((chapters) =>
    chapters.flatMap(({ id, order }, index) => checkEqual(`order of ${id}`, order, index + 1)),
  ),

  'the years in the subtitles of an era do not decrease': createEraRule((chapters) => {
    const datedChapters = chapters.flatMap(({ id, subtitle }) => {
      const match = /\d{3,4}/.exec(subtitle.ru);
      return match ? { id, year: Number(match[0]) } : [];
    });
    return datedChapters.flatMap(({ id, year }, index) =>
      checkRange(`subtitle year of ${id}`, year, { min: datedChapters[index - 1]?.year }),
    );
  }),

  'an era has at least 10 words at each difficulty': createEraRule((chapters) => {
    const words = chapters.flatMap((chapter) => chapter.words);
    return DIFFICULTIES.flatMap((difficulty) => {
      const wordCount = words.filter((word) => word.difficulty === difficulty).length;
      return checkRange(`word count at difficulty ${difficulty}`, wordCount, { min: 10 });
    });
  }),

  'at least 85 percent of the words of an era have two examples': createEraRule((chapters) => {
    const words = chapters.flatMap((chapter) => chapter.words);
    const wordCount = words.filter((word) => word.examples.length >= 2).length;
    const min = Math.ceil((words.length * MIN_TWO_EXAMPLE_PERCENT) / 100);
    return checkRange('count of words with two examples', wordCount, { min });
  }),

  'an era uses every available game type': createEraRule((chapters, eraId) => {
    const usedTypes = chapters.flatMap(({ quests }) => quests.map((quest) => quest.gameType));
    return GAME_TYPES.filter(
      (gameType) => isGameAvailable(gameType, eraId) && !usedTypes.includes(gameType),
    ).map((gameType) => `no quest has gameType ${gameType}`);
  }),

  'the first era has no timeline quest': createChapterRule(({ eraId, quests }) =>
    quests
      .filter(({ gameType }) => !isGameAvailable(gameType, eraId))
      .map(({ id, gameType }) => `gameType ${gameType} of ${id} is not available in ${eraId}`),
  ),
};
