import type { ComponentType } from 'react';
import type { TextInputProps } from 'react-native';
import type { Biometrics } from './biometrics';
import type { Clock } from './clock';
import type { NetworkMonitor, OpenSocket } from './network';
import type { Permissions } from './permissions';
import type { AppLifecycle, CrashReporter, DeviceInfo, Haptics } from './phone';
import type { SecureStore, SqlDatabase } from './storage';

/** Everything that the app needs from the device. The entry point builds it and passes it in. */
export interface DeviceServices {
  appLifecycle: AppLifecycle;
  biometrics: Biometrics;
  clock: Clock;
  crashReporter: CrashReporter;
  database: SqlDatabase;
  deviceInfo: DeviceInfo;
  haptics: Haptics;
  network: NetworkMonitor;
  openSocket: OpenSocket;
  permissions: Permissions;
  secureStore: SecureStore;
  SheetTextInput: ComponentType<TextInputProps>;
}
