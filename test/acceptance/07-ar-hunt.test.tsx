import { screen } from '@testing-library/react-native';

import { closeMeaningSheet, startHunt } from '@/test/components/hunt/hunt-driver';
import { readStoredProgress } from '@/test/support/test-store';

test('collecting all 5 words shows 5/5 and pays 105 XP', async () => {
  const hunt = await startHunt();

  for (const card of hunt.cards) {
    await hunt.collectCard(card.direction);
    await closeMeaningSheet();
  }

  expect(screen.getByText('5/5')).toBeOnTheScreen();
  expect(screen.getByLabelText('+105 XP')).toBeOnTheScreen();
  expect((await readStoredProgress(hunt)).profile.xp).toBe(105);
});
