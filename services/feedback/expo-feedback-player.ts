import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import * as Haptics from 'expo-haptics';

import celebrationSound from '@/assets/generated/sounds/celebration.wav';
import collectedSound from '@/assets/generated/sounds/collected.wav';
import correctSound from '@/assets/generated/sounds/correct.wav';
import wrongSound from '@/assets/generated/sounds/wrong.wav';

import type { FeedbackEvent, FeedbackPlayer, SoundEvent } from './feedback-player';

const HAPTIC_EFFECTS: Record<FeedbackEvent, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  correct: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  wrong: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
  collected: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
  celebration: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

/** Preloads one player per sound. The players live as long as the process. */
export function createExpoFeedbackPlayer(): FeedbackPlayer {
  void setAudioModeAsync({ playsInSilentMode: false, interruptionMode: 'mixWithOthers' });
  const players: Record<SoundEvent, AudioPlayer> = {
    correct: createAudioPlayer(correctSound),
    wrong: createAudioPlayer(wrongSound),
    collected: createAudioPlayer(collectedSound),
    celebration: createAudioPlayer(celebrationSound),
  };

  return {
    async playSound(event) {
      // On Android, seeking an ended player would restart it without the silent-mode check.
      players[event].pause();
      // iOS plays only every other time unless the seek has completed.
      await players[event].seekTo(0);
      players[event].play();
    },
    playHaptic: (event) => HAPTIC_EFFECTS[event](),
  };
}
