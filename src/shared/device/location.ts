import type { ComponentType, Ref } from 'react';
import type { Unsubscribe } from '../lib';

export interface DevicePosition {
  lat: number;
  lng: number;
  accuracyM: number;
  /** An estimate: neither platform's position names its provider. */
  source: 'gps' | 'wifi';
}

export interface PositionRequest {
  provider: 'gps' | 'network';
  timeoutMs: number;
}

export interface LocationProvider {
  /** Resolves to `undefined` after the timeout, or if location is off or not permitted. */
  readPosition(request: PositionRequest): Promise<DevicePosition | undefined>;
  /** The BSSID of the connected Wi-Fi access point, as the platform formats it. */
  readBssid(): Promise<string | undefined>;
  /** Keeps positions available in the background, until the returned function is called. */
  holdBackgroundAccess(): Unsubscribe;
}

export interface MapFrameHandle {
  postMessage(text: string): void;
}

/** A view that shows the bundled page `assets/map/index.html`. */
export type MapFrame = ComponentType<{
  ref: Ref<MapFrameHandle>;
  /** Called after each load of the page, which then has no state. */
  onLoad(): void;
  onError(): void;
}>;
