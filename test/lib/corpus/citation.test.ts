import { splitCitation } from '@/lib/corpus/citation';
import { corpus } from '@/test/support/shipped-corpus';

test('only whole-word occurrences are marked, in any case', () => {
  expect(splitCitation({ text: 'Тул, тулуп и тул', wordForm: 'тул' })).toEqual([
    { text: 'Тул', isWordForm: true },
    { text: ', тулуп и ', isWordForm: false },
    { text: 'тул', isWordForm: true },
  ]);
});

test('the word form is found in every shipped citation', () => {
  const examples = corpus.words.flatMap((word) => word.examples);

  const unmarked = examples.filter(
    (example) => !splitCitation(example).some((segment) => segment.isWordForm),
  );

  expect(unmarked).toEqual([]);
});
