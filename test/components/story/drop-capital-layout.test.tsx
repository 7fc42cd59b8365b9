import { getDropCapitalLayout } from '@/components/story/chapter/drop-capital-layout';

const getRussianLayout = (initial: string) => getDropCapitalLayout(initial, 'ru', 1);

test('the text starts lower beside a capital with a descender', () => {
  expect(getRussianLayout('У').paragraphStyle.paddingTop).toBeGreaterThan(
    getRussianLayout('Н').paragraphStyle.paddingTop,
  );
});

test('only an overhanging capital is kerned', () => {
  expect(getRussianLayout('У').kerning).toBeGreaterThan(0);
  expect(getRussianLayout('Н').kerning).toBe(0);
});
