import { getFirstSentence } from '@/lib/text/sentences';

test.each([
  ['Первое. Второе.', 'Первое.'],
  ['Только одно.', 'Только одно.'],
  ['Кричали «пади!» прохожим. «Второе» тоже.', 'Кричали «пади!» прохожим.'],
  ['He said “go.” They went.', 'He said “go.”'],
])('the first sentence of "%s" is "%s"', (text, expected) => {
  expect(getFirstSentence(text)).toBe(expected);
});
