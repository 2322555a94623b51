import type { Unsubscribe } from '../lib';

export interface BatteryState {
  /** From 0 to 1, or `undefined` if the platform does not report it. */
  level?: number;
  isCharging: boolean;
}

export interface DeviceInfo {
  getModelName(): string;
  getAppVersion(): string;
  /** The device's language as a BCP 47 tag. */
  getLanguageTag(): string;
  getBatteryState(): Promise<BatteryState>;
}

export interface AppLifecycle {
  isInForeground(): boolean;
  subscribe(listener: (isInForeground: boolean) => void): Unsubscribe;
}

export type HapticPattern = 'selection' | 'impact' | 'success' | 'warning' | 'error';

export interface Haptics {
  play(pattern: HapticPattern): void;
}

export interface CrashReporter {
  reportError(error: unknown): void;
}
