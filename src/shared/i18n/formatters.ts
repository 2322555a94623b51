import { format } from 'date-fns/format';
import type { i18n, TFunction } from 'i18next';
import type { ApiSchemas } from '../api';

const SECONDS_PER_MINUTE = 60;
const SECONDS_PER_HOUR = 3600;
const SECONDS_PER_DAY = 86_400;
const LONG_DATE = { day: 'numeric', month: 'long', year: 'numeric' } as const;

/** Formats a duration in its largest whole unit: `12 s`, `6 min`, `1 h`, `3 d`. */
export function formatDuration(t: TFunction, durationMs: number): string {
  const seconds = Math.max(0, Math.floor(durationMs / 1000));
  if (seconds < SECONDS_PER_MINUTE) return t('common.duration.seconds', { value: seconds });
  if (seconds < SECONDS_PER_HOUR) {
    return t('common.duration.minutes', { value: Math.floor(seconds / SECONDS_PER_MINUTE) });
  }
  if (seconds < SECONDS_PER_DAY) {
    return t('common.duration.hours', { value: Math.floor(seconds / SECONDS_PER_HOUR) });
  }
  return t('common.duration.days', { value: Math.floor(seconds / SECONDS_PER_DAY) });
}

export function formatTime(time: string | number): string {
  return format(time, 'HH:mm');
}

export function formatLogTime(time: string | number): string {
  return format(time, 'HH:mm:ss');
}

export function formatDate(language: string, time: string | number): string {
  return new Date(time).toLocaleDateString(language, { ...LONG_DATE, weekday: 'short' });
}

export function formatDateWithoutWeekday(language: string, time: string | number): string {
  return new Date(time).toLocaleDateString(language, LONG_DATE);
}

/** A short date and the time: `10 Jan 14:31`. */
export function formatDateTime(language: string, time: string | number): string {
  const date = new Date(time).toLocaleDateString(language, { day: 'numeric', month: 'short' });
  return `${date} ${formatTime(time)}`;
}

/** The server sends `date` as `2027-01-31`, and `limit` with a decimal point and a unit. */
function formatServerParameters(
  language: string,
  { date, limit, ...otherParameters }: ApiSchemas['ServerText']['parameters'] = {},
) {
  const formatNumber = (digits: string) =>
    Number(digits).toLocaleString(language, { useGrouping: false, maximumFractionDigits: 10 });
  return {
    ...otherParameters,
    date: date && new Date(date).toLocaleDateString(language, { ...LONG_DATE, timeZone: 'UTC' }),
    limit: limit?.toString().replace(/\d+\.\d+/, formatNumber),
  };
}

/** Translates text that the server composed. A key from a newer server gives `fallbackText`. */
export function translateServerText(
  translator: i18n,
  serverText: ApiSchemas['ServerText'] | undefined,
  fallbackText: string,
): string {
  if (!serverText) return fallbackText;
  const key: string = `server.${serverText.key}`;
  const replace = formatServerParameters(translator.language, serverText.parameters);
  const options = { replace, count: Number(serverText.parameters?.count) };
  return translator.exists(key, options)
    ? translator.t(key, { ...options, defaultValue: fallbackText })
    : fallbackText;
}
