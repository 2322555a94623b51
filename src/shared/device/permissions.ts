export type PermissionName =
  | 'notifications'
  | 'microphone'
  | 'contacts'
  | 'camera'
  | 'location'
  | 'backgroundLocation'
  | 'localNetwork';

/** `requestable` can be asked for in the app; `blocked` needs the system settings. */
export type PermissionStatus = 'granted' | 'limited' | 'requestable' | 'blocked';

export interface Permissions {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  requestAccess(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}
