import fc from 'fast-check';

import { toUnitVector } from '@/lib/hunt/camera-pose';
import { placeCards } from '@/lib/hunt/placement';
import { getAngleBetween } from '@/lib/hunt/vector';
import { createSeededRandom } from '@/lib/random';

const createWordIds = (count: number) => Array.from({ length: count }, (_, index) => `w${index}`);

const layoutArbitrary = fc
  .tuple(fc.constantFrom(5, 10, 15), fc.integer())
  .map(([count, seed]) => placeCards(createWordIds(count), createSeededRandom(seed)));

describe('placeCards', () => {
  it('places one card per word for any seed, also for 15 words', () => {
    const wordIds = createWordIds(15);
    fc.assert(
      fc.property(fc.integer(), (seed) => {
        const cards = placeCards(wordIds, createSeededRandom(seed));
        expect(cards.map((card) => card.wordId)).toEqual(wordIds);
      }),
      { numRuns: 1000 },
    );
  });

  it('keeps headings in [0, 360)', () => {
    fc.assert(
      fc.property(layoutArbitrary, (cards) =>
        cards.every(({ direction }) => direction.headingDeg >= 0 && direction.headingDeg < 360),
      ),
    );
  });

  it('keeps elevations in [-20, 30]', () => {
    fc.assert(
      fc.property(layoutArbitrary, (cards) =>
        cards.every(
          ({ direction }) => direction.elevationDeg >= -20 && direction.elevationDeg <= 30,
        ),
      ),
    );
  });

  it('separates every pair of cards by at least 25 degrees', () => {
    fc.assert(
      fc.property(layoutArbitrary, (cards) => {
        const vectors = cards.map((card) => toUnitVector(card.direction));
        const separations = vectors.flatMap((vector, index) =>
          vectors.slice(0, index).map((other) => getAngleBetween(vector, other)),
        );
        expect(Math.min(...separations)).toBeGreaterThanOrEqual(25);
      }),
      { numRuns: 1000 },
    );
  });

  it('starts a new layout when a card exhausts its attempts', () => {
    const random = createSeededRandom(1);
    let callCount = 0;
    const initiallyConstantRandom = () => (callCount++ < 402 ? 0.5 : random());
    expect(placeCards(createWordIds(5), initiallyConstantRandom)).toHaveLength(5);
  });

  it('throws when the cards cannot fit', () => {
    expect(() => placeCards(createWordIds(100), createSeededRandom(1))).toThrow(RangeError);
  });
});
