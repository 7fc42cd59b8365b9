import { screen } from '@testing-library/react-native';

import licenseCatalog from '@/assets/generated/licenses.json';
import { getLicenseText } from '@/lib/profile/license-catalog';
import { pressButton } from '@/test/support/interactions';
import { createTestServices, renderApp } from '@/test/support/render-app';
import { corpus } from '@/test/support/shipped-corpus';

jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  return {
    ...actual,
    __esModule: true,
    default: { ...actual.default, expoConfig: { version: '2.3.4' } },
  };
});

beforeEach(async () => {
  await renderApp(await createTestServices(), { url: '/about' });
});

test('the version comes from the app configuration', () => {
  expect(screen.getByText('Version 2.3.4')).toBeOnTheScreen();
});

test('the screen states who wrote the entries and what is checked', () => {
  expect(
    screen.getByText(/etymologies included.*language model.*No philologist/),
  ).toBeOnTheScreen();
  expect(
    screen.getByText(/Only citations and stress.*where a list has the word/),
  ).toBeOnTheScreen();
});

test('the guide shows all five old letters', async () => {
  await pressButton('Old letters');

  expect(screen.getAllByText(/^(Ѣѣ|Іі|Ѳѳ|Ѵѵ|Ъъ)$/)).toHaveLength(5);
});

test('the privacy screen states that no personal data is collected', async () => {
  await pressButton('Privacy');

  expect(screen.getByText(/collects no personal data/)).toBeOnTheScreen();
});

test('a cited work is shown with its credit', async () => {
  const [{ title, credit }] = corpus.sources;

  await pressButton('Cited works');

  expect(screen.getAllByTestId('source-card')[0]).toHaveTextContent(title.en, { exact: false });
  expect(screen.getAllByTestId('source-card')[0]).toHaveTextContent(credit.en, { exact: false });
});

test('the list of cited works is virtualised', async () => {
  await pressButton('Cited works');

  expect(screen.getAllByTestId('source-card').length).toBeLessThan(corpus.sources.length / 2);
});

test('the icon licence URL is selectable text, not a link', async () => {
  await pressButton('Licences');

  expect(screen.getByText(/creativecommons.org\/licenses\/by\/3.0/)).toHaveProp('selectable', true);
  expect(screen.queryByRole('link')).toBeNull();
});

test.each([
  ['font', licenseCatalog.fonts[0]],
  ['package', licenseCatalog.packages[0]],
])('pressing a %s shows its licence text', async (_entryType, entry) => {
  await pressButton('Licences');
  await pressButton(entry.name);

  expect(screen.getByText(getLicenseText(licenseCatalog, entry))).toBeOnTheScreen();
});
