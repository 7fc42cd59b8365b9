import { screen } from '@testing-library/react-native';

import { toggleFavourite } from '@/lib/progress/word-rules';
import { chooseFilterOption } from '@/test/support/hub-filters';
import { openTab, pressButton, typeText } from '@/test/support/interactions';
import { getQuizWord } from '@/test/support/players/quiz-player';
import { createTestServices, renderApp } from '@/test/support/render-app';
import { corpus } from '@/test/support/shipped-corpus';
import { openTestStore } from '@/test/support/test-store';
import { createTestWordSet } from '@/test/support/word-sets';

const [imperialChapter] = corpus.getEraChapters('imperial');

function getMatchCount() {
  return Number.parseInt(screen.getByLabelText(/in play$/).props['aria-label']);
}

let services;

beforeEach(async () => {
  services = await createTestServices();
  const { commitChange, playQuiz } = await openTestStore(services);
  await playQuiz([corpus.words[0].id, corpus.words[1].id], false);
  await commitChange((progress, now) => toggleFavourite(progress, corpus.words[2].id, now));
  await commitChange(() => ({ wordSets: [createTestWordSet(8)] }));
  await renderApp(services, { url: '/games' });
});

test.each([
  ['Favourites', 1],
  ['Recent mistakes', 2],
])('the %s chip narrows the count to %i', async (chipLabel, expectedCount) => {
  await pressButton(chipLabel);

  expect(getMatchCount()).toBe(expectedCount);
});

test('era and difficulty combine', async () => {
  await chooseFilterOption('All eras', 'Early Rus');
  await chooseFilterOption('Difficulty', 'Hard');

  const expectedWords = corpus.getEraWords('early-rus').filter((word) => word.difficulty === 3);
  expect(getMatchCount()).toBe(expectedWords.length);
});

test('a game takes its words from the chosen chapter', async () => {
  await chooseFilterOption('Chapter', imperialChapter.title.en);
  await pressButton(/^Quiz/);

  expect(getQuizWord().chapterId).toBe(imperialChapter.id);
});

test('choosing another era clears the chapter', async () => {
  await chooseFilterOption('Chapter', imperialChapter.title.en);
  await chooseFilterOption(corpus.getEra('imperial').title.en, 'Early Rus');

  expect(getMatchCount()).toBe(corpus.getEraWords('early-rus').length);
});

test('clearing the filters restores the whole corpus', async () => {
  await pressButton('Favourites');
  await pressButton('Clear filters');

  expect(getMatchCount()).toBe(corpus.words.length);
});

test('the timeline card shows its note only under an era filter', async () => {
  expect(screen.queryByText('Ignores era and chapter filters')).toBeNull();

  await chooseFilterOption('All eras', 'Early Rus');

  expect(screen.getByText('Ignores era and chapter filters')).toBeOnTheScreen();
});

test('a progress reset clears the filter', async () => {
  await pressButton('My words');
  services.clock.advanceDays(1);

  await openTab('Profile');
  await pressButton('Reset progress');
  await typeText(/to confirm/, 'erase');
  await pressButton('Reset');
  await pressButton('Got it');
  await openTab('Games');

  expect(getMatchCount()).toBe(corpus.words.length);
});

test('deleting the chosen set removes it from the filter', async () => {
  await chooseFilterOption('Word set', 'Class 6');
  expect(getMatchCount()).toBe(8);

  await pressButton(/^Word sets/);
  await pressButton(/^Class 6/);
  await pressButton('Delete the set');
  await pressButton('Delete');
  await pressButton('Back');

  expect(getMatchCount()).toBe(corpus.words.length);
});
