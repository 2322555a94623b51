export const SAMPLE_RATE_HZ = 16_000;
export const WAV_HEADER_BYTES = 44;
const BYTES_PER_SAMPLE = 2;
const MAX_SAMPLE_VALUE = 32_767;
/** The fade at each end of a pulse, which prevents a click. */
const RAMP_MS = 12;

export interface Pulse {
  /** Sine waves that sound together. */
  partials: { frequencyHz: number; amplitude: number }[];
  /** The peak level, from 0 to 1. */
  gain: number;
  durationMs: number;
  /** The silence after the pulse. */
  gapMs: number;
}

function countSamples(durationMs: number): number {
  return Math.round((durationMs * SAMPLE_RATE_HZ) / 1000);
}

function renderPulse({ partials, gain, durationMs, gapMs }: Pulse): number[] {
  const sampleCount = countSamples(durationMs);
  const waveform = Array.from({ length: sampleCount }, (_, index) => {
    const envelope = Math.min(1, Math.min(index, sampleCount - index) / countSamples(RAMP_MS));
    const phase = (2 * Math.PI * index) / SAMPLE_RATE_HZ;
    return partials.reduce(
      (sum, { frequencyHz, amplitude }) =>
        sum + envelope * amplitude * Math.sin(phase * frequencyHz),
      0,
    );
  });
  const peak = waveform.reduce(
    (maximum, value) => Math.max(maximum, Math.abs(value)),
    Number.EPSILON,
  );
  return [
    ...waveform.map(value => (value / peak) * gain),
    ...Array<number>(countSamples(gapMs)).fill(0),
  ];
}

export function renderSamples(pulses: Pulse[]): number[] {
  return pulses.flatMap(renderPulse);
}

export function encodeWav(samples: number[], sampleRateHz = SAMPLE_RATE_HZ): Buffer {
  const dataBytes = samples.length * BYTES_PER_SAMPLE;
  const file = Buffer.alloc(WAV_HEADER_BYTES + dataBytes);
  file.write('RIFF', 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16); // Format chunk size
  file.writeUInt16LE(1, 20); // PCM
  file.writeUInt16LE(1, 22); // Channel count
  file.writeUInt32LE(sampleRateHz, 24);
  file.writeUInt32LE(sampleRateHz * BYTES_PER_SAMPLE, 28);
  file.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  file.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  file.write('data', 36);
  file.writeUInt32LE(dataBytes, 40);
  samples.forEach((sample, index) => {
    file.writeInt16LE(
      Math.round(sample * MAX_SAMPLE_VALUE),
      WAV_HEADER_BYTES + index * BYTES_PER_SAMPLE,
    );
  });
  return file;
}
