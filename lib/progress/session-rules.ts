import type { CorpusIndex } from '@/lib/corpus/corpus-index';
import { getLocalDate } from '@/lib/local-date';
import { isMeaningTested, scheduleReview } from '@/lib/review/scheduler';

import { completeQuest } from './chapter-rules';
import { getAnswerCount, getGameStats, getScore } from './statistics';
import type {
  Answer,
  GameSession,
  GameStats,
  Progress,
  ProgressChange,
  WordProgress,
} from './types';
import { collectWord, LEARNED_SESSION_COUNT, prepareWordUpdate } from './word-rules';
import { addXp, XP_REWARDS } from './xp';

export type AnswerInput = Pick<Answer, 'id' | 'roundIndex' | 'wordId' | 'isCorrect'>;

export interface SessionChange extends ProgressChange {
  session: GameSession;
}

export function createSession(
  fields: Pick<GameSession, 'id' | 'gameType' | 'origin' | 'chapterId' | 'questId' | 'rounds'>,
  now: Date,
): GameSession {
  return { ...fields, startedAt: now.toISOString(), correct: 0, xpAwarded: 0, status: 'active' };
}

/** Ends an active `session` without its finish bonus. An ended session is left unchanged. */
export function abandonSession(session: GameSession, now: Date): GameSession {
  return session.status === 'active'
    ? { ...session, status: 'abandoned', endedAt: now.toISOString() }
    : session;
}

function updateSession(session: GameSession, answer: Answer): GameSession {
  const correct = session.correct + Number(answer.isCorrect);
  const answerXp = correct * XP_REWARDS.correctAnswer;
  if (answer.roundIndex < session.rounds - 1) {
    return { ...session, correct, xpAwarded: answerXp };
  }
  const xpAwarded = answerXp + XP_REWARDS.finishedGame;
  return { ...session, correct, xpAwarded, status: 'finished', endedAt: answer.answeredAt };
}

function updateWord(word: WordProgress, session: GameSession, answer: Answer): WordProgress {
  const attempted: WordProgress = {
    ...word,
    attempts: word.attempts + 1,
    isLastAnswerWrong: !answer.isCorrect,
    review: isMeaningTested(session.gameType)
      ? scheduleReview(word.review, answer.isCorrect, answer.localDate)
      : word.review,
  };
  if (!answer.isCorrect) {
    return attempted;
  }
  const sessionIds = [...new Set([...word.correctSessionIds, session.id])];
  return {
    ...collectWord(attempted, 'game'),
    correct: word.correct + 1,
    correctSessionIds: sessionIds.slice(0, LEARNED_SESSION_COUNT),
    learned: sessionIds.length >= LEARNED_SESSION_COUNT,
  };
}

function updateGameStats(stats: GameStats, session: GameSession, answer: Answer): GameStats {
  const answered: GameStats = {
    ...stats,
    answerCount: stats.answerCount + 1,
    correctCount: stats.correctCount + Number(answer.isCorrect),
  };
  if (session.status !== 'finished' || session.origin !== 'hub') {
    return answered;
  }
  const bestScore = Math.max(stats.bestScore, getScore(session.correct));
  return { ...answered, playCount: stats.playCount + 1, bestScore };
}

/**
 * Returns every row that one answer changes. The session's last answer also pays the finish bonus
 * and completes the quest; a chapter's last quest also pays the chapter bonus and reveals its words.
 */
export function recordAnswer(
  progress: Progress,
  corpus: CorpusIndex,
  activeSession: GameSession,
  input: AnswerInput,
  now: Date,
): SessionChange {
  const localDate = getLocalDate(now);
  const answer: Answer = {
    ...input,
    sessionId: activeSession.id,
    answeredAt: now.toISOString(),
    localDate,
  };
  const session = updateSession(activeSession, answer);
  const word = updateWord(prepareWordUpdate(progress, answer.wordId, now), session, answer);
  const profile = addXp(progress.profile, session.xpAwarded - activeSession.xpAwarded);
  const change: SessionChange = {
    answer,
    session,
    profile,
    words: [word],
    gameStats: updateGameStats(getGameStats(progress.gameStats, session.gameType), session, answer),
    activity: { localDate, answerCount: getAnswerCount(progress.activity, localDate) + 1 },
  };
  if (session.status !== 'finished' || session.questId === undefined) {
    return change;
  }

  const quest = corpus.getQuest(session.questId);
  const { chapter, isChapterCompleted } = completeQuest(progress, corpus, quest, now);
  if (!isChapterCompleted) {
    return { ...change, chapter };
  }
  const revealedWords = corpus
    .getChapterWords(quest.chapterId)
    .map(({ id }) => (id === word.wordId ? word : prepareWordUpdate(progress, id, now)))
    .map((chapterWord) => collectWord(chapterWord, 'chapter'));
  const isChapterWord = corpus.getWord(word.wordId).chapterId === quest.chapterId;
  return {
    ...change,
    chapter,
    profile: addXp(profile, XP_REWARDS.chapterDone),
    words: isChapterWord ? revealedWords : [word, ...revealedWords],
  };
}
