import { GAME_TYPES } from '@/lib/corpus/types';
import { findSmallestWidening, getActiveFilterKeys } from '@/lib/games/filter-widening';
import { planSession } from '@/lib/games/session-plan';
import { createProgress, createSelectionContext } from '@/test/support/selection-context';
import { corpus } from '@/test/support/shipped-corpus';

const imperialWords = corpus.getEraWords('imperial');
const earlyWords = corpus.getEraWords('early-rus');
const [firstChapter, secondChapter] = corpus.getEraChapters('imperial');
const collectedInEra = { eraId: 'imperial', isCollectedOnly: true };

function createContext(collectedWords) {
  const entries = collectedWords.map(({ id }) => [id, { collected: true }]);
  return createSelectionContext({ progress: createProgress(Object.fromEntries(entries)) });
}

test('undefined and false values are not active keys', () => {
  const filter = { eraId: undefined, isCollectedOnly: false, difficulty: 2 };

  expect(getActiveFilterKeys(filter)).toEqual(['difficulty']);
});

test('removes nothing from a playable filter', () => {
  const widening = findSmallestWidening('quiz', collectedInEra, createContext(imperialWords));

  expect(widening.removedKeys).toEqual([]);
});

test('removes the only key whose removal suffices', () => {
  const context = createContext(imperialWords.slice(0, 3));

  expect(findSmallestWidening('pairs', collectedInEra, context)).toEqual({
    removedKeys: ['isCollectedOnly'],
    filter: { eraId: 'imperial' },
    wordCount: imperialWords.length,
  });
});

test('prefers the smaller pool when either key would suffice', () => {
  const context = createContext([...imperialWords.slice(0, 3), ...earlyWords.slice(0, 2)]);

  expect(findSmallestWidening('quiz', collectedInEra, context)).toMatchObject({
    removedKeys: ['eraId'],
    wordCount: 5,
  });
});

test('widens a chapter to its era', () => {
  const context = createContext([...corpus.getChapterWords(secondChapter.id), ...earlyWords]);
  const filter = { ...collectedInEra, chapterId: firstChapter.id };

  expect(findSmallestWidening('quiz', filter, context).filter).toEqual(collectedInEra);
});

test('removes two keys when no single key suffices', () => {
  const filter = { difficulty: 1, isFavouritesOnly: true, isMistakesOnly: true };

  expect(findSmallestWidening('quiz', filter, createContext([])).filter).toEqual({ difficulty: 1 });
});

test('keeps the era for timeline, which ignores it', () => {
  const widening = findSmallestWidening('timeline', collectedInEra, createContext([]));

  expect(widening.removedKeys).toEqual(['isCollectedOnly']);
});

test.each(GAME_TYPES)('a %s session starts after widening a filter with all keys', (gameType) => {
  const context = createContext(imperialWords.slice(0, 3));
  const narrowFilter = {
    ...collectedInEra,
    chapterId: firstChapter.id,
    difficulty: 3,
    wordSetId: 'deleted',
    isFavouritesOnly: true,
    isMistakesOnly: true,
  };

  const { filter } = findSmallestWidening(gameType, narrowFilter, context);

  expect(planSession({ origin: 'hub', gameType, filter }, context)).not.toBeNull();
});
