import type { GameType } from '@/lib/corpus/types';
import { createSession, recordAnswer } from '@/lib/progress/session-rules';
import type { StoreServices } from '@/services/services';
import type { ProgressStore } from '@/store/progress-store';

export interface SessionScript {
  gameType: GameType;
  /** Omit for a session started from the hub. */
  questId?: string;
  answers: { wordId: string; isCorrect: boolean }[];
}

/** Stores a finished session through the production rules, without generating its boards. */
export async function recordSession(
  { createId, clock }: StoreServices,
  progressStore: ProgressStore,
  { gameType, questId, answers }: SessionScript,
): Promise<void> {
  const { corpus, commitChange } = progressStore.getState();
  let session = createSession(
    {
      id: createId(),
      gameType,
      origin: questId ? 'quest' : 'hub',
      questId,
      chapterId: questId && corpus.getQuest(questId).chapterId,
      rounds: answers.length,
    },
    clock.getNow(),
  );
  for (const [roundIndex, answer] of answers.entries()) {
    const input = { ...answer, id: createId(), roundIndex };
    const change = await commitChange((progress, now) =>
      recordAnswer(progress, corpus, session, input, now),
    );
    session = change?.session ?? session;
  }
}
