import type { i18n } from 'i18next';
import type { ApiSchemas } from '../../../shared/api';

export function formatValue(language: string, value: number, unit?: string): string {
  const precision =
    Math.abs(value) < 1000 ? { maximumSignificantDigits: 4 } : { maximumFractionDigits: 0 };
  const number = value.toLocaleString(language, precision);
  return unit ? `${number} ${unit}` : number;
}

export function describeLimits(
  { t, language }: i18n,
  { lowLimit, highLimit, unit }: ApiSchemas['PlantDetails'],
): string | undefined {
  const high = highLimit === undefined ? undefined : formatValue(language, highLimit, unit);
  if (lowLimit === undefined) return high && t('building.value.highLimit', { limit: high });
  return high
    ? t('building.value.limits', { low: formatValue(language, lowLimit), high })
    : t('building.value.lowLimit', { limit: formatValue(language, lowLimit, unit) });
}
