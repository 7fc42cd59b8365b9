import { screen } from '@testing-library/react-native';

import { openHuntTab } from '@/test/components/hunt/hunt-driver';
import { openTab, pressButton } from '@/test/support/interactions';

const DENIED_CAMERA = { camera: { permission: 'blocked' } } as const;

test('a denied camera shows an explanation and a settings button', async () => {
  await openHuntTab(DENIED_CAMERA);

  expect(screen.getByText(/the camera lets you see them/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});

test('the settings button opens the system settings', async () => {
  const { camera } = await openHuntTab(DENIED_CAMERA);

  await pressButton('Open settings');

  expect(camera.state.openSettingsCount).toBe(1);
});

test('another tab opens while the camera is denied', async () => {
  await openHuntTab(DENIED_CAMERA);

  await openTab('Museum');

  expect(screen.getByRole('heading', { name: 'Museum' })).toBeOnTheScreen();
});
