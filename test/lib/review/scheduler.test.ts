import { scheduleReview } from '@/lib/review/scheduler';

/** Answers a new word on 1 March and then on each due date, and returns the due dates. */
function replayAnswers(results) {
  let review;
  return results.map((isCorrect) => {
    review = scheduleReview(review, isCorrect, review?.dueDate ?? '2027-03-01');
    return review.dueDate;
  });
}

test('correct answers lengthen the interval', () => {
  expect(replayAnswers([true, true, true])).toEqual(['2027-03-04', '2027-03-18', '2027-05-14']);
});

test('a wrong first answer makes the word due the next day', () => {
  expect(replayAnswers([false])).toEqual(['2027-03-02']);
});

test('a wrong answer shortens a long interval', () => {
  expect(replayAnswers([true, true, false]).at(-1)).toBe('2027-03-20');
});

test('an answer dated before the last review counts as given on the same day', () => {
  const review = scheduleReview(undefined, true, '2027-03-02');

  expect(scheduleReview(review, true, '2027-03-01')).toEqual(
    scheduleReview(review, true, '2027-03-02'),
  );
});
