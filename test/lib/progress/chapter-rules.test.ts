import { applyChange } from '@/lib/progress/apply-change';
import { getChapterStatus, startChapter } from '@/lib/progress/chapter-rules';
import { createProgress } from '@/test/support/selection-context';
import { corpus } from '@/test/support/shipped-corpus';

import { playSession } from './play-session';

const [firstChapter, secondChapter] = corpus.chapters;

/** Finishes each quest with wrong answers only, so that no answer pays XP or collects a word. */
function finishQuests(questIds) {
  return questIds.reduce(
    (progress, questId) =>
      playSession(
        progress,
        corpus.getQuest(questId).wordIds.map((wordId) => [wordId, false]),
        { origin: 'quest', questId },
      ),
    createProgress(),
  );
}

function getStatus(progress, chapter) {
  return getChapterStatus(corpus, progress.chapters, chapter.id);
}

test('only the first chapter is unlocked at first launch', () => {
  const unlocked = corpus.chapters.filter(
    (chapter) => getStatus(createProgress(), chapter) !== 'locked',
  );

  expect(unlocked).toEqual([firstChapter]);
});

test.each([
  ['an available', createProgress(), firstChapter, 'in_progress'],
  ['a locked', createProgress(), secondChapter, 'locked'],
  ['a done', finishQuests(firstChapter.questIds), firstChapter, 'done'],
])('opening %s chapter gives the expected status', (_name, progress, chapter, expectedStatus) => {
  const opened = applyChange(progress, startChapter(progress, corpus, chapter.id));

  expect(getStatus(opened, chapter)).toBe(expectedStatus);
});

test('a chapter with an unfinished quest stays in progress', () => {
  expect(getStatus(finishQuests(firstChapter.questIds.slice(0, -1)), firstChapter)).toBe(
    'in_progress',
  );
});

test('finishing a chapter makes the next one available', () => {
  expect(getStatus(finishQuests(firstChapter.questIds), secondChapter)).toBe('available');
});

test('finishing an era makes the first chapter of the next era available', () => {
  const progress = finishQuests(
    corpus.getEraChapters('early-rus').flatMap((chapter) => chapter.questIds),
  );

  expect(getStatus(progress, corpus.getEraChapters('kievan-rus')[0])).toBe('available');
});

test('finishing a chapter collects all of its words', () => {
  const { words } = finishQuests(firstChapter.questIds);

  expect(corpus.getChapterWords(firstChapter.id).map(({ id }) => words[id].collectedVia)).toEqual(
    Array(10).fill('chapter'),
  );
});

test('the chapter bonus is not paid again for a replay', () => {
  const progress = finishQuests([...firstChapter.questIds, ...firstChapter.questIds]);

  expect(progress.profile.xp).toBe(6 * 20 + 50);
});
