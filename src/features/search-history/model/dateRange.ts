import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

/** The number of calendar days of each preset, today included. */
const PRESET_DAY_COUNTS = { today: 1, week: 7, month: 30 };

export type RangePreset = 'all' | keyof typeof PRESET_DAY_COUNTS;

export const RANGE_PRESETS: RangePreset[] = ['all', 'today', 'week', 'month'];

/** Two calendar days in the phone's time zone, both included. */
export interface DayRange {
  firstDay: Date;
  lastDay: Date;
}

/** Returns the API's `from` (inclusive) and `to` (exclusive). */
export function getTimeBounds(range: RangePreset | DayRange, nowMs: number) {
  if (range === 'all') return {};
  if (typeof range === 'string') {
    return { from: startOfDay(addDays(nowMs, 1 - PRESET_DAY_COUNTS[range])).toISOString() };
  }
  return {
    from: startOfDay(range.firstDay).toISOString(),
    to: startOfDay(addDays(range.lastDay, 1)).toISOString(),
  };
}

/** Sets one end of `range`, and moves the other end if it would be on the wrong side. */
export function changeRangeEnd(range: DayRange, end: keyof DayRange, day: Date): DayRange {
  const changedRange = { ...range, [end]: day };
  return changedRange.firstDay > changedRange.lastDay
    ? { firstDay: day, lastDay: day }
    : changedRange;
}
