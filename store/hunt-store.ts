import { createStore, type StoreApi } from 'zustand/vanilla';

import { findLockedWordId } from '@/lib/hunt/aiming';
import {
  addDirections,
  type CameraPose,
  type Direction,
  getCameraDirection,
  NORTH_POSE,
} from '@/lib/hunt/camera-pose';
import { getSteppedDirection, type TurnSide } from '@/lib/hunt/guidance';
import { type HuntRequest, selectHuntWordIds } from '@/lib/hunt/hunt-request';
import { type HuntCard, placeCards } from '@/lib/hunt/placement';
import { applyViewOffset, createViewOffset, ZERO_VIEW_OFFSET } from '@/lib/hunt/view-offset';
import { abandonHunt, createHunt, recordHuntFind } from '@/lib/progress/hunt-rules';
import type { ArHunt } from '@/lib/progress/types';
import { createTaskQueue } from '@/lib/task-queue';
import type { StoreServices } from '@/services/services';

import type { ProgressStore } from './progress-store';

interface HuntState {
  hunt: ArHunt;
  /** Total XP when the hunt started. */
  xpBefore: number;
  remainingCards: HuntCard[];
  /** In order of collection. */
  foundWordIds: string[];
  /** The card just collected, until the user closes its meaning. */
  revealedCard: HuntCard | null;
  /** True after the first call of `startHunt`. */
  isStarted: boolean;
  isSummaryVisible: boolean;
  /** Changes at the sensor rate, so components must not select it. */
  pose: CameraPose;
  /** True after the first sensor sample. */
  hasSensorPose: boolean;
  /** The card in the reticle, which is the only one that can be collected. */
  lockedWordId: string | null;
  /** Stores the hunt row. Later calls do nothing. */
  startHunt: () => Promise<void>;
  setSensorPose: (pose: CameraPose) => void;
  dragView: (delta: Direction) => void;
  stepView: (side: TurnSide) => void;
  /** Collects the locked card. It stays in the room unless the find is stored. */
  collectLockedCard: () => Promise<void>;
  /** Resumes the hunt, or shows the summary after the last card. */
  closeMeaning: () => void;
  /** Ends the hunt early and shows the summary. */
  endHunt: () => Promise<void>;
}

export type HuntStore = StoreApi<HuntState>;

/** Selects and places the words of one hunt and returns its store. */
export function createHuntStore(
  { random, clock, createId }: StoreServices,
  progressStore: ProgressStore,
  request: HuntRequest,
): HuntStore {
  const { corpus, commitChange, progress: initialProgress } = progressStore.getState();
  const wordIds = selectHuntWordIds(corpus.words, request, initialProgress, random);
  // A press that arrives during a write waits for it, so a double tap finds the card collected.
  const enqueueTask = createTaskQueue();
  let sensorPose = NORTH_POSE;
  let viewOffset = ZERO_VIEW_OFFSET;

  return createStore<HuntState>((set, get) => {
    function updateView(): void {
      const { remainingCards, revealedCard, lockedWordId } = get();
      const pose = applyViewOffset(sensorPose, viewOffset);
      const lockableCards = revealedCard ? [] : remainingCards;
      set({ pose, lockedWordId: findLockedWordId(lockableCards, pose, lockedWordId) });
    }

    function setViewDirection(direction: Direction): void {
      viewOffset = createViewOffset(sensorPose, direction);
      updateView();
    }

    async function collectCard(wordId: string | null): Promise<void> {
      const { hunt, remainingCards, foundWordIds } = get();
      const card = remainingCards.find((candidate) => candidate.wordId === wordId);
      if (!card || hunt.status !== 'active') {
        return;
      }
      const change = await commitChange((progress, now) =>
        recordHuntFind(progress, hunt, card.wordId, now),
      );
      if (change) {
        set({
          hunt: change.hunt,
          remainingCards: remainingCards.filter((candidate) => candidate !== card),
          foundWordIds: [...foundWordIds, card.wordId],
          revealedCard: card,
          lockedWordId: null,
        });
      }
    }

    async function endHunt(): Promise<void> {
      const change = abandonHunt(get().hunt);
      // A cancelled write must not block leaving: the next launch abandons the stored hunt.
      await commitChange(() => change);
      set({ hunt: change.hunt, isSummaryVisible: true });
    }

    return {
      hunt: createHunt(createId(), wordIds, clock.getNow()),
      xpBefore: initialProgress.profile.xp,
      remainingCards: placeCards(wordIds, random),
      foundWordIds: [],
      revealedCard: null,
      isStarted: false,
      isSummaryVisible: false,
      pose: sensorPose,
      hasSensorPose: false,
      lockedWordId: null,
      async startHunt() {
        const { hunt, isStarted } = get();
        if (isStarted) {
          return;
        }
        set({ isStarted: true });
        updateView();
        await commitChange(() => ({ hunt }));
      },
      setSensorPose(pose) {
        sensorPose = pose;
        if (!get().hasSensorPose) {
          // A drag made while the sensors were silent would otherwise tilt the horizon.
          viewOffset = ZERO_VIEW_OFFSET;
          set({ hasSensorPose: true });
        }
        updateView();
      },
      dragView(delta) {
        setViewDirection(addDirections(getCameraDirection(get().pose), delta));
      },
      stepView(side) {
        const { pose, remainingCards, lockedWordId } = get();
        const otherCards = remainingCards.filter(({ wordId }) => wordId !== lockedWordId);
        setViewDirection(getSteppedDirection(getCameraDirection(pose), side, otherCards));
      },
      collectLockedCard() {
        const { lockedWordId } = get();
        return enqueueTask(() => collectCard(lockedWordId));
      },
      closeMeaning() {
        set({ revealedCard: null, isSummaryVisible: get().hunt.status !== 'active' });
        updateView();
      },
      endHunt: () => enqueueTask(endHunt),
    };
  });
}
