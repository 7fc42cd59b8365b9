import { addDays } from '@/lib/local-date';
import { summarizeReviews } from '@/lib/review/review-summary';
import { createProgress, TODAY } from '@/test/support/selection-context';
import { corpus } from '@/test/support/shipped-corpus';

function createReview(dueInDays) {
  const dueDate = addDays(TODAY, dueInDays);
  return { stability: 1, difficulty: 5, lastReviewDate: addDays(TODAY, -10), dueDate };
}

function summarizeRows(rows) {
  return summarizeReviews(corpus.words, createProgress(rows).words, TODAY);
}

function summarizeDueOffsets(dayOffsets) {
  const entries = dayOffsets.map((offset, index) => [
    corpus.words[index].id,
    { review: createReview(offset) },
  ]);
  return summarizeRows(Object.fromEntries(entries));
}

test('is empty while collected words have not been practised', () => {
  expect(summarizeRows({ [corpus.words[0].id]: { collected: true } })).toEqual({ status: 'empty' });
});

test('counts overdue words and words due today', () => {
  expect(summarizeDueOffsets([-3, 0, 1])).toEqual({ status: 'due', wordCount: 2 });
});

test('reports the earliest due date when nothing is due', () => {
  expect(summarizeDueOffsets([5, 2, 2])).toEqual({
    status: 'scheduled',
    wordCount: 2,
    dayCount: 2,
  });
});

test('ignores a retired word', () => {
  expect(summarizeRows({ retired: { review: createReview(0) } })).toEqual({ status: 'empty' });
});
