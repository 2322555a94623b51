import { isDeepStrictEqual } from 'node:util';
import type {
  PointCondition,
  PointDescription,
  SourceEvent,
  SourceReference,
} from '../connectors/sourceEvent.js';
import { serialiseJson } from '../lib/json.js';

export const DEFAULT_PRIORITY = 3;
/** Enough for any sensor, and it removes float32 noise: 9.399999618530273 becomes 9.4. */
const SIGNIFICANT_DIGIT_COUNT = 7;

/** A row of `points`, whose migration describes the columns. */
export interface Point {
  id: string;
  source: string;
  key: string;
  description: PointDescription;
  condition: PointCondition;
  value: number | null;
  valueAt: Date | null;
  reportId: string | null;
  reference: SourceReference | null;
  alarmId: string | null;
  alarmKind: string | null;
  alarmUpdatedAt: Date | null;
  alarmUpdateDueAt: Date | null;
  transitionDueAt: Date | null;
  silenceDueAt: Date | null;
  shelvedUntil: Date | null;
}

/** What an event changed, from the least to the most significant. */
export type PointChange = 'none' | 'value' | 'state' | 'report';

export function addSeconds(time: Date, durationSec: number): Date {
  return new Date(time.getTime() + durationSec * 1000);
}

export function isDue(deadline: Date | null, now: Date): boolean {
  return deadline !== null && deadline <= now;
}

export function roundValue(value: number): number {
  return Number.isInteger(value) ? value : Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT));
}

/** A value in alarm returns to normal only once it is back inside the limit by `deadband`. */
export function evaluateLimits(
  value: number,
  limits: Pick<PointDescription, 'lowLimit' | 'highLimit' | 'deadband'>,
  previousCondition: PointCondition,
): PointCondition {
  const { lowLimit = -Infinity, highLimit = Infinity, deadband = 0 } = limits;
  if (value > roundValue(highLimit - (previousCondition === 'high' ? deadband : 0))) return 'high';
  if (value < roundValue(lowLimit + (previousCondition === 'low' ? deadband : 0))) return 'low';
  return 'normal';
}

function getNextCondition(point: Point, event: SourceEvent): PointCondition {
  if (event.condition === 'unchanged') return point.condition;
  if (event.condition !== 'byLimits') return event.condition;
  if (point.value === null) return 'fault';
  return evaluateLimits(point.value, point.description, point.condition);
}

/** Applies `event` to `point` in place. */
export function applyEvent(point: Point, event: SourceEvent, now: Date): PointChange {
  const previous = { ...point };
  const isSameReport = event.reportId === point.reportId && event.condition === point.condition;
  // A poll that finds a known report can lack its text or limit, so it only fills gaps.
  point.description =
    isSameReport || event.condition === 'unchanged'
      ? { ...event.description, ...point.description }
      : (event.description ?? point.description);
  if (event.value !== undefined && Number.isFinite(event.value)) {
    point.value = roundValue(event.value);
    point.valueAt = now;
  }
  point.condition = getNextCondition(point, event);
  point.reportId = event.reportId ?? point.reportId;
  point.reference = event.reference ?? point.reference;
  if (event.silenceTimeoutSec) point.silenceDueAt = addSeconds(now, event.silenceTimeoutSec);
  return classifyChange(previous, point);
}

/** Compares the stored form, in which a property that is `undefined` is absent. */
function isSameDescription(point: Point, storedPoint: Point): boolean {
  return isDeepStrictEqual(JSON.parse(serialiseJson(point.description)), storedPoint.description);
}

function classifyChange(previous: Point, point: Point): PointChange {
  const getPriority = ({ description }: Point) => description.priority ?? DEFAULT_PRIORITY;
  const hasNewCondition = point.condition !== previous.condition;
  const isReported =
    hasNewCondition ||
    point.reportId !== previous.reportId ||
    getPriority(point) < getPriority(previous);
  if (isReported && point.condition !== 'normal') return 'report';
  if (hasNewCondition || !isSameDescription(point, previous)) return 'state';
  return point.value === previous.value ? 'none' : 'value';
}
