import { openSync } from 'fontkit';

import { addStressMark } from '@/lib/text/stress';
import { estimateSerifWidthEm } from '@/lib/text/text-width';
import { corpus } from '@/test/support/shipped-corpus';

test('no shipped headword is wider in Noto Serif Bold than its estimate', () => {
  const font = openSync(
    require.resolve('@expo-google-fonts/noto-serif/700Bold/NotoSerif_700Bold.ttf'),
  );
  const texts = corpus.words.map((word) => addStressMark(word.headword, word.stressIndex));

  const underestimated = texts.filter(
    (text) => font.layout(text).advanceWidth / font.unitsPerEm > estimateSerifWidthEm(text),
  );

  expect(underestimated).toEqual([]);
});
