import { screen } from '@testing-library/react-native';

import { takeDistinctWords } from '@/lib/games/synonyms';
import { chooseFilterOption } from '@/test/support/hub-filters';
import { pressButton } from '@/test/support/interactions';
import { createTestServices, renderApp } from '@/test/support/render-app';
import { corpus } from '@/test/support/shipped-corpus';
import { openTestStore } from '@/test/support/test-store';

const eraWords = corpus.getEraWords('kievan-rus');

describe('starting Pairs with an era filter over three collected words', () => {
  beforeEach(async () => {
    const services = await createTestServices();
    const { playQuiz } = await openTestStore(services);
    await playQuiz(takeDistinctWords(eraWords, 3).map(({ id }) => id));
    await renderApp(services, { url: '/games' });
    await chooseFilterOption('All eras', 'Kievan Rus');
    await pressButton('My words');
    await pressButton(/^Pairs/);
  });

  test('shows the "Not enough words" message', () => {
    expect(screen.getByText('Not enough words for this filter')).toBeOnTheScreen();
    expect(
      screen.getByText('“Pairs” needs at least 6 words. Suitable words: 3.'),
    ).toBeOnTheScreen();
  });

  test('offers to remove only the collected filter', () => {
    expect(screen.getByText('Remove the filter “My words”')).toBeOnTheScreen();
  });

  test('accepting the offer starts the game', async () => {
    await pressButton('Widen and play');

    expect(screen.getByText('0 / 6')).toBeOnTheScreen();
  });

  test('the widened filter stays applied after the game', async () => {
    await pressButton('Widen and play');
    await pressButton('Close the game');
    await pressButton('Leave');

    expect(screen.getByLabelText(`${eraWords.length} words in play`)).toBeOnTheScreen();
  });
});
