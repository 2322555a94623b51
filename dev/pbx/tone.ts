import { encodeWav } from '../../scripts/sounds/synthesis';

export const TELEPHONE_SAMPLE_RATE_HZ = 8000;
export const TERMINAL_TONE_HZ = 1000;
const TERMINAL_TONE_AMPLITUDE = 0.3;
/** baresip hangs up at the end of the file. */
const TERMINAL_TONE_DURATION_SEC = 300;

export function createTerminalToneFile(): Buffer {
  const radiansPerSample = (2 * Math.PI * TERMINAL_TONE_HZ) / TELEPHONE_SAMPLE_RATE_HZ;
  const samples = Array.from(
    { length: TERMINAL_TONE_DURATION_SEC * TELEPHONE_SAMPLE_RATE_HZ },
    (_, index) => TERMINAL_TONE_AMPLITUDE * Math.sin(radiansPerSample * index),
  );
  return encodeWav(samples, TELEPHONE_SAMPLE_RATE_HZ);
}

/** One bin of the discrete Fourier transform, scaled so that a full-scale sine gives 1. */
export function measureToneAmplitude(
  samples: number[],
  frequencyHz: number,
  sampleRateHz: number,
): number {
  const radiansPerSample = (2 * Math.PI * frequencyHz) / sampleRateHz;
  const correlate = (wave: (radians: number) => number) =>
    samples.reduce((sum, sample, index) => sum + sample * wave(radiansPerSample * index), 0);
  return (2 * Math.hypot(correlate(Math.cos), correlate(Math.sin))) / samples.length;
}
