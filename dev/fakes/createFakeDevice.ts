import type { DeviceServices } from '../../src/shared/device';
import { createFakeClock } from './clock';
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
export function createFakeDevice() {
  return {
    appLifecycle: createFakeAppLifecycle(),
    biometrics: createFakeBiometrics(),
    clock: createFakeClock({ isRunning: true }),
    crashReporter: createFakeCrashReporter(),
    deviceInfo: createFakeDeviceInfo(),
    haptics: createFakeHaptics(),
    network: createFakeNetwork(),
    permissions: createFakePermissions(),
    secureStore: createFakeSecureStore(),
  } satisfies Partial<DeviceServices>;
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;
