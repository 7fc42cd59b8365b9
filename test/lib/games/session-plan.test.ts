import { planSession } from '@/lib/games/session-plan';
import { getSynonymKey } from '@/lib/games/synonyms';
import { createProgress, createSelectionContext, TODAY } from '@/test/support/selection-context';
import { corpus } from '@/test/support/shipped-corpus';

function getAskedWords(plan) {
  return plan.boards.flatMap((board) => board.words);
}

function createContextWith(words, fields, seed = 1) {
  return createSelectionContext({
    seed,
    progress: createProgress(Object.fromEntries(words.map(({ id }) => [id, fields]))),
  });
}

function planOverPool(gameType, pool, seed = 1) {
  return planSession(
    { origin: 'hub', gameType, filter: { isCollectedOnly: true } },
    createContextWith(pool, { collected: true }, seed),
  );
}

describe('a hub session', () => {
  test.each([
    ['quiz', 10],
    ['hangman', 10],
    ['anagram', 10],
    ['timeline', 10],
    ['connect', 10],
    ['pairs', 6],
    ['wordsearch', 6],
  ])('of %s asks %i distinct words', (gameType, expectedCount) => {
    const plan = planSession({ origin: 'hub', gameType, filter: {} }, createSelectionContext());

    expect(new Set(getAskedWords(plan)).size).toBe(expectedCount);
  });

  test.each([
    ['quiz', 3],
    ['connect', 4],
    ['pairs', 5],
    ['wordsearch', 5],
    ['hangman', 0],
  ])('of %s does not start on %i words', (gameType, wordCount) => {
    expect(planOverPool(gameType, corpus.words.slice(0, wordCount))).toBeNull();
  });

  test('repeats four words to fill ten rounds', () => {
    expect(getAskedWords(planOverPool('quiz', corpus.words.slice(0, 4)))).toHaveLength(10);
  });

  test('never asks a word twice in a row', () => {
    const words = getAskedWords(planOverPool('quiz', corpus.words.slice(0, 4)));

    expect(words.filter((word, index) => word === words[index - 1])).toEqual([]);
  });

  test('of hangman over three words has one round per word', () => {
    expect(getAskedWords(planOverPool('hangman', corpus.words.slice(0, 3)))).toHaveLength(3);
  });

  test.each(['connect', 'pairs', 'wordsearch'])(
    'of %s puts no synonyms on one board',
    (gameType) => {
      const pool = corpus.words.filter((word) => word.synonymGroup);
      const boards = Array.from(
        { length: 50 },
        (_, seed) => planOverPool(gameType, pool, seed).boards,
      ).flat();

      expect(
        boards.filter(({ words }) => new Set(words.map(getSynonymKey)).size < words.length),
      ).toEqual([]);
    },
  );

  test('of timeline ignores the era filter', () => {
    const plan = planSession(
      { origin: 'hub', gameType: 'timeline', filter: { eraId: 'imperial' } },
      createSelectionContext(),
    );

    expect(new Set(getAskedWords(plan).map((word) => word.eraId)).size).toBeGreaterThan(1);
  });
});

describe('a quest', () => {
  function getQuestWords(quest) {
    return getAskedWords(
      planSession({ origin: 'quest', questId: quest.id }, createSelectionContext()),
    );
  }

  test.each(corpus.quests)('$id ($gameType) asks each of its words once on a phone', (quest) => {
    const chapterWords = getQuestWords(quest).filter((word) => word.chapterId === quest.chapterId);

    expect(chapterWords.map((word) => word.id).sort()).toEqual([...quest.wordIds].sort());
  });

  test('of timeline adds as many words from earlier eras', () => {
    const quest = corpus.quests.find(({ gameType }) => gameType === 'timeline');

    expect(getQuestWords(quest).filter((word) => word.eraId === 'early-rus')).toHaveLength(
      quest.wordIds.length,
    );
  });
});

describe('practice', () => {
  const words = getAskedWords(
    planSession({ origin: 'practice', wordId: 'veche' }, createSelectionContext()),
  );

  test('starts with the chosen word', () => {
    expect(words[0].id).toBe('veche');
  });

  test('covers the chapter of the word', () => {
    expect(new Set(words)).toEqual(
      new Set(corpus.getChapterWords(corpus.getWord('veche').chapterId)),
    );
  });
});

describe('a review', () => {
  function planReview(dueWords) {
    return planSession(
      { origin: 'review' },
      createContextWith(dueWords, { review: { dueDate: TODAY } }),
    );
  }

  test('asks only the due words', () => {
    const dueWords = corpus.words.slice(0, 2);

    expect(new Set(getAskedWords(planReview(dueWords)))).toEqual(new Set(dueWords));
  });

  test('has at most ten rounds', () => {
    expect(planReview(corpus.words).boards).toHaveLength(10);
  });

  test('mixes the three question types', () => {
    const types = planReview(corpus.words.slice(0, 3)).boards.map((board) => board.question.type);

    expect(types).toEqual(['word-to-meaning', 'meaning-to-word', 'citation-to-word']);
  });

  test('does not start if nothing is due', () => {
    expect(planReview([])).toBeNull();
  });
});
