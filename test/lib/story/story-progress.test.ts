import { findCurrentChapter, getEraStep, getQuestSteps } from '@/lib/story/story-progress';
import { corpus } from '@/test/support/shipped-corpus';

const [firstEra, secondEra] = corpus.eras;
const [firstChapter, secondChapter] = corpus.chapters;
const firstEraChapters = corpus.getEraChapters(firstEra.id);

const firstQuestDone = {
  [firstChapter.id]: {
    chapterId: firstChapter.id,
    status: 'in_progress',
    questsDone: [firstChapter.questIds[0]],
  },
};

function createDoneChapters(chapters) {
  return Object.fromEntries(
    chapters.map(({ id, questIds }) => [
      id,
      { chapterId: id, status: 'done', questsDone: questIds },
    ]),
  );
}

function getEraStatuses(chapters) {
  return corpus.eras.map((era) => getEraStep(corpus, chapters, era).status);
}

function getQuestStatuses(chapters, chapter) {
  return getQuestSteps(corpus, chapters, chapter).map((step) => step.status);
}

describe('findCurrentChapter', () => {
  test('returns a chapter that is in progress', () => {
    expect(findCurrentChapter(corpus, firstQuestDone)).toBe(firstChapter);
  });

  test('moves into the next era after the last chapter of an era', () => {
    const chapter = findCurrentChapter(corpus, createDoneChapters(firstEraChapters));

    expect(chapter).toBe(corpus.getEraChapters(secondEra.id)[0]);
  });

  test('returns undefined when every chapter is done', () => {
    expect(findCurrentChapter(corpus, createDoneChapters(corpus.chapters))).toBeUndefined();
  });
});

describe('getEraStep', () => {
  test('only the first era is unlocked at first launch', () => {
    expect(getEraStatuses({})).toEqual(['current', 'locked', 'locked', 'locked', 'locked']);
  });

  test('a finished era unlocks only the next one', () => {
    const statuses = getEraStatuses(createDoneChapters(firstEraChapters));

    expect(statuses).toEqual(['done', 'current', 'locked', 'locked', 'locked']);
  });

  test('a finished era stays done after a corpus update adds a quest to it', () => {
    const chapters = createDoneChapters(firstEraChapters);
    chapters[firstChapter.id].questsDone = firstChapter.questIds.slice(1);

    expect(getEraStep(corpus, chapters, firstEra)).toMatchObject({ status: 'done', fraction: 1 });
  });

  test('the fraction ignores a retired quest', () => {
    const chapters = {
      [firstChapter.id]: { ...firstQuestDone[firstChapter.id], questsDone: ['retired'] },
    };

    expect(getEraStep(corpus, chapters, firstEra).fraction).toBe(0);
  });

  test('the fraction counts quests of unfinished chapters', () => {
    const questCount = firstEraChapters.flatMap((chapter) => chapter.questIds).length;

    expect(getEraStep(corpus, firstQuestDone, firstEra).fraction).toBe(1 / questCount);
  });
});

describe('getQuestSteps', () => {
  test('only the first unfinished quest is current', () => {
    expect(getQuestStatuses(firstQuestDone, firstChapter)).toEqual(['done', 'current', 'locked']);
  });

  test('every quest of a locked chapter is locked', () => {
    expect(new Set(getQuestStatuses(firstQuestDone, secondChapter))).toEqual(new Set(['locked']));
  });
});
