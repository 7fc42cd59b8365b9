import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { encodeWav } from './encode-wav';
import { SAMPLE_RATE_HZ, synthesizeNotes, type SoundDefinition } from './synthesize-notes';

/** Plucked-string phrases in D, after a gusli. Only `wrong` descends, and it is the quietest. */
export const SOUNDS = {
  // A4 D5
  correct: {
    midiNotes: [69, 74],
    noteIntervalSeconds: 0.085,
    decaySeconds: 0.2,
    durationSeconds: 0.55,
    peakAmplitude: 0.45,
  },
  // F4 D4
  wrong: {
    midiNotes: [65, 62],
    noteIntervalSeconds: 0.12,
    decaySeconds: 0.11,
    durationSeconds: 0.45,
    peakAmplitude: 0.35,
  },
  // D5 F#5 A5 D6
  collected: {
    midiNotes: [74, 78, 81, 86],
    noteIntervalSeconds: 0.06,
    decaySeconds: 0.26,
    durationSeconds: 0.85,
    peakAmplitude: 0.45,
  },
  // D4 A4 D5 E5 F#5 A5 B5 D6
  celebration: {
    midiNotes: [62, 69, 74, 76, 78, 81, 83, 86],
    noteIntervalSeconds: 0.075,
    decaySeconds: 0.42,
    durationSeconds: 1.6,
    peakAmplitude: 0.55,
  },
} satisfies Record<string, SoundDefinition>;

/** Writes `<name>.wav` for each entry of `SOUNDS` to `outputDirectory`. */
export async function generateSounds(outputDirectory: string): Promise<void> {
  await mkdir(outputDirectory, { recursive: true });
  for (const [name, sound] of Object.entries(SOUNDS)) {
    const wavFile = encodeWav(synthesizeNotes(sound), SAMPLE_RATE_HZ);
    await writeFile(path.join(outputDirectory, `${name}.wav`), wavFile);
  }
}
