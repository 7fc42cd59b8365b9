import { screen } from '@testing-library/react-native';

import { addXp } from '@/lib/progress/xp';
import { getHubGameUrl } from '@/test/support/game-url';
import { playBoards } from '@/test/support/players/play-boards';
import { playQuizBoard } from '@/test/support/players/quiz-player';
import { createTestServices, renderApp } from '@/test/support/render-app';
import { openTestStore } from '@/test/support/test-store';

async function finishQuizFrom350Xp(correctCount) {
  const services = await createTestServices();
  const { commitChange } = await openTestStore(services);
  await commitChange(({ profile }) => ({ profile: addXp(profile, 350) }));
  await renderApp(services, { url: getHubGameUrl('quiz') });
  await playBoards(10, (roundIndex) => playQuizBoard(roundIndex < correctCount));
}

test('earning 50 XP from 350 XP shows the banner for level 3', async () => {
  await finishQuizFrom350Xp(3);

  expect(screen.getByLabelText('+50 XP')).toBeOnTheScreen();
  expect(screen.getByLabelText('New level 3: Page')).toBeOnTheScreen();
});

test('earning 40 XP from 350 XP shows no banner', async () => {
  await finishQuizFrom350Xp(2);

  expect(screen.getByLabelText('+40 XP')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/New level/)).toBeNull();
});
