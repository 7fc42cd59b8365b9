import fc from 'fast-check';

import { readProgress } from '@/services/database/progress-queries';

import { runSteps, stepsArbitrary } from './simulated-user';

function assertAfterEveryStep(checkInvariant) {
  return fc.assert(
    fc.asyncProperty(stepsArbitrary, (steps) => runSteps(steps, checkInvariant)),
    { seed: 1, numRuns: 25 },
  );
}

/** Asserts that two queries always return the same rows. */
function assertSameRows(actualQuery, expectedQuery) {
  return assertAfterEveryStep(async ({ services: { driver } }) => {
    expect(await driver.executeStatement(`${actualQuery} ORDER BY 1`)).toEqual(
      await driver.executeStatement(`${expectedQuery} ORDER BY 1`),
    );
  });
}

test('XP equals the sum of its causes', () =>
  assertSameRows(
    'SELECT xp FROM Profile',
    `SELECT 10 * (SELECT count(*) FROM Answer WHERE isCorrect)
          + 20 * (SELECT count(*) FROM GameSession WHERE status = 'finished')
          + 50 * (SELECT count(*) FROM ChapterProgress WHERE status = 'done')
          + 15 * (SELECT total(found) FROM ArHunt)
          + 30 * (SELECT count(*) FROM ArHunt WHERE status = 'finished') AS xp`,
  ));

test('word counts and the learned flag agree with the Answer rows', () =>
  assertSameRows(
    'SELECT wordId, attempts, correct, learned FROM WordProgress WHERE attempts > 0',
    `SELECT wordId, count(*) AS attempts, sum(isCorrect) AS correct,
            count(DISTINCT sessionId) FILTER (WHERE isCorrect) >= 3 AS learned
     FROM Answer GROUP BY wordId`,
  ));

test('game totals agree with the Answer rows', () =>
  assertSameRows(
    'SELECT gameType, answerCount, correctCount FROM GameStats',
    `SELECT gameType, count(*) AS answerCount, sum(isCorrect) AS correctCount
     FROM Answer JOIN GameSession ON GameSession.id = sessionId GROUP BY gameType`,
  ));

test('daily activity agrees with the Answer rows', () =>
  assertSameRows(
    'SELECT localDate, answerCount FROM DailyActivity',
    'SELECT localDate, count(*) AS answerCount FROM Answer GROUP BY localDate',
  ));

test('the progress in memory equals the stored progress', () =>
  assertAfterEveryStep(async ({ services, progress }) => {
    expect(progress).toEqual(await readProgress(services.driver));
  }));

test('a learned word stays learned until a reset', () =>
  assertAfterEveryStep(({ progressBefore, progress, ending }) => {
    const getLearnedIds = ({ words }) =>
      Object.keys(words).filter((wordId) => words[wordId].learned);

    expect(getLearnedIds(progress)).toEqual(
      ending === 'reset' ? [] : expect.arrayContaining(getLearnedIds(progressBefore)),
    );
  }));
