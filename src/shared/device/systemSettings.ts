/** A setting of the operating system on which the delivery of alarms depends. */
export type SystemSettingName =
  | 'alarmChannel'
  | 'fullScreen'
  | 'exactAlarms'
  | 'batteryExemption'
  | 'alarmVolume'
  | 'doNotDisturb'
  | 'criticalAlerts';

/** `true` if the setting lets alarms through. Settings that this device lacks are absent. */
export type SystemSettingStates = Partial<Record<SystemSettingName, boolean>>;

export interface SystemSettings {
  /** `false` where nothing restarts the app after a reboot or after the user closes it. */
  canRestartApp: boolean;
  getStates(): Promise<SystemSettingStates>;
  /** Changes the setting, or opens the system screen on which the user can. */
  requestChange(name: SystemSettingName): Promise<void>;
}

/** The Android activity that shows an alarm above the keyguard. */
export interface LockScreen {
  /** `appLifecycle` reports the foreground for this activity too, while the keyguard is locked. */
  isKeyguardLocked(): boolean;
  /** Asks the user to unlock, and then opens the app. Resolves to `false` if they cancel. */
  unlockAndOpenApp(): Promise<boolean>;
  close(): void;
}
