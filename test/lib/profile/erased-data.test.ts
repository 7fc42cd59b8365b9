import { listErasedData } from '@/lib/profile/erased-data';
import { applyChange } from '@/lib/progress/apply-change';
import { createProfile, resetProgress } from '@/lib/progress/profile-rules';
import { addXp } from '@/lib/progress/xp';
import { createProgress, NOW } from '@/test/support/selection-context';
import { corpus } from '@/test/support/shipped-corpus';

const FULL_RESET = { keepsUserContent: false };

const progress = applyChange(
  createProgress({
    [corpus.words[0].id]: { collected: true, favourite: true },
    [corpus.words[1].id]: { collected: true, note: 'text' },
  }),
  {
    profile: addXp(createProfile(NOW), 120),
    chapter: { chapterId: corpus.chapters[0].id, status: 'done', questsDone: [] },
    wordSets: [{ id: 'set-1', name: 'Class 5', wordIds: [], createdAt: NOW.toISOString() }],
  },
);

test('a full reset lists every category with its stored count', () => {
  expect(listErasedData(progress, corpus, FULL_RESET)).toEqual([
    { category: 'xp', count: 120 },
    { category: 'words', count: 2 },
    { category: 'chapters', count: 1 },
    { category: 'favourites', count: 1 },
    { category: 'statistics' },
    { category: 'wordSets', count: 1 },
    { category: 'notes', count: 1 },
    { category: 'settings' },
  ]);
});

test.each([false, true])(
  'with keepsUserContent=%s, the listed counts are exactly those that the reset sets to zero',
  (keepsUserContent) => {
    const listedCategories = listErasedData(progress, corpus, { keepsUserContent })
      .filter(({ count }) => count !== undefined)
      .map(({ category }) => category);

    const resetState = applyChange(progress, resetProgress(progress, { keepsUserContent }, NOW));

    const clearedCategories = listErasedData(resetState, corpus, FULL_RESET)
      .filter(({ count }) => count === 0)
      .map(({ category }) => category);
    expect(clearedCategories).toEqual(listedCategories);
  },
);
