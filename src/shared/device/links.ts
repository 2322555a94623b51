import type { Unsubscribe } from '../lib';

/** The `klaxa://` links that the system hands to the app. */
export interface IncomingLinks {
  /** The link that launched the app's window, if any. */
  getLaunchUrl(): Promise<string | undefined>;
  /** Reports the links that arrive while the window exists. */
  subscribe(listener: (url: string) => void): Unsubscribe;
}
