import { applyChange } from '@/lib/progress/apply-change';
import { createSession, recordAnswer } from '@/lib/progress/session-rules';
import { NOW } from '@/test/support/selection-context';
import { corpus } from '@/test/support/shipped-corpus';

let sessionCount = 0;

/** Returns `progress` after a new session with `answers`, given as [wordId, isCorrect] pairs. */
export function playSession(progress, answers, sessionFields = {}) {
  sessionCount += 1;
  let session = createSession(
    {
      id: `session-${sessionCount}`,
      gameType: 'quiz',
      origin: 'hub',
      rounds: answers.length,
      ...sessionFields,
    },
    NOW,
  );
  let result = progress;
  for (const [roundIndex, [wordId, isCorrect]] of answers.entries()) {
    const change = recordAnswer(
      result,
      corpus,
      session,
      { id: 'answer', roundIndex, wordId, isCorrect },
      NOW,
    );
    session = change.session;
    result = applyChange(result, change);
  }
  return result;
}
