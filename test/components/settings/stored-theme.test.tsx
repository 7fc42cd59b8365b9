import { hideAsync } from 'expo-splash-screen';

import { EraMapScreen } from '@/components/story/map/EraMapScreen';
import { useAppearance } from '@/hooks/useAppearance';
import { updateSettings } from '@/lib/progress/profile-rules';
import { createTestServices, renderApp } from '@/test/support/render-app';
import { openTestStore } from '@/test/support/test-store';

jest.mock('expo-splash-screen');
jest.mock('@/components/story/map/EraMapScreen', () => ({ EraMapScreen: jest.fn() }));

/** Launches on a light device. Returns the first screen's renders and the splash screen's end. */
async function recordLaunchEvents(theme) {
  const events = [];
  jest.mocked(hideAsync).mockImplementation(async () => void events.push('hide splash'));
  jest.mocked(EraMapScreen).mockImplementation(() => {
    events.push(`render ${useAppearance().themeName}`);
    return null;
  });
  const services = await createTestServices();
  const { commitChange } = await openTestStore(services);
  await commitChange((progress) => updateSettings(progress, { theme }));
  await renderApp(services);
  return [...new Set(events)];
}

test.each([
  ['dark', 'dark'],
  ['system', 'light'],
])('with the stored theme %s, the first visible frame is %s', async (theme, expected) => {
  expect(await recordLaunchEvents(theme)).toEqual([`render ${expected}`, 'hide splash']);
});
