import { convertToLevelDb, createNoiseDetector } from '../model/noiseDetector';

const THRESHOLD_DB = 60;
const QUIET_DB = 35;
const LOUD_DB = 75;
const SAMPLE_INTERVAL_MS = 100;

type Interval = [startMs: number, endMs: number];

/** Samples 70 s of a room that is at `levelDb` during the closed `intervals` and otherwise quiet. */
function getAlertTimesMs(intervals: Interval[], levelDb = LOUD_DB): number[] {
  const detector = createNoiseDetector();
  return Array.from({ length: 700 }, (_, index) => index * SAMPLE_INTERVAL_MS).filter(timeMs => {
    const isLoud = intervals.some(([startMs, endMs]) => timeMs >= startMs && timeMs <= endMs);
    return detector.addSample(timeMs, isLoud ? levelDb : QUIET_DB, THRESHOLD_DB);
  });
}

describe('noise detector', () => {
  it('does not alert after 2.9 s above the threshold', () => {
    expect(getAlertTimesMs([[1000, 3900]])).toEqual([]);
  });

  it('alerts after 3 s above the threshold', () => {
    expect(getAlertTimesMs([[1000, 4000]])).toEqual([4000]);
  });

  it('does not alert at exactly the threshold', () => {
    expect(getAlertTimesMs([[0, 10_000]], THRESHOLD_DB)).toEqual([]);
  });

  it('repeats the alert every 30 s during continuous noise', () => {
    expect(getAlertTimesMs([[0, 70_000]])).toEqual([3000, 33_000, 63_000]);
  });

  it('ignores a second noise that ends within the cooldown', () => {
    // prettier-ignore
    expect(getAlertTimesMs([[0, 4000], [20_000, 32_900]])).toEqual([3000]);
  });

  it('alerts for cries of about 1 s with breaths between them', () => {
    // prettier-ignore
    const cries: Interval[] = [[0, 700], [1300, 2400], [3300, 4500], [4900, 5800], [7000, 8100]];

    expect(getAlertTimesMs(cries)).toEqual([3300]);
  });

  it('does not alert for a single door slam', () => {
    expect(getAlertTimesMs([[5000, 5400]], 95)).toEqual([]);
  });

  it('does not alert for a knock every second', () => {
    const knocks = Array.from({ length: 20 }, (_, index): Interval => [index * 1000, index * 1000]);

    expect(getAlertTimesMs(knocks)).toEqual([]);
  });

  it('restarts the 3 s after a pause longer than a breath', () => {
    // prettier-ignore
    expect(getAlertTimesMs([[0, 2000], [4000, 6000]])).toEqual([]);
  });
});

describe('convertToLevelDb', () => {
  it('maps the peak and the RMS of one voice to the same level', () => {
    expect(convertToLevelDb({ dbfs: -30, measure: 'peak' })).toBe(60);
    expect(convertToLevelDb({ dbfs: -40, measure: 'rms' })).toBe(60);
  });

  it.each([
    [-Infinity, 0],
    [-160, 0],
    [3, 100],
  ])('clamps %d dBFS to %d dB', (dbfs, expectedLevelDb) => {
    expect(convertToLevelDb({ dbfs, measure: 'rms' })).toBe(expectedLevelDb);
  });
});
