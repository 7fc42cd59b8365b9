import { screen } from '@testing-library/react-native';

import { PALETTES } from '@/constants/palette';
import type { Word } from '@/lib/corpus/types';
import { addDays } from '@/lib/local-date';
import type { WordProgress } from '@/lib/progress/types';
import { createWordProgress } from '@/lib/progress/word-rules';
import { addStressMark } from '@/lib/text/stress';
import { createTestServices, renderApp } from '@/test/support/render-app';
import { TODAY } from '@/test/support/selection-context';
import { corpus } from '@/test/support/shipped-corpus';
import { openTestStore } from '@/test/support/test-store';

const word = corpus.words.find(
  ({ historicalSpelling, modernRelative, category, partOfSpeech }) =>
    historicalSpelling && modernRelative && category === 'historicism' && partOfSpeech === 'noun',
);
const verseWord = corpus.words.find(({ examples }) => examples.at(-1).text.includes(' / '));
const verse = verseWord.examples.at(-1);

async function renderWord({ id }: Word, fields: Partial<WordProgress> = {}) {
  const services = await createTestServices();
  const { commitChange } = await openTestStore(services);
  await commitChange((_progress, now) => ({
    words: [{ ...createWordProgress(id, now), ...fields }],
  }));
  await renderApp(services, { url: `/word/${id}` });
}

test('an uncollected word shows every field of its entry', async () => {
  await renderWord(word);

  const expectedTexts = [
    addStressMark(word.headword, word.stressIndex),
    `noun · ${corpus.getEra(word.eraId).title.en}`,
    word.meaning.en,
    word.description.en,
    word.origin.en,
    word.context.en,
    word.historicalSpelling,
    word.modernRelative,
    word.examples[0].translation.en,
    'Historicism',
    /written by a language model/,
  ];
  expect(expectedTexts.filter((text) => screen.queryAllByText(text).length === 0)).toEqual([]);
});

test('a citation highlights the word form', async () => {
  await renderWord(verseWord);

  expect(screen.getAllByText(verse.wordForm).at(-1)).toHaveStyle({ color: PALETTES.light.error });
});

test('a citation names its author, title and century', async () => {
  const { author, title, centuryLabel } = corpus.getSource(verse.sourceId);

  await renderWord(verseWord);

  expect(screen.getByText(`${author.en}, “${title.en}”, ${centuryLabel.en}`)).toBeOnTheScreen();
});

test('a verse citation breaks at each line separator', async () => {
  await renderWord(verseWord);

  const expected = verse.text.split(' / ').join('\n');
  expect(screen.getByText(expected, { normalizer: (text) => text })).toBeOnTheScreen();
});

test('the answer counts are shown', async () => {
  await renderWord(word, { correct: 2, attempts: 5 });

  expect(screen.getByText('Correct answers: 2 of 5')).toBeOnTheScreen();
});

test('progress toward learned counts sessions, not answers', async () => {
  await renderWord(word, { correct: 4, attempts: 4, correctSessionIds: ['first', 'second'] });

  expect(screen.getByText('One more game to learn it')).toBeOnTheScreen();
});

test.each([
  [-2, 'Due for review'],
  [0, 'Due for review'],
  [1, 'Next review tomorrow'],
  [21, 'Next review in 21 days'],
])('a review due in %i days reads "%s"', async (dayCount, expected) => {
  const dueDate = addDays(TODAY, dayCount);

  await renderWord(word, {
    review: { stability: 3, difficulty: 5, lastReviewDate: addDays(TODAY, -5), dueDate },
  });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});
