import { writeFileSync } from 'node:fs';

const OUTPUT_PATH = 'assets/sounds/timer_chime.wav';
const SAMPLE_RATE = 22_050;
const BYTES_PER_SAMPLE = 2;
const HEADER_LENGTH = 44;
const DURATION_SECONDS = 6;
const ATTACK_SECONDS = 0.012;
const FADE_OUT_SECONDS = 1.5;
const PEAK_AMPLITUDE = 0.7;
/** High enough for a phone speaker to reproduce. */
const FUNDAMENTAL_HZ = 440;

/** The inharmonic modes of a struck metal bowl. Higher modes are quieter and decay faster. */
const MODES = [
  { ratio: 1, gain: 1, decaySeconds: 1.7, beatHz: 1.1 },
  { ratio: 2.76, gain: 0.38, decaySeconds: 1, beatHz: 2.3 },
  { ratio: 5.18, gain: 0.11, decaySeconds: 0.45, beatHz: 3.4 },
  { ratio: 8.23, gain: 0.03, decaySeconds: 0.18, beatHz: 4.7 },
];

/** Each mode is a pair of close frequencies, as in a bowl that is not perfectly round. */
function sumModes(seconds: number): number {
  return MODES.reduce((sum, { ratio, gain, decaySeconds, beatHz }) => {
    const frequency = FUNDAMENTAL_HZ * ratio;
    const pair =
      Math.sin(2 * Math.PI * frequency * seconds) +
      0.35 * Math.sin(2 * Math.PI * (frequency + beatHz) * seconds);
    return sum + gain * pair * Math.exp(-seconds / decaySeconds);
  }, 0);
}

/** Starts and ends at zero, which prevents clicks. */
function getEnvelope(seconds: number): number {
  const ramp = Math.min(
    1,
    seconds / ATTACK_SECONDS,
    (DURATION_SECONDS - seconds) / FADE_OUT_SECONDS,
  );
  return Math.sin((ramp * Math.PI) / 2) ** 2;
}

function synthesizeSamples(): number[] {
  const samples = Array.from({ length: SAMPLE_RATE * DURATION_SECONDS }, (_, index) => {
    const seconds = index / SAMPLE_RATE;
    return sumModes(seconds) * getEnvelope(seconds);
  });
  const peak = samples.reduce((max, sample) => Math.max(max, Math.abs(sample)), 0);
  return samples.map((sample) => (sample / peak) * PEAK_AMPLITUDE);
}

/** Encodes `samples`, from -1 to 1, as mono 16-bit PCM. */
function encodeWav(samples: readonly number[]): Buffer {
  const dataLength = samples.length * BYTES_PER_SAMPLE;
  const file = Buffer.alloc(HEADER_LENGTH + dataLength);
  file.write('RIFF', 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16); // Length of the format chunk
  file.writeUInt16LE(1, 20); // PCM
  file.writeUInt16LE(1, 22); // Channel count
  file.writeUInt32LE(SAMPLE_RATE, 24);
  file.writeUInt32LE(SAMPLE_RATE * BYTES_PER_SAMPLE, 28);
  file.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  file.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  file.write('data', 36);
  file.writeUInt32LE(dataLength, 40);
  samples.forEach((sample, index) =>
    file.writeInt16LE(Math.round(sample * 0x7fff), HEADER_LENGTH + index * BYTES_PER_SAMPLE),
  );
  return file;
}

writeFileSync(OUTPUT_PATH, encodeWav(synthesizeSamples()));
