/** Formats a countdown or call timer as `m:ss`, or `mm:ss` with `minuteDigitCount` 2. */
export function formatTimer(durationMs: number, minuteDigitCount = 1): string {
  const totalSeconds = Math.max(0, Math.ceil(durationMs / 1000));
  const minutes = String(Math.floor(totalSeconds / 60)).padStart(minuteDigitCount, '0');
  return `${minutes}:${String(totalSeconds % 60).padStart(2, '0')}`;
}
