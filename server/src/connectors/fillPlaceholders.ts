import type { PointSettings } from './pointSchema.js';

const PLACEHOLDER_PATTERN = /\{([\w.]+)\}/g;

type GetPlaceholderValue = (name: string) => string | undefined;

/** Replaces each `{name}` in `template`. A placeholder without a value becomes empty. */
export function fillPlaceholders(template: string, getValue: GetPlaceholderValue): string {
  return template
    .replace(PLACEHOLDER_PATTERN, (_match, name: string) => getValue(name) ?? '')
    .trim();
}

/** Fills the placeholders in those settings that can come from the source's message. */
export function fillPointSettings(
  settings: PointSettings,
  getValue: GetPlaceholderValue,
): PointSettings {
  const fillTemplate = (template?: string) =>
    (template && fillPlaceholders(template, getValue)) || undefined;
  const { lift } = settings;
  return {
    ...settings,
    message: fillTemplate(settings.message),
    location: fillTemplate(settings.location),
    bedTerminal: fillTemplate(settings.bedTerminal),
    equipment: fillTemplate(settings.equipment),
    zone: fillTemplate(settings.zone),
    lift: lift && {
      car: fillPlaceholders(lift.car, getValue),
      floor: fillTemplate(lift.floor),
      extension: fillTemplate(lift.extension),
    },
  };
}
