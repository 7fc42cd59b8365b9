import { createCorpusIndex } from '@/lib/corpus/corpus-index';
import { LANGUAGES } from '@/lib/corpus/types';
import { prepareChapterText, splitInitial } from '@/lib/story/chapter-text';
import { corpus } from '@/test/support/shipped-corpus';

const oneWordCorpus = createCorpusIndex({
  ...corpus,
  words: [{ ...corpus.words[0], id: 'veche', headword: 'вече', stressIndex: 1 }],
});

test.each([
  { behavior: 'marks the stress of the headword', form: 'вече', expected: 'ве\u0301че' },
  {
    behavior: 'marks the stress of the capitalised headword',
    form: 'Вече',
    expected: 'Ве\u0301че',
  },
  { behavior: 'leaves an inflected form unmarked', form: 'вечем', expected: 'вечем' },
  { behavior: 'leaves a transliteration unmarked', form: 'veche', expected: 'veche' },
])('a link $behavior', ({ form, expected }) => {
  const { storyParagraphs } = prepareChapterText(`[[veche|${form}]]\n\nFacts.`, oneWordCorpus);

  expect(storyParagraphs).toEqual([[{ text: expected, wordId: 'veche' }]]);
});

test('the last paragraph is separated from the story', () => {
  expect(prepareChapterText('One.\n\nTwo.\n\nFacts.', corpus)).toEqual({
    storyParagraphs: [[{ text: 'One.' }], [{ text: 'Two.' }]],
    historyParagraph: [{ text: 'Facts.' }],
  });
});

test('a link that opens a paragraph stays a link without its initial', () => {
  expect(splitInitial([{ text: 'Вече', wordId: 'veche' }, { text: ' шумит.' }])).toEqual({
    initial: 'В',
    remainingSegments: [{ text: 'ече', wordId: 'veche' }, { text: ' шумит.' }],
  });
});

test.each(LANGUAGES)(
  'every shipped chapter in %s has a capital letter as its initial',
  (language) => {
    const initials = corpus.chapters.map(({ contextText }) => {
      const { storyParagraphs } = prepareChapterText(contextText[language], corpus);
      return splitInitial(storyParagraphs[0]).initial;
    });

    expect(initials.filter((initial) => !/^[A-ZА-ЯЁ]$/.test(initial))).toEqual([]);
  },
);
