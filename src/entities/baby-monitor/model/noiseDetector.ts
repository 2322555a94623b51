import type { LevelSample } from '../../../shared/device';

const NOISE_DURATION_MS = 3000;
const NOISE_COOLDOWN_MS = 30_000;
/** The longest quiet interval, such as a breath between cries, that does not end a noise. */
const MAX_PAUSE_MS = 1500;
/** The share of the last 3 s that must be loud. It tells crying from a few knocks. */
const MIN_LOUD_FRACTION = 1 / 3;

export const MAX_LEVEL_DB = 100;
/** Maps full scale to 100 dB, so that levels resemble sound pressure. They are not calibrated. */
const FULL_SCALE_DB = 100;
/** The typical distance between the peak and the root mean square of a voice. */
const CREST_FACTOR_DB = 10;

/** Converts any platform's sample to the app's scale, from 0 to 100 dB. */
export function convertToLevelDb({ dbfs, measure }: LevelSample): number {
  const rmsDbfs = measure === 'peak' ? dbfs - CREST_FACTOR_DB : dbfs;
  return Math.round(Math.min(MAX_LEVEL_DB, Math.max(0, FULL_SCALE_DB + rmsDbfs)));
}

export function createNoiseDetector() {
  let recentSamples: { timeMs: number; isLoud: boolean }[] = [];
  let noiseStartMs = 0;
  let lastLoudMs = -Infinity;
  let cooldownEndMs = -Infinity;

  /**
   * Returns `true` if this sample completes an alert. Only a loud sample can, so the smoothing
   * never extends a short noise to 3 s.
   */
  function addSample(timeMs: number, levelDb: number, thresholdDb: number): boolean {
    const isLoud = levelDb > thresholdDb;
    recentSamples = recentSamples.filter(sample => timeMs - sample.timeMs <= NOISE_DURATION_MS);
    recentSamples.push({ timeMs, isLoud });
    if (!isLoud) return false;

    if (timeMs - lastLoudMs > MAX_PAUSE_MS) noiseStartMs = timeMs;
    lastLoudMs = timeMs;
    const loudCount = recentSamples.filter(sample => sample.isLoud).length;
    const isAlert =
      timeMs - noiseStartMs >= NOISE_DURATION_MS &&
      loudCount / recentSamples.length >= MIN_LOUD_FRACTION &&
      timeMs >= cooldownEndMs;
    if (isAlert) cooldownEndMs = timeMs + NOISE_COOLDOWN_MS;
    return isAlert;
  }

  return { addSample };
}
