import { estimateWordWidthEm } from '@/lib/text/text-width';
import { CARD_LINE_HEIGHT_EM, fitFontSize } from '@/lib/word-sets/card-font-size';

test('short text gets maxFontSize', () => {
  expect(fitFontSize('год', { width: 1000, height: 300 }, 100)).toBe(100);
});

test('the longest word fits on one line', () => {
  const fontSize = fitFontSize('уличный громкоговоритель', { width: 300, height: 1000 }, 100);

  expect(fontSize * estimateWordWidthEm('громкоговоритель')).toBeLessThanOrEqual(300);
});

test('text that wraps to three lines is reduced to the height of the box', () => {
  const box = { width: 300, height: 3 * 50 * CARD_LINE_HEIGHT_EM + 1 };

  expect(fitFontSize('слово слово слово', box, 100)).toBe(50);
});
