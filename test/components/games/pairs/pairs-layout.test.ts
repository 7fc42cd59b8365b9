import { openSync } from 'fontkit';

import {
  chooseColumnCount,
  computePairsLayout,
  getTextBoxSize,
} from '@/components/games/pairs/pairs-layout';
import { LANGUAGES } from '@/lib/corpus/types';
import { fitMeaningFontSize, MEANING_LINE_HEIGHT_EM } from '@/lib/text/font-size';
import { corpus } from '@/test/support/shipped-corpus';

/** The size of a meaning with system text at 200%. */
const MAX_FONT_SIZE = 30;

const font = openSync(
  require.resolve('@expo-google-fonts/fira-sans/400Regular/FiraSans_400Regular.ttf'),
);

/** Wraps `text` at spaces to `maxWidth`, using the font's glyph widths. */
function measureText(text, fontSize, maxWidth) {
  const getWidth = (line) =>
    font.glyphsForString(line).reduce((width, glyph) => width + glyph.advanceWidth, 0) *
    (fontSize / font.unitsPerEm);
  const [firstToken, ...tokens] = text.split(' ');
  const lines = [firstToken];
  for (const token of tokens) {
    const isFitting = getWidth(`${lines.at(-1)} ${token}`) <= maxWidth;
    lines.push(isFitting ? `${lines.pop()} ${token}` : token);
  }
  return {
    width: Math.max(...lines.map(getWidth)),
    height: lines.length * fontSize * MEANING_LINE_HEIGHT_EM,
  };
}

describe.each([
  ['a small phone', { width: 320, height: 568 }, { width: 288, height: 336 }],
  ['a phone', { width: 390, height: 844 }, { width: 358, height: 507 }],
  ['a phone in landscape', { width: 844, height: 390 }, { width: 347, height: 309 }],
])('on %s', (_deviceName, window, area) => {
  const cards = LANGUAGES.flatMap((language) =>
    corpus.words.flatMap((word) =>
      // Another word of the board can reduce any word to two columns.
      [2, chooseColumnCount(window, [word], language)].map((columnCount) => ({
        meaning: word.meaning[language],
        box: getTextBoxSize(computePairsLayout(area, 12, columnCount).cardSize),
      })),
    ),
  );

  test('every shipped meaning fits its card', () => {
    const overflowingCards = cards.filter(({ meaning, box }) => {
      const text = measureText(meaning, fitMeaningFontSize(meaning, box, MAX_FONT_SIZE), box.width);
      return text.width > box.width || text.height > box.height;
    });

    expect(overflowingCards).toEqual([]);
  });

  test('no shipped meaning needs a font size below 11', () => {
    expect(
      cards.filter(({ meaning, box }) => fitMeaningFontSize(meaning, box, MAX_FONT_SIZE) < 11),
    ).toEqual([]);
  });
});

test('rotation keeps the column count', () => {
  const getColumnCounts = (window) =>
    corpus.words.map((word) => chooseColumnCount(window, [word], 'ru'));

  expect(getColumnCounts({ width: 844, height: 390 })).toEqual(
    getColumnCounts({ width: 390, height: 844 }),
  );
});
