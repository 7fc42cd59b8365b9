import { act } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';

import { AppProviders } from '@/components/root/AppProviders';
import { createFakeHeadingSource } from '@/dev/hunt/fake-heading-source';
import { deviceAccessibility } from '@/services/accessibility';
import type { Services } from '@/services/services';
import { createFakeCamera } from '@/test/fakes/fake-camera';

import { waitUntilSettled } from './interactions';
import { createStoreServices } from './test-store';

const PHONE_WINDOW = { width: 390, height: 844 };

/** Creates a fake for every service. The device language is English. */
export async function createTestServices(options?: Parameters<typeof createStoreServices>[0]) {
  return {
    ...(await createStoreServices(options)),
    headingSource: createFakeHeadingSource(),
    camera: createFakeCamera(),
    feedbackPlayer: { playSound: jest.fn(), playHaptic: jest.fn() },
    accessibility: deviceAccessibility,
    setSystemTheme: jest.fn(),
  };
}

/** Launches the real routes on `services` and opens `url`. */
export async function renderApp(
  services: Services,
  { url = '/', window = PHONE_WINDOW, fontScale = 1 } = {},
) {
  const dimensions = { ...window, scale: 2, fontScale };
  Dimensions.set({ window: dimensions, screen: dimensions });
  const app = renderRouter('app', {
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  await waitUntilSettled();
  // The app ignores its launch URL, so the test navigates after the launch.
  if (url !== '/') {
    act(() => router.navigate(url));
    await waitUntilSettled();
  }
  return app;
}
