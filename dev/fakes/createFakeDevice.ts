import type { DeviceServices } from '../../src/shared/device';
import { createFakeClock } from './clock';
import { createFakeAlertServices } from './fakeAlertServices';
import { createFakeDialogServices } from './fakeDialogs';
import { createFakeIncomingLinks } from './fakeIncomingLinks';
import { createFakeLocation, FakeMapFrame } from './fakeLocation';
import { createFakeTelephonyServices } from './fakeTelephony';
import { createFakeVoiceServices } from './fakeVoiceServices';
import { createFakeFileServices } from './files';
import {
  createFakeAppLifecycle,
  createFakeBiometrics,
  createFakeCrashReporter,
  createFakeDeviceInfo,
  createFakeHaptics,
  createFakeNetwork,
  createFakePermissions,
} from './phone';
import { createFakeSecureStore } from './storage';

/**
 * The stand-ins that run both in Node and in the browser, with their controls. The caller adds the
 * services that depend on its environment.
 */
export function createFakeDevice(clock = createFakeClock({ isRunning: true })) {
  const appLifecycle = createFakeAppLifecycle();
  return {
    ...createFakeAlertServices(clock, appLifecycle),
    ...createFakeTelephonyServices(clock),
    ...createFakeVoiceServices(),
    ...createFakeDialogServices(),
    ...createFakeFileServices(),
    appLifecycle,
    biometrics: createFakeBiometrics(),
    clock,
    crashReporter: createFakeCrashReporter(),
    deviceInfo: createFakeDeviceInfo(),
    haptics: createFakeHaptics(),
    incomingLinks: createFakeIncomingLinks(),
    location: createFakeLocation(),
    network: createFakeNetwork(),
    permissions: createFakePermissions(),
    secureStore: createFakeSecureStore(),
    MapFrame: FakeMapFrame,
  } satisfies Partial<DeviceServices>;
}
