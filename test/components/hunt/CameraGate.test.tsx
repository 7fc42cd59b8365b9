import { act, screen } from '@testing-library/react-native';

import { openWord } from '@/components/navigation/routes';
import { advanceTime, pressButton, waitUntilSettled } from '@/test/support/interactions';

import { queryCollectButton, startHunt } from './hunt-driver';

const queryPreview = () => screen.queryByTestId('camera-preview', { includeHiddenElements: true });

test('a busy camera shows an error after the ready timeout', async () => {
  await startHunt({ camera: { preview: 'busy' } });
  expect(screen.getByText('Starting the camera…')).toBeOnTheScreen();

  await advanceTime(6000);

  expect(screen.getByText('The camera did not start')).toBeOnTheScreen();
});

test('a running camera does not time out', async () => {
  await startHunt();

  await advanceTime(6000);

  expect(queryPreview()).toBeOnTheScreen();
});

test('Retry restarts a failed camera', async () => {
  const { camera } = await startHunt({ camera: { preview: 'failed' } });

  camera.state.preview = 'available';
  await pressButton('Retry');

  expect(screen.getByText('Turn to follow the arrow')).toBeOnTheScreen();
});

test('Back leaves without a question if the camera never started', async () => {
  const { app } = await startHunt({ camera: { preview: 'failed' } });

  await pressButton('Back');

  expect(app.getPathname()).toBe('/hunt');
});

test('Back asks first if the camera failed during the hunt', async () => {
  const { camera, setAppState } = await startHunt();
  await setAppState('background');
  camera.state.preview = 'failed';
  await setAppState('active');

  await pressButton('Back');

  expect(screen.getByText('End the hunt?')).toBeOnTheScreen();
});

test('the camera and the sensors stop in the background', async () => {
  const { headingSource, setAppState } = await startHunt();

  await setAppState('background');

  expect(queryPreview()).toBeNull();
  expect(headingSource.getSubscriberCount()).toBe(0);
});

test('the camera and the sensors stop under another screen', async () => {
  const { headingSource, cards } = await startHunt();

  act(() => openWord(cards[0].wordId));
  await waitUntilSettled();

  expect(queryPreview()).toBeNull();
  expect(headingSource.getSubscriberCount()).toBe(0);
});

test('the same tracker and cards resume after the background', async () => {
  const { headingSource, cards, turnCamera, setAppState } = await startHunt();
  const createTracker = jest.spyOn(headingSource, 'createTracker');

  await setAppState('background');
  await setAppState('active');
  turnCamera(cards[0].direction);

  expect(queryCollectButton()).toBeOnTheScreen();
  expect(createTracker).not.toHaveBeenCalled();
});

test('a permission revoked in the background is explained on return', async () => {
  const { camera, setAppState } = await startHunt();

  await setAppState('background');
  camera.state.permission = 'blocked';
  await setAppState('active');

  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});
