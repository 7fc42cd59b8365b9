import { fitFlipCardFontSize, FLIP_CARD_LINE_HEIGHT_EM } from '@/lib/text/font-size';
import { estimateSerifWidthEm } from '@/lib/text/text-width';

test('short text gets maxFontSize', () => {
  expect(fitFlipCardFontSize('год', { width: 1000, height: 300 }, 100)).toBe(100);
});

test('the longest word fits on one line', () => {
  const fontSize = fitFlipCardFontSize(
    'уличный громкоговоритель',
    { width: 300, height: 1000 },
    100,
  );

  expect(fontSize * estimateSerifWidthEm('громкоговоритель')).toBeLessThanOrEqual(300);
});

test('text that wraps to three lines is reduced to the height of the box', () => {
  const box = { width: 300, height: 3 * 50 * FLIP_CARD_LINE_HEIGHT_EM + 1 };

  expect(fitFlipCardFontSize('слово слово слово', box, 100)).toBe(50);
});
