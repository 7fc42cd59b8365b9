import { redirectSystemPath } from '@/app/+native-intent';

test('a link that launches the app opens the story', () => {
  expect(redirectSystemPath({ path: 'beresta://settings', initial: true })).toBe('/');
});

test('a link to the running app is ignored', () => {
  expect(redirectSystemPath({ path: 'beresta://settings', initial: false })).toBeNull();
});
