import { useCallback } from 'react';

import type { FeedbackEvent } from '@/services/feedback/feedback-player';

import { useProgressStore } from './useProgress';
import { useServices } from './useServices';

/** Returns a stable function that plays an event's haptic and sound, as the settings allow. */
export function useFeedback(): (event: FeedbackEvent) => void {
  const { feedbackPlayer } = useServices();
  const progressStore = useProgressStore();
  return useCallback(
    (event) => {
      const { isHapticsEnabled, isSoundEnabled } = progressStore.getState().progress.profile;
      // Rejections are discarded: a missing vibrator or a busy audio session needs no recovery.
      void Promise.allSettled([
        isHapticsEnabled && feedbackPlayer.playHaptic(event),
        isSoundEnabled && event !== 'selection' && feedbackPlayer.playSound(event),
      ]);
    },
    [feedbackPlayer, progressStore],
  );
}
