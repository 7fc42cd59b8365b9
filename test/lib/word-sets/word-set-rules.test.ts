import { applyChange } from '@/lib/progress/apply-change';
import {
  createWordSet,
  deleteWordSet,
  getWordSetWords,
  renameWordSet,
  toggleWordInSet,
} from '@/lib/word-sets/word-set-rules';
import { createProgress, NOW } from '@/test/support/selection-context';
import { corpus } from '@/test/support/shipped-corpus';
import { createTestWordSet } from '@/test/support/word-sets';

const [firstWord, secondWord, thirdWord] = corpus.words;
const wordSet = createTestWordSet(2);
const otherWordSet = createTestWordSet(2, { id: 'set-2', name: 'Class 7' });
const progress = { ...createProgress(), wordSets: [wordSet, otherWordSet] };

test('a new set has a trimmed name', () => {
  const change = createWordSet({ id: 'set-3', name: '  Lesson 1 ', wordIds: [] }, NOW);

  expect(change.wordSets[0].name).toBe('Lesson 1');
});

test('renaming changes only the name, which is trimmed', () => {
  const change = renameWordSet(progress, wordSet.id, ' Lesson 2 ');

  expect(change).toEqual({ wordSets: [{ ...wordSet, name: 'Lesson 2' }] });
});

test('toggling an absent word appends it', () => {
  const change = toggleWordInSet(progress, wordSet.id, thirdWord.id);

  expect(change.wordSets[0].wordIds).toEqual([firstWord.id, secondWord.id, thirdWord.id]);
});

test('toggling a present word removes it', () => {
  const change = toggleWordInSet(progress, wordSet.id, firstWord.id);

  expect(change.wordSets[0].wordIds).toEqual([secondWord.id]);
});

test('editing a deleted set does not recreate it', () => {
  expect(toggleWordInSet(progress, 'deleted', firstWord.id)).toEqual({});
  expect(renameWordSet(progress, 'deleted', 'Lesson 3')).toEqual({});
});

test('deleting a set keeps the other sets', () => {
  expect(applyChange(progress, deleteWordSet(wordSet.id)).wordSets).toEqual([otherWordSet]);
});

test('the words of a set are in the order added', () => {
  const wordIds = [thirdWord.id, firstWord.id];

  expect(getWordSetWords({ ...wordSet, wordIds }, corpus)).toEqual([thirdWord, firstWord]);
});

test('the words of a set exclude a retired word', () => {
  const wordIds = ['retired', firstWord.id];

  expect(getWordSetWords({ ...wordSet, wordIds }, corpus)).toEqual([firstWord]);
});
