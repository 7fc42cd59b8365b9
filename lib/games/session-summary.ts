import type { CorpusIndex } from '@/lib/corpus/corpus-index';
import type { Word } from '@/lib/corpus/types';
import { findNextQuestId } from '@/lib/progress/chapter-rules';
import type { GameSession, Progress } from '@/lib/progress/types';

import type { RoundAnswer } from './types';

/** A stored answer and what it changed for its word. */
export interface RoundOutcome extends RoundAnswer {
  isNewlyCollected: boolean;
  isNewlyLearned: boolean;
}

/** Progress before and after an answer or a session. */
export interface ProgressTransition {
  before: Progress;
  after: Progress;
}

export interface SessionSummary {
  session: GameSession;
  xpBefore: number;
  xpAfter: number;
  collectedWords: Word[];
  wrongWords: Word[];
  /** Set if this session moved its chapter to `done`. */
  completedChapterId?: string;
  /** Set if the session's chapter has an unfinished quest. */
  nextQuestId?: string;
}

export function createRoundOutcome(
  answer: RoundAnswer,
  { before, after }: ProgressTransition,
): RoundOutcome {
  const isNewlySet = (flag: 'collected' | 'learned'): boolean =>
    answer.isCorrect &&
    !before.words[answer.word.id]?.[flag] &&
    after.words[answer.word.id]?.[flag] === true;
  return {
    ...answer,
    isNewlyCollected: isNewlySet('collected'),
    isNewlyLearned: isNewlySet('learned'),
  };
}

export function summarizeSession(
  session: GameSession,
  outcomes: readonly RoundOutcome[],
  { before, after }: ProgressTransition,
  corpus: CorpusIndex,
): SessionSummary {
  const wrongWords = outcomes.filter(({ isCorrect }) => !isCorrect).map(({ word }) => word);
  const summary: SessionSummary = {
    session,
    xpBefore: before.profile.xp,
    xpAfter: after.profile.xp,
    collectedWords: outcomes.filter((outcome) => outcome.isNewlyCollected).map(({ word }) => word),
    wrongWords: [...new Set(wrongWords)],
  };
  const { chapterId } = session;
  if (chapterId === undefined) {
    return summary;
  }
  const isDone = (progress: Progress): boolean => progress.chapters[chapterId]?.status === 'done';
  return {
    ...summary,
    completedChapterId: isDone(after) && !isDone(before) ? chapterId : undefined,
    nextQuestId: findNextQuestId(corpus.getChapter(chapterId), after.chapters),
  };
}
