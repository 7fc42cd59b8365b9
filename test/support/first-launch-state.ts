import { screen } from '@testing-library/react-native';

import { openTab, pressButton } from './interactions';
import { corpus } from './shipped-corpus';

async function expectEmptyProfile() {
  await openTab('Profile');
  expect(screen.getByLabelText(/^Level 1:/)).toBeOnTheScreen();
  expect(screen.getByText('0 XP')).toBeOnTheScreen();
  expect(screen.getByLabelText('— accuracy')).toBeOnTheScreen();
}

async function expectEmptyMuseum() {
  await openTab('Museum');
  expect(screen.getByText(`0 / ${corpus.words.length}`)).toBeOnTheScreen();
  expect(corpus.words.length).toBeGreaterThan(195);
}

async function expectOnlyFirstChapterAvailable() {
  await openTab('Story');
  expect(screen.getAllByLabelText(/, locked/)).toHaveLength(corpus.eras.length - 1);

  await pressButton(/All chapters/);
  const chapterCount = corpus.getEraChapters(corpus.eras[0].id).length;
  expect(screen.getByLabelText(/^Chapter 1, .*, available/)).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/^Chapter \d+, .*, locked/)).toHaveLength(chapterCount - 1);
}

/** Visits the profile, the museum and the story, and asserts that each is as at first launch. */
export async function expectFirstLaunchState() {
  await expectEmptyProfile();
  await expectEmptyMuseum();
  await expectOnlyFirstChapterAvailable();
}
