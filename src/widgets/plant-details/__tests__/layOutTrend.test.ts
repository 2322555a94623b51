import { layOutTrend } from '../lib/layOutTrend';

const HOUR_MS = 3_600_000;
const FRAME = { endMs: HOUR_MS, width: 105, height: 136 };

function createSample(timeMs: number, value: number) {
  return { sampledAt: new Date(timeMs).toISOString(), value };
}

it('draws the steps beyond a limit as the alarm path', () => {
  const samples = [createSample(0, 0), createSample(HOUR_MS / 2, 10)];

  expect(layOutTrend({ ...FRAME, samples, highLimit: 8 })).toMatchObject({
    normalPath: 'M0 120V120H50',
    alarmPath: 'M50 120V20H100',
    lastPoint: { x: 100, y: 20, isInAlarm: true },
  });
});

it('keeps a limit that no sample reaches inside the chart', () => {
  expect(layOutTrend({ ...FRAME, samples: [createSample(0, 9)], lowLimit: 2 })?.getY(2)).toBe(120);
});

it('centres a single value without limits', () => {
  expect(layOutTrend({ ...FRAME, samples: [createSample(HOUR_MS, 5)] })?.lastPoint.y).toBe(70);
});

it('returns no layout without samples', () => {
  expect(layOutTrend({ ...FRAME, samples: [] })).toBeUndefined();
});
