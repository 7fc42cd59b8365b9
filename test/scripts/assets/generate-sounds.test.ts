import { encodeWav } from '@/scripts/assets/encode-wav';
import { SOUNDS } from '@/scripts/assets/generate-sounds';
import { synthesizeNotes } from '@/scripts/assets/synthesize-notes';

describe.each(Object.entries(SOUNDS))('%s sound', (_name, sound) => {
  const samples = synthesizeNotes(sound);

  it('starts at zero', () => {
    expect(samples.at(0)).toBeCloseTo(0, 5);
  });

  it('ends at zero', () => {
    expect(samples.at(-1)).toBeCloseTo(0, 5);
  });

  it('peaks at an audible level below clipping', () => {
    const peak = Math.max(...samples.map(Math.abs));

    expect(peak).toBeGreaterThan(0.3);
    expect(peak).toBeLessThan(0.6);
  });
});

describe('encodeWav', () => {
  it('writes little-endian 16-bit samples after the 44-byte header', () => {
    expect(encodeWav([0, 1, -1], 8000).toString('hex', 44)).toBe('0000ff7f0180');
  });
});
