import { getGridLayout, needsHyphenation, TILE_GAP_DP } from '@/lib/museum/grid-layout';

test.each([
  { width: 288, isTablet: false, fontScale: 1, expected: 2 },
  { width: 288, isTablet: false, fontScale: 2, expected: 2 },
  { width: 328, isTablet: false, fontScale: 1, expected: 3 },
  { width: 358, isTablet: false, fontScale: 0.8, expected: 3 },
  { width: 358, isTablet: false, fontScale: 2, expected: 2 },
  { width: 756, isTablet: true, fontScale: 1, expected: 5 },
])(
  '$width dp at font scale $fontScale has $expected columns',
  ({ width, expected, ...options }) => {
    expect(getGridLayout(width, options).columnCount).toBe(expected);
  },
);

test('the tiles and gaps of a row fill the width', () => {
  const { columnCount, tileWidth } = getGridLayout(681, { isTablet: false, fontScale: 1 });

  expect(columnCount * tileWidth + (columnCount - 1) * TILE_GAP_DP).toBeCloseTo(681);
});

test.each([
  { headword: 'борзописец', width: 90, fontScale: 1, expected: false },
  { headword: 'столоначальник', width: 100, fontScale: 1, expected: true },
  { headword: 'столоначальник', width: 130, fontScale: 1, expected: false },
  { headword: 'столоначальник', width: 130, fontScale: 2, expected: true },
])(
  'needsHyphenation is $expected for $headword in $width dp at font scale $fontScale',
  ({ headword, width, fontScale, expected }) => {
    expect(needsHyphenation(headword, width, fontScale)).toBe(expected);
  },
);
