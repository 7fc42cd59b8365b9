import { expectFirstLaunchState } from '@/test/support/first-launch-state';
import { createTestServices, renderApp } from '@/test/support/render-app';

test('a fresh install shows the first-launch state without a network', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Network is off.'));

  await renderApp(await createTestServices());

  await expectFirstLaunchState();
  expect(fetchSpy).not.toHaveBeenCalled();
});
