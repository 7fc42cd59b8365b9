export type SoundEvent = 'correct' | 'wrong' | 'collected' | 'celebration';

/** `selection` is a light haptic tick without a sound. */
export type FeedbackEvent = SoundEvent | 'selection';

export interface FeedbackPlayer {
  playSound(event: SoundEvent): Promise<void>;
  playHaptic(event: FeedbackEvent): Promise<void>;
}
