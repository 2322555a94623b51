import type { Unsubscribe } from '../lib';

export type NetworkType = 'wifi' | 'cellular' | 'other' | 'none';

export interface NetworkState {
  type: NetworkType;
  ipAddress?: string;
  isMetered: boolean;
  /** The platform has detected that the Wi-Fi needs a sign-in page. */
  isCaptivePortal?: boolean;
  /** On Android: a Wi-Fi that the system avoids (`unused`), or to which the app is `bound`. */
  wifiRoute?: 'unused' | 'bound';
}

export interface NetworkMonitor {
  getState(): NetworkState;
  subscribe(listener: (state: NetworkState) => void): Unsubscribe;
  /** Routes new connections over the Wi-Fi that `wifiRoute` reports, or over the default route. */
  setWifiBinding(isBound: boolean): void;
}

export interface SocketHandlers {
  onOpen(): void;
  onMessage(text: string): void;
  onClose(code: number, reason: string): void;
}

export interface Socket {
  send(text: string): void;
  close(): void;
}

export type OpenSocket = (url: string, handlers: SocketHandlers, subprotocol?: string) => Socket;
