import type { ApiSchemas } from '../../../shared/api';

interface TrendInput {
  /** Oldest first. */
  samples: ApiSchemas['PointSample'][];
  endMs: number;
  lowLimit?: number;
  highLimit?: number;
  width: number;
  height: number;
}

export interface TrendLayout {
  startMs: number;
  /** SVG path data of the steps within the limits, and of those outside them. */
  normalPath: string;
  alarmPath: string;
  lastPoint: { x: number; y: number; isInAlarm: boolean };
  getY(value: number): number;
}

/** A shorter history is not stretched over the whole width. */
const MIN_SPAN_MS = 300_000;
/** Leaves room for the limit's label above and the end marker at the right. */
const INSET = { top: 20, bottom: 16, right: 5 };

/** Lays out a step chart: each value holds until the next sample. */
export function layOutTrend(input: TrendInput): TrendLayout | undefined {
  const { samples, endMs, lowLimit, highLimit, width, height } = input;
  const [firstSample] = samples;
  if (!firstSample) return undefined;

  const startMs = Math.min(Date.parse(firstSample.sampledAt), endMs - MIN_SPAN_MS);
  const limits = [lowLimit, highLimit].filter(limit => limit !== undefined);
  const values = [...samples.map(sample => sample.value), ...limits];
  const minValue = Math.min(...values);
  const valueSpan = Math.max(...values) - minValue;
  const endX = width - INSET.right;
  const getX = (time: string) =>
    Math.round(Math.min(1, (Date.parse(time) - startMs) / (endMs - startMs)) * endX);
  function getY(value: number): number {
    const fraction = valueSpan === 0 ? 0.5 : (value - minValue) / valueSpan;
    return Math.round(height - INSET.bottom - fraction * (height - INSET.top - INSET.bottom));
  }

  const paths = { normalPath: '', alarmPath: '' };
  let lastPoint = { x: getX(firstSample.sampledAt), y: getY(firstSample.value), isInAlarm: false };
  samples.forEach(({ value }, index) => {
    const nextSample = samples[index + 1];
    const point = {
      x: nextSample ? getX(nextSample.sampledAt) : endX,
      y: getY(value),
      isInAlarm: value > (highLimit ?? Infinity) || value < (lowLimit ?? -Infinity),
    };
    const step = `M${lastPoint.x} ${lastPoint.y}V${point.y}H${point.x}`;
    paths[point.isInAlarm ? 'alarmPath' : 'normalPath'] += step;
    lastPoint = point;
  });
  return { startMs, ...paths, lastPoint, getY };
}
