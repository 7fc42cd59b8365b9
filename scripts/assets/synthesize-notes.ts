export const SAMPLE_RATE_HZ = 32_000;

const PARTIAL_COUNT = 8;
/** Distance of the pluck from the end of the string, as a fraction of its length. */
const PLUCK_POSITION = 0.22;
const ATTACK_SECONDS = 0.004;
/** Fraction of the sound's duration over which it fades to silence. */
const RELEASE_FRACTION = 0.35;

export interface SoundDefinition {
  /** MIDI note numbers in playing order. Earlier notes keep sounding under later ones. */
  midiNotes: readonly number[];
  noteIntervalSeconds: number;
  /** Time constant of the fundamental's exponential decay. */
  decaySeconds: number;
  durationSeconds: number;
  /** Largest absolute sample value, from 0 to 1. */
  peakAmplitude: number;
}

function getFrequencyHz(midiNote: number): number {
  return 440 * 2 ** ((midiNote - 69) / 12);
}

/** Raised-cosine gain: 0 for `progress` of 0 or less, 1 for `progress` of 1 or more. */
function getRampGain(progress: number): number {
  return (1 - Math.cos(Math.PI * Math.min(1, Math.max(0, progress)))) / 2;
}

/** Sums the modes of an ideal plucked string; higher partials are quieter and decay faster. */
function getStringSample(
  frequencyHz: number,
  elapsedSeconds: number,
  decaySeconds: number,
): number {
  if (elapsedSeconds < 0) return 0;
  let sample = 0;
  for (let partial = 1; partial <= PARTIAL_COUNT; partial += 1) {
    const amplitude = Math.sin(Math.PI * partial * PLUCK_POSITION) / partial ** 2;
    const decayGain = Math.exp((-elapsedSeconds * Math.sqrt(partial)) / decaySeconds);
    sample +=
      amplitude * decayGain * Math.sin(2 * Math.PI * partial * frequencyHz * elapsedSeconds);
  }
  return sample * getRampGain(elapsedSeconds / ATTACK_SECONDS);
}

/** Returns the mono samples of `sound`. They start and end at zero, so playback does not click. */
export function synthesizeNotes(sound: SoundDefinition): number[] {
  const sampleCount = Math.round(sound.durationSeconds * SAMPLE_RATE_HZ);
  const frequenciesHz = sound.midiNotes.map(getFrequencyHz);
  const samples = Array.from({ length: sampleCount }, (_, sampleIndex) => {
    let sample = 0;
    for (const [noteIndex, frequencyHz] of frequenciesHz.entries()) {
      const elapsedSeconds = sampleIndex / SAMPLE_RATE_HZ - noteIndex * sound.noteIntervalSeconds;
      sample += getStringSample(frequencyHz, elapsedSeconds, sound.decaySeconds);
    }
    const remainingFraction = 1 - sampleIndex / (sampleCount - 1);
    return sample * getRampGain(remainingFraction / RELEASE_FRACTION);
  });
  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  return samples.map((sample) => (sample / peak) * sound.peakAmplitude);
}
