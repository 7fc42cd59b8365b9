import { createProgress, TODAY } from '@/test/support/selection-context';

import { playSession } from './play-session';

const CORRECT = ['veche', true];
const WRONG = ['veche', false];

function playSessions(sessions) {
  return sessions.reduce((progress, answers) => playSession(progress, answers), createProgress());
}

describe('XP', () => {
  test('a correct answer pays 10', () => {
    expect(playSession(createProgress(), [CORRECT], { rounds: 10 }).profile.xp).toBe(10);
  });

  test('a wrong answer pays nothing', () => {
    expect(playSession(createProgress(), [WRONG], { rounds: 10 }).profile.xp).toBe(0);
  });

  test('the last answer pays the finish bonus of 20, even if it is wrong', () => {
    expect(playSessions([[WRONG]]).profile.xp).toBe(20);
  });
});

describe('word progress', () => {
  test('every answer counts as an attempt', () => {
    expect(playSessions([[CORRECT, WRONG]]).words.veche).toMatchObject({ correct: 1, attempts: 2 });
  });

  test('a correct answer collects the word', () => {
    expect(playSessions([[CORRECT]]).words.veche).toMatchObject({
      collected: true,
      collectedVia: 'game',
    });
  });

  test('a wrong answer does not collect the word', () => {
    expect(playSessions([[WRONG]]).words.veche.collected).toBe(false);
  });

  test('a collected word keeps its first collection method', () => {
    const progress = createProgress({ veche: { collected: true, collectedVia: 'ar' } });

    expect(playSession(progress, [CORRECT]).words.veche.collectedVia).toBe('ar');
  });

  test('correct answers in three sessions make the word learned', () => {
    expect(playSessions([[CORRECT], [CORRECT], [CORRECT]]).words.veche.learned).toBe(true);
  });

  test('three correct answers in two sessions do not make the word learned', () => {
    expect(playSessions([[CORRECT, CORRECT], [CORRECT]]).words.veche.learned).toBe(false);
  });

  test('a wrong answer does not revert a learned word', () => {
    expect(playSessions([[CORRECT], [CORRECT], [CORRECT], [WRONG]]).words.veche.learned).toBe(true);
  });

  test('at most three session ids are kept', () => {
    const progress = playSessions([[CORRECT], [CORRECT], [CORRECT], [CORRECT]]);

    expect(progress.words.veche.correctSessionIds).toHaveLength(3);
  });

  test.each(['quiz', 'hangman', 'anagram', 'pairs', 'connect'])(
    '%s schedules a review',
    (gameType) => {
      const progress = playSession(createProgress(), [CORRECT], { gameType });

      expect(progress.words.veche.review.lastReviewDate).toBe(TODAY);
    },
  );

  test.each(['wordsearch', 'timeline'])('%s schedules no review', (gameType) => {
    expect(
      playSession(createProgress(), [CORRECT], { gameType }).words.veche.review,
    ).toBeUndefined();
  });
});

describe('statistics', () => {
  test('the best score is the highest of the finished hub sessions', () => {
    expect(
      playSessions([
        [CORRECT, CORRECT],
        [CORRECT, WRONG],
      ]).gameStats,
    ).toMatchObject([{ bestScore: 20, playCount: 2 }]);
  });

  test.each([
    ['an unfinished session', { rounds: 10 }],
    ['a practice session', { origin: 'practice' }],
  ])('%s sets no best score and is not counted as played', (_name, sessionFields) => {
    expect(playSession(createProgress(), [CORRECT], sessionFields).gameStats).toMatchObject([
      { bestScore: 0, playCount: 0 },
    ]);
  });

  test('answers are counted under their local date', () => {
    expect(playSessions([[CORRECT, WRONG]]).activity).toEqual([
      { localDate: TODAY, answerCount: 2 },
    ]);
  });
});
