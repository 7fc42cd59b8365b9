import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { getHubGameUrl } from '@/test/support/game-url';
import { pressButton } from '@/test/support/interactions';
import { createTestServices, renderApp } from '@/test/support/render-app';

beforeEach(async () => {
  await renderApp(await createTestServices(), { url: getHubGameUrl('quiz'), fontScale: 3 });
});

test('the font size and the line height follow the system text size up to 200%', () => {
  expect(screen.getByText('What does this word mean?')).toHaveStyle({
    fontSize: 24,
    lineHeight: 32,
  });
});

test('a sheet moves the screen reader focus to its title', async () => {
  await pressButton('How to play');

  const [element, eventType] = AccessibilityInfo.sendAccessibilityEvent.mock.lastCall;
  expect([element.props.children, eventType]).toEqual(['Quiz', 'focus']);
});

test('a sheet hides the screen behind it from the screen reader', async () => {
  await pressButton('How to play');

  expect(screen.queryByRole('button', { name: 'Close the game' })).toBeNull();
});
