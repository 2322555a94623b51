import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type DeviceStatus = {
  canUseFullScreenIntent: boolean;
  canScheduleExactAlarms: boolean;
  hasLocalNetworkAccess: boolean;
  isBatteryExempt: boolean;
  isBackgroundRestricted: boolean;
  isAlarmMutedByDoNotDisturb: boolean;
  /** From 0 to 1. */
  alarmVolume: number;
};

/** Implemented on Android only, in `com.klaxa.alarm.AlarmModule`. */
export interface Spec extends TurboModule {
  startService(title: string, text: string, usesMicrophone: boolean, usesLocation: boolean): void;
  stopService(): void;
  /** `source` is the name of a raw resource, or a URI. */
  playSound(source: string, volume: number): Promise<void>;
  speakText(text: string, languageTag: string, volume: number): Promise<void>;
  vibrate(patternMs: ReadonlyArray<number>): void;
  stopPlayback(): void;
  playTone(name: string): void;
  getDeviceStatus(): DeviceStatus;
  getElapsedRealtimeMs(): number;
  isCrashReportingConfigured(): boolean;
  requestSettingChange(name: string): Promise<void>;
  requestLocalNetworkAccess(): Promise<boolean>;
  isKeyguardLocked(): boolean;
  unlockAndOpenApp(): Promise<boolean>;
  closeLockScreen(): void;
  /** Emitted each second, also while JS timers are paused. */
  readonly onTick: CodegenTypes.EventEmitter<void>;
  /** Emitted after the current activity was destroyed. The JS runtime keeps running. */
  readonly onActivityDestroy: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.get<Spec>('AlarmModule');
