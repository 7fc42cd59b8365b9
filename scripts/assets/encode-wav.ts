const HEADER_BYTES = 44;
const FORMAT_CHUNK_BYTES = 16;
const PCM_FORMAT_CODE = 1;
const CHANNEL_COUNT = 1;
const SAMPLE_BYTES = 2;
const MAX_INT16 = 0x7fff;

/** Encodes `samples`, each from -1 to 1, as a mono 16-bit PCM WAV file. */
export function encodeWav(samples: readonly number[], sampleRateHz: number): Buffer {
  const dataBytes = samples.length * SAMPLE_BYTES;
  const buffer = Buffer.alloc(HEADER_BYTES + dataBytes);
  buffer.write('RIFF', 0);
  buffer.writeUInt32LE(buffer.length - 8, 4);
  buffer.write('WAVEfmt ', 8);
  buffer.writeUInt32LE(FORMAT_CHUNK_BYTES, 16);
  buffer.writeUInt16LE(PCM_FORMAT_CODE, 20);
  buffer.writeUInt16LE(CHANNEL_COUNT, 22);
  buffer.writeUInt32LE(sampleRateHz, 24);
  buffer.writeUInt32LE(sampleRateHz * SAMPLE_BYTES, 28);
  buffer.writeUInt16LE(SAMPLE_BYTES, 32);
  buffer.writeUInt16LE(SAMPLE_BYTES * 8, 34);
  buffer.write('data', 36);
  buffer.writeUInt32LE(dataBytes, 40);
  samples.forEach((sample, index) => {
    buffer.writeInt16LE(Math.round(sample * MAX_INT16), HEADER_BYTES + index * SAMPLE_BYTES);
  });
  return buffer;
}
