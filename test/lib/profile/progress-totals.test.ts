import { getProgressTotals } from '@/lib/profile/progress-totals';
import { createProgress } from '@/test/support/selection-context';
import { corpus } from '@/test/support/shipped-corpus';

function countDoneChapters(chapterId, status) {
  const chapters = { [chapterId]: { chapterId, status, questsDone: [] } };
  return getProgressTotals({ words: {}, chapters }, corpus).doneChapterCount;
}

test('each word flag has its own total', () => {
  const progress = createProgress({
    [corpus.words[0].id]: { collected: true, learned: true, favourite: true, note: 'first' },
    [corpus.words[1].id]: { collected: true, favourite: true, note: 'second' },
    [corpus.words[2].id]: { collected: true, note: 'third' },
    [corpus.words[3].id]: { note: 'fourth' },
  });

  expect(getProgressTotals(progress, corpus)).toMatchObject({
    learnedCount: 1,
    favouriteCount: 2,
    collectedCount: 3,
    noteCount: 4,
  });
});

test('a word that was removed from the corpus is not counted', () => {
  const progress = createProgress({
    'removed-word': { collected: true, learned: true, favourite: true, note: 'text' },
  });

  expect(Object.values(getProgressTotals(progress, corpus))).toEqual([0, 0, 0, 0, 0]);
});

test.each([
  ['done', 1],
  ['in_progress', 0],
])('a chapter with status %s adds %i to the done chapters', (status, expected) => {
  expect(countDoneChapters(corpus.chapters[0].id, status)).toBe(expected);
});

test('a chapter that was removed from the corpus is not counted', () => {
  expect(countDoneChapters('removed-chapter', 'done')).toBe(0);
});
