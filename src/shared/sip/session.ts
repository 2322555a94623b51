import type { RTCSession } from 'jssip/lib/RTCSession';
import type { DeviceServices, IceConfiguration, PeerConnection } from '../device';
import type { Unsubscribe } from '../lib';

const BUSY_HERE = 486;

/** JsSIP declares both with the DOM's types, and passes them on to the platform's WebRTC. */
export interface MediaOptions {
  mediaStream?: object;
  pcConfig?: object;
}

/** What a call needs from the client that owns it. */
export interface SipLine {
  device: Pick<DeviceServices, 'clock' | 'crashReporter' | 'loadWebRtc'>;
  getIceConfiguration(): Promise<IceConfiguration>;
  isRegistered(): boolean;
  /** Replaces a socket that may be half-open. */
  reconnect(): void;
  subscribeToRegistration(listener: () => void): Unsubscribe;
}

/** Sends the INVITE or the 200 response, and returns the session. */
export type StartSession = (options: MediaOptions) => RTCSession;

function isPeerConnection(value: unknown): value is PeerConnection {
  return typeof value === 'object' && value !== null && 'connectionState' in value;
}

export function getPeerConnection(session: RTCSession): PeerConnection {
  const connection: unknown = session.connection;
  if (isPeerConnection(connection)) return connection;
  throw new Error(`session ${session.id} has no peer connection before it is started`);
}

/** Without a socket the BYE would be lost and the peer left in a silent call, so it waits for one. */
export function terminateSession(session: RTCSession, line: SipLine): void {
  if (session.isEnded()) return;
  if (session.isEstablished() && !line.isRegistered()) {
    getPeerConnection(session).close();
    const unsubscribe = line.subscribeToRegistration(() => {
      unsubscribe();
      terminateSession(session, line);
    });
    return;
  }
  const isRinging = session.direction === 'incoming' && session.isInProgress();
  session.terminate(isRinging ? { status_code: BUSY_HERE } : undefined);
}
