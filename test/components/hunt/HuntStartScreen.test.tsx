import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { advanceTime, pressButton, pressElement } from '@/test/support/interactions';
import { corpus } from '@/test/support/shipped-corpus';

import { openHuntTab } from './hunt-driver';

test('opening the tab does not prompt for the camera', async () => {
  const { camera } = await openHuntTab({ camera: { permission: 'undetermined' } });

  expect(camera.state.promptCount).toBe(0);
});

test('allowing the camera starts the hunt', async () => {
  await openHuntTab({ camera: { permission: 'undetermined' } });

  await pressButton('Allow camera and start');

  expect(screen.getByTestId('camera-preview')).toBeOnTheScreen();
});

test('a first refusal offers the prompt again', async () => {
  const { camera } = await openHuntTab({
    camera: { permission: 'undetermined', promptResult: 'denied' },
  });
  await pressButton('Allow camera and start');

  await pressButton('Allow camera');

  expect(camera.state.promptCount).toBe(2);
});

test('a second refusal does not open Settings', async () => {
  const { camera } = await openHuntTab({
    camera: { permission: 'denied', promptResult: 'blocked' },
  });

  await pressButton('Allow camera');

  expect(camera.state.openSettingsCount).toBe(0);
});

describe('a blocked permission', () => {
  function openBlockedTab(platform: 'ios' | 'android') {
    jest.replaceProperty(Platform, 'OS', platform);
    return openHuntTab({ camera: { permission: 'blocked' } });
  }

  afterEach(() => jest.restoreAllMocks());

  test('offers no prompt on iOS', async () => {
    await openBlockedTab('ios');

    expect(screen.queryByRole('button', { name: 'Allow camera' })).toBeNull();
  });

  test('can be granted on Android if the system prompts again', async () => {
    const { camera } = await openBlockedTab('android');
    jest.spyOn(camera, 'requestPermission').mockResolvedValue('granted');

    await pressButton('Allow camera');

    expect(screen.getByRole('button', { name: 'Start the hunt' })).toBeOnTheScreen();
  });

  test('opens Settings on Android if the request leaves it blocked', async () => {
    const { camera } = await openBlockedTab('android');

    await pressButton('Allow camera');

    expect(camera.state.openSettingsCount).toBe(1);
  });
});

test('a permission granted in Settings applies on return', async () => {
  const { camera, setAppState } = await openHuntTab({ camera: { permission: 'blocked' } });

  await setAppState('background');
  camera.state.permission = 'granted';
  await setAppState('active');

  expect(screen.getByRole('button', { name: 'Start the hunt' })).toBeOnTheScreen();
});

test('a rejected permission call can be retried', async () => {
  const { camera } = await openHuntTab({ camera: { isRefusing: true } });

  camera.state.isRefusing = false;
  await pressButton('Retry');

  expect(screen.getByRole('button', { name: 'Start the hunt' })).toBeOnTheScreen();
});

test('a start during a slow permission check opens the hunt afterwards', async () => {
  const { app } = await openHuntTab({ camera: { latencyMs: 2000 } });

  await pressButton('Start the hunt');
  await advanceTime(2000);

  expect(app.getPathname()).toBe('/hunt-session');
});

test('the chosen word count and era are passed to the hunt', async () => {
  const { app } = await openHuntTab();

  await pressElement(screen.getByRole('radio', { name: /15 words/ }));
  await pressButton('Era: All eras');
  await pressElement(screen.getByRole('radio', { name: corpus.getEra('imperial').title.en }));
  await pressButton('Start the hunt');

  expect(app.getSearchParams()).toEqual({ wordCount: '15', eraId: 'imperial' });
  expect(screen.getByText('Found 0 / 15')).toBeOnTheScreen();
});
