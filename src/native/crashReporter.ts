import Bugsnag, { type Event } from '@bugsnag/react-native';
import { Settings } from 'react-native';
import type { CrashReporter } from '../shared/device';
import alarmModule from './specs/NativeAlarmModule';

/** The sections in which Bugsnag serialises a thrown value that is not an `Error`. */
const THROWN_VALUE_SECTIONS = [
  'notify()',
  'ErrorUtils globalHandler',
  'promise rejection tracking',
  'error cause',
];

/** Any message can quote a token, a PIN or an alarm, so a report keeps only class and stack. */
function redactEvent(event: Event): void {
  for (const error of event.errors) error.errorMessage = '';
  for (const section of THROWN_VALUE_SECTIONS) event.clearMetadata(section);
  event.breadcrumbs = [];
}

export function createCrashReporter(): CrashReporter {
  // The native client starts only in a build with an API key, and the JS client throws without it.
  const isConfigured =
    alarmModule?.isCrashReportingConfigured() ?? Settings.get('KlaxaCrashReporting');
  if (!isConfigured) return { reportError: error => console.warn(error) };

  Bugsnag.start({ onError: redactEvent, onBreadcrumb: () => false });
  return {
    reportError: error =>
      Bugsnag.notify(error instanceof Error ? error : new Error('Non-error value')),
  };
}
