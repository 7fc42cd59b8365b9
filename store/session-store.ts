import { createStore, type StoreApi } from 'zustand/vanilla';

import { isBoardComplete } from '@/lib/games/board';
import { GAME_DEFINITIONS } from '@/lib/games/definitions';
import { planSession, type SessionPlan } from '@/lib/games/session-plan';
import {
  createRoundOutcome,
  type RoundOutcome,
  type SessionSummary,
  summarizeSession,
} from '@/lib/games/session-summary';
import type { Board, RoundAnswer } from '@/lib/games/types';
import type { SessionRequest } from '@/lib/games/word-selection';
import { getLocalDate } from '@/lib/local-date';
import { abandonSession, createSession, recordAnswer } from '@/lib/progress/session-rules';
import type { GameSession } from '@/lib/progress/types';
import { createTaskQueue } from '@/lib/task-queue';
import type { StoreServices } from '@/services/services';

import type { ProgressStore } from './progress-store';

interface SessionState {
  session: GameSession;
  board: Board;
  boardIndex: number;
  outcomes: RoundOutcome[];
  /** Set when the user continues past the last board. */
  summary: SessionSummary | null;
  /** Stores the session row. */
  startSession: () => Promise<void>;
  /** Applies `action` to the board. A resulting answer is stored before the board changes. */
  dispatchAction: (action: unknown) => Promise<void>;
  /** Moves from a complete board to the next board or the summary. */
  advanceBoard: () => void;
  leaveSession: () => Promise<void>;
}

export type SessionStore = StoreApi<SessionState>;

function createPlannedSession(
  services: StoreServices,
  progressStore: ProgressStore,
  { request, gameType, boards }: SessionPlan,
): GameSession {
  const { corpus } = progressStore.getState();
  const quest = request.origin === 'quest' ? corpus.getQuest(request.questId) : undefined;
  return createSession(
    {
      id: services.createId(),
      gameType,
      origin: request.origin,
      chapterId: quest?.chapterId,
      questId: quest?.id,
      rounds: boards.flatMap((board) => board.words).length,
    },
    services.clock.getNow(),
  );
}

function createStoreForPlan(
  services: StoreServices,
  progressStore: ProgressStore,
  plan: SessionPlan,
): SessionStore {
  const { corpus, commitChange, progress: initialProgress } = progressStore.getState();
  // An action that arrives during a write waits for it, so a double tap finds the board answered.
  const enqueueTask = createTaskQueue();

  return createStore<SessionState>((set, get) => {
    async function submitAnswer(answer: RoundAnswer, board: Board): Promise<void> {
      const { session, outcomes } = get();
      const before = progressStore.getState().progress;
      const input = {
        id: services.createId(),
        roundIndex: outcomes.length,
        wordId: answer.word.id,
        isCorrect: answer.isCorrect,
      };
      const change = await commitChange((progress, now) =>
        recordAnswer(progress, corpus, session, input, now),
      );
      if (change) {
        const after = progressStore.getState().progress;
        const outcome = createRoundOutcome(answer, { before, after });
        set({ board, session: change.session, outcomes: [...outcomes, outcome] });
      }
    }

    async function applyAction(action: unknown): Promise<void> {
      const { board, session } = get();
      if (session.status !== 'active' || isBoardComplete(board)) {
        return;
      }
      const nextBoard = GAME_DEFINITIONS[plan.gameType].reduceBoard(board, action);
      const answer = nextBoard.answers[board.answers.length];
      if (answer) {
        await submitAnswer(answer, nextBoard);
      } else {
        set({ board: nextBoard });
      }
    }

    function advanceBoard(): void {
      const { session, board, boardIndex, outcomes } = get();
      if (!isBoardComplete(board)) {
        return;
      }
      const nextBoard = plan.boards[boardIndex + 1];
      if (nextBoard) {
        set({ board: nextBoard, boardIndex: boardIndex + 1 });
      } else {
        const transition = { before: initialProgress, after: progressStore.getState().progress };
        set({ summary: summarizeSession(session, outcomes, transition, corpus) });
      }
    }

    async function saveSession(getSession: (now: Date) => GameSession): Promise<void> {
      const change = await commitChange((_progress, now) => ({ session: getSession(now) }));
      if (change) {
        set({ session: change.session });
      }
    }

    return {
      session: createPlannedSession(services, progressStore, plan),
      board: plan.boards[0],
      boardIndex: 0,
      outcomes: [],
      summary: null,
      startSession: () => enqueueTask(() => saveSession(() => get().session)),
      dispatchAction: (action) => enqueueTask(() => applyAction(action)),
      advanceBoard,
      leaveSession: () =>
        enqueueTask(() => saveSession((now) => abandonSession(get().session, now))),
    };
  });
}

/** Plans one session and returns its store, or `null` if `request` has too few usable words. */
export function createSessionStore(
  services: StoreServices,
  progressStore: ProgressStore,
  request: SessionRequest,
  isTablet: boolean,
): SessionStore | null {
  const { corpus, progress } = progressStore.getState();
  const today = getLocalDate(services.clock.getNow());
  const plan = planSession(request, { corpus, progress, today, isTablet, random: services.random });
  return plan && createStoreForPlan(services, progressStore, plan);
}
