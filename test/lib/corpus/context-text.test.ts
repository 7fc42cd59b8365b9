import { parseContextText } from '@/lib/corpus/context-text';

test('a link becomes a segment with its word id and inflected form', () => {
  expect(parseContextText('Ты в [[ladya|ладье]].')).toEqual([
    [{ text: 'Ты в ' }, { text: 'ладье', wordId: 'ladya' }, { text: '.' }],
  ]);
});

test('a blank line starts a paragraph', () => {
  expect(parseContextText('Один.\n\nДва.')).toEqual([[{ text: 'Один.' }], [{ text: 'Два.' }]]);
});
