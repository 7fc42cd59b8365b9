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
      if (isHapticsEnabled) {
        void feedbackPlayer.playHaptic(event);
      }
      if (isSoundEnabled && event !== 'selection') {
        void feedbackPlayer.playSound(event);
      }
    },
    [feedbackPlayer, progressStore],
  );
}
