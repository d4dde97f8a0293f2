/** Synthesises a motor siren into assets/sounds/. Run with `npx tsx scripts/generate-siren.ts`. */
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_PATH = 'assets/sounds/siren.wav';
const SAMPLE_RATE_HZ = 11_025;
/** iOS replaces a notification sound of 30 s or more with its default sound. */
const DURATION_SECONDS = 28;
const CYCLE_SECONDS = 4;
const FADE_SECONDS = 0.05;
/** Phone speakers are weak below 600 Hz, so the pitch is higher than a real siren's. */
const MIN_FREQUENCY_HZ = 650;
const MAX_FREQUENCY_HZ = 1350;
const HARMONIC_GAINS = [0.68, 0.2, 0.3];
const BYTES_PER_SAMPLE = 2;

function getFrequency(seconds: number): number {
  const level = Math.sin((Math.PI * (seconds % CYCLE_SECONDS)) / CYCLE_SECONDS) ** 0.7;
  return MIN_FREQUENCY_HZ + (MAX_FREQUENCY_HZ - MIN_FREQUENCY_HZ) * level;
}

function createSamples(): Buffer {
  const sampleCount = SAMPLE_RATE_HZ * DURATION_SECONDS;
  const samples = Buffer.alloc(sampleCount * BYTES_PER_SAMPLE);
  let phase = 0;
  for (let index = 0; index < sampleCount; index++) {
    const seconds = index / SAMPLE_RATE_HZ;
    phase += (2 * Math.PI * getFrequency(seconds)) / SAMPLE_RATE_HZ;
    const wave = HARMONIC_GAINS.reduce(
      (sum, gain, harmonic) => sum + gain * Math.sin(phase * (harmonic + 1)),
      0,
    );
    const fade = Math.min(1, seconds / FADE_SECONDS, (DURATION_SECONDS - seconds) / FADE_SECONDS);
    samples.writeInt16LE(Math.round(wave * fade * 0x7fff), index * BYTES_PER_SAMPLE);
  }
  return samples;
}

/** The 44-byte header of a mono linear PCM file. */
function createWavHeader(dataByteCount: number): Buffer {
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + dataByteCount, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16);
  header.writeUInt16LE(1, 20);
  header.writeUInt16LE(1, 22);
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  header.write('data', 36);
  header.writeUInt32LE(dataByteCount, 40);
  return header;
}

const samples = createSamples();
mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true });
writeFileSync(OUTPUT_PATH, Buffer.concat([createWavHeader(samples.length), samples]));
