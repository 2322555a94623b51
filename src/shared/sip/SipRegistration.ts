import type { IncomingResponse } from 'jssip/lib/SIPMessage';
import type { UA } from 'jssip/lib/UA';
import type { Clock, LineStatus } from '../device';
import { Timer } from '../lib';
import type { SipSocket } from './SipSocket';

export const REGISTRATION_EXPIRY_SEC = 120;

const MIN_EXPIRY_SEC = 10;
/** Timer F of RFC 3261. */
const RESPONSE_TIMEOUT_MS = 32_000;
const RECONNECT_DELAY_MS = 5000;
const FAILED_RETRY_DELAY_MS = 10_000;
/** PBXs ban an address after repeated wrong credentials, and a whole ward can share one address. */
const REFUSED_RETRY_DELAY_MS = 600_000;
const REFUSAL_STATUS_CODES = [401, 403, 404, 407];

/** The response also lists the user's other phones, each with its remaining time. */
function getGrantedExpirySec(response: IncomingResponse, contactUri: string): number {
  const [contactUser = contactUri] = contactUri.split('@');
  const contact = response.getHeaders('Contact').find(header => header.includes(contactUser));
  const expiry = /;\s*expires=(\d+)/i.exec(contact ?? '')?.[1] ?? response.getHeader('Expires');
  return Math.max(MIN_EXPIRY_SEC, Number(expiry) || REGISTRATION_EXPIRY_SEC);
}

/**
 * Keeps the user agent registered. JsSIP refreshes, times out and reconnects on JS timers, which
 * Android can pause in the background, so this does all three on the device's clock.
 */
export class SipRegistration {
  private readonly timer: Timer;
  private isStopped = false;

  constructor(
    clock: Clock,
    private readonly userAgent: UA,
    private readonly socket: SipSocket,
    private readonly onStatusChange: (status: LineStatus) => void,
  ) {
    this.timer = new Timer(clock);
    // JsSIP sends a REGISTER on each new connection.
    userAgent.on('connected', () => this.startResponseTimeout());
    userAgent.on('disconnected', () => this.handleDisconnection());
    userAgent.on('registered', ({ response }) => this.handleRegistration(response));
    userAgent.on('registrationFailed', ({ response }) => this.handleFailure(response?.status_code));
    // With a listener for this event, JsSIP leaves the refresh to the application.
    userAgent.on('registrationExpiring', () => undefined);
  }

  stop(): void {
    this.isStopped = true;
    this.timer.cancel();
  }

  private startTimer(delayMs: number, callback: () => void): void {
    if (!this.isStopped) this.timer.start(delayMs, callback);
  }

  private startResponseTimeout(): void {
    this.startTimer(RESPONSE_TIMEOUT_MS, () => this.socket.reset());
  }

  private handleDisconnection(): void {
    this.startTimer(RECONNECT_DELAY_MS, () => this.socket.connect());
    this.onStatusChange('unreachable');
  }

  private handleRegistration(response: IncomingResponse): void {
    const expirySec = getGrantedExpirySec(response, String(this.userAgent.contact.uri));
    const intervalMs = (Math.min(expirySec, REGISTRATION_EXPIRY_SEC) * 1000) / 2;
    this.startTimer(intervalMs, () => this.refreshRegistration(intervalMs));
    this.onStatusChange('registered');
  }

  /** JsSIP emits no event for a successful refresh, so any message counts as the response. */
  private refreshRegistration(intervalMs: number): void {
    const previousMessageCount = this.socket.receivedMessageCount;
    const timeoutMs = Math.min(RESPONSE_TIMEOUT_MS, intervalMs);
    this.startTimer(timeoutMs, () => {
      if (this.socket.receivedMessageCount === previousMessageCount) this.socket.reset();
      else this.startTimer(intervalMs - timeoutMs, () => this.refreshRegistration(intervalMs));
    });
    this.userAgent.register();
  }

  private handleFailure(statusCode: number | undefined): void {
    if (this.isStopped) return;
    if (statusCode === undefined) return this.socket.reset();
    const isRefused = REFUSAL_STATUS_CODES.includes(statusCode);
    this.startTimer(isRefused ? REFUSED_RETRY_DELAY_MS : FAILED_RETRY_DELAY_MS, () => {
      this.startResponseTimeout();
      this.userAgent.register();
    });
    this.onStatusChange(isRefused ? 'refused' : 'unreachable');
  }
}
