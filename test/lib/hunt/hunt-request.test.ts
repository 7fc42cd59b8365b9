import { parseHuntRequest, selectHuntWordIds } from '@/lib/hunt/hunt-request';
import { createSeededRandom } from '@/lib/random';
import { createProgress } from '@/test/support/selection-context';
import { corpus } from '@/test/support/shipped-corpus';

describe('parseHuntRequest', () => {
  it('reads the word count and the era', () => {
    expect(parseHuntRequest({ wordCount: '15', eraId: 'imperial' })).toEqual({
      wordCount: 15,
      eraId: 'imperial',
    });
  });

  it('replaces unknown values with 5 words of all eras', () => {
    expect(parseHuntRequest({ wordCount: '900', eraId: 'unknown' })).toEqual({ wordCount: 5 });
  });
});

describe('selectHuntWordIds', () => {
  it.each(corpus.eras)('selects 15 distinct words of $id', ({ id: eraId }) => {
    const wordIds = selectHuntWordIds(
      corpus.words,
      { wordCount: 15, eraId },
      createProgress(),
      createSeededRandom(1),
    );

    expect([...new Set(wordIds)].map((wordId) => corpus.getWord(wordId).eraId)).toEqual(
      Array(15).fill(eraId),
    );
  });

  it('selects the uncollected words first and fills up with collected ones', () => {
    const allIds = corpus.words.map(({ id }) => id);
    const progress = createProgress(
      Object.fromEntries(allIds.slice(2).map((wordId) => [wordId, { collected: true }])),
    );

    const wordIds = selectHuntWordIds(
      corpus.words,
      { wordCount: 5 },
      progress,
      createSeededRandom(1),
    );

    expect(wordIds).toHaveLength(5);
    expect(wordIds).toEqual(expect.arrayContaining(allIds.slice(0, 2)));
  });
});
