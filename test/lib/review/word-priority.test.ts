import { createSeededRandom } from '@/lib/random';
import { isWordDue, sortByPriority } from '@/lib/review/word-priority';
import { createProgress, TODAY } from '@/test/support/selection-context';

test('the order is due, collected, new by difficulty, then due soonest', () => {
  const expectedIds = ['overdue', 'due', 'collected', 'easy', 'hard', 'soon', 'later'];
  const words = expectedIds.map((id) => ({ id, difficulty: id === 'easy' ? 1 : 3 }));
  const progress = createProgress({
    overdue: { review: { dueDate: '2027-03-01' } },
    due: { review: { dueDate: TODAY } },
    collected: { collected: true },
    soon: { review: { dueDate: '2027-03-16' } },
    later: { review: { dueDate: '2027-04-01' } },
  });

  const sorted = sortByPriority(words, progress.words, TODAY, createSeededRandom(1));

  expect(sorted.map((word) => word.id)).toEqual(expectedIds);
});

test.each([
  ['2027-03-14', false],
  ['2027-03-15', true],
])('on %s, the due state of a word scheduled for 15 March is %s', (today, expected) => {
  expect(isWordDue({ review: { dueDate: '2027-03-15' } }, today)).toBe(expected);
});
