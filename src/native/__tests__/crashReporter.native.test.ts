import { alarmModule, iosSettings } from '../../../test/native/mockNativeLibraries';
import Bugsnag from '@bugsnag/react-native';
import { createCrashReporter } from '../crashReporter';

const SECRET = 'PIN 2468, Mrs Meier has fallen';

function setConfigured(isConfigured: boolean) {
  alarmModule.isCrashReportingConfigured.mockReturnValue(isConfigured);
  iosSettings.KlaxaCrashReporting = isConfigured;
}

beforeEach(() => jest.mocked(Bugsnag.start).mockClear());

it('does not start Bugsnag in a build without an API key', () => {
  setConfigured(false);

  createCrashReporter();

  expect(Bugsnag.start).not.toHaveBeenCalled();
});

it.each([
  ['an error', new Error(SECRET)],
  ['the cause of an error', new Error('Request failed', { cause: { pin: SECRET } })],
  ['a rejected object', { pin: SECRET }],
])('removes the text of %s from the report', (_description, thrownValue) => {
  setConfigured(true);
  createCrashReporter();
  const [{ onError }] = jest.mocked(Bugsnag.start).mock.lastCall;
  const handledState = {
    unhandled: true,
    severity: 'error',
    severityReason: { type: 'unhandledPromiseRejection' },
  };
  const event = require('@bugsnag/core/event').create(
    thrownValue,
    false,
    handledState,
    'promise rejection tracking',
  );
  expect(JSON.stringify(event)).toContain(SECRET);

  onError(event);

  expect(JSON.stringify(event)).not.toContain(SECRET);
});
