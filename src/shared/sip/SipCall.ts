import type { RTCSession } from 'jssip/lib/RTCSession';
import type {
  CallEndReason,
  CallEvent,
  CallProgress,
  PeerConnection,
  TelephonyCall,
  WebRtc,
} from '../device';
import { createEmitter, type Unsubscribe } from '../lib';
import { monitorQuality } from './callQuality';
import { getEndReason } from './endReason';
import { getPeerConnection, terminateSession, type SipLine, type StartSession } from './session';

/** From `connect()` to the PBX's first progress report, and from the answer to audio. */
const SETUP_TIMEOUT_MS = 20_000;
const RING_TIMEOUT_MS = 90_000;
/** JsSIP waits for ICE gathering, which an unreachable TURN server prolongs to 40 s. */
const ICE_GATHERING_TIMEOUT_MS = 1500;
/** ICE recovers from a shorter interruption by itself. */
const ICE_RESTART_DELAY_MS = 2000;
const OFFER_RETRY_DELAY_MS = 250;

export class SipCall implements TelephonyCall {
  private readonly events = createEmitter<CallEvent>();
  private readonly cleanups: Unsubscribe[] = [];
  private session?: RTCSession;
  private connection?: PeerConnection;
  private progress?: CallProgress;
  private cancelDeadline?: Unsubscribe;
  private cancelOfferRetry?: Unsubscribe;
  private isAnswered = false;
  private isEnded = false;
  private isMuted = false;
  private isHeld = false;
  private needsIceRestart = false;
  private isIceRestarting = false;

  readonly subscribe = this.events.subscribe;

  constructor(
    private readonly line: SipLine,
    private readonly startSession: StartSession,
    incomingSession?: RTCSession,
  ) {
    if (incomingSession) this.observeSession(incomingSession);
    this.cleanups.push(line.subscribeToRegistration(() => this.handleRegistrationChange()));
  }

  connect(): void {
    if (this.isEnded) return;
    this.setDeadline(SETUP_TIMEOUT_MS, 'noConnection');
    this.openMedia().catch(error => {
      this.line.device.crashReporter.reportError(error);
      this.end('noConnection');
    });
  }

  hangUp(): void {
    this.end('hungUp');
  }

  setMuted(isMuted: boolean): void {
    this.isMuted = isMuted;
    if (!this.connection || this.isEnded) return;
    if (isMuted) this.session?.mute({ audio: true });
    else this.session?.unmute({ audio: true });
  }

  setHeld(isHeld: boolean): void {
    this.isHeld = isHeld;
    this.sendPendingOffer();
  }

  sendDtmf(digits: string): void {
    // JsSIP ends the call if it cannot send a request. Its default transport is SIP INFO, which is
    // the only choice, because react-native-webrtc has no RTCDTMFSender.
    if (this.isAnswered && !this.isEnded && this.line.isRegistered())
      this.session?.sendDTMF(digits);
  }

  private async openMedia(): Promise<void> {
    const webRtc = await this.line.device.loadWebRtc();
    const [pcConfig, microphone] = await Promise.all([
      this.line.getIceConfiguration(),
      webRtc.openMicrophone().catch(() => this.end('microphoneUnavailable')),
    ]);
    if (!microphone || this.isEnded) return microphone?.close();
    this.cleanups.push(microphone.close);

    const session = this.startSession({ mediaStream: microphone.stream, pcConfig });
    if (!this.session) this.observeSession(session);
    this.observeConnection(webRtc, getPeerConnection(session));
    // JsSIP mutes the senders, which it adds after startSession() has returned.
    session.on('connecting', () => this.setMuted(this.isMuted));
  }

  private observeSession(session: RTCSession): void {
    this.session = session;
    let cancelGatheringTimeout: Unsubscribe | undefined;
    session.on('icecandidate', ({ ready }) => {
      cancelGatheringTimeout ??= this.line.device.clock.setTimer(ICE_GATHERING_TIMEOUT_MS, ready);
    });
    session.on('sdp', () => {
      cancelGatheringTimeout?.();
      cancelGatheringTimeout = undefined;
    });
    this.cleanups.push(() => cancelGatheringTimeout?.());

    session.on('progress', ({ response }: { response?: { body?: string } | null }) => {
      if (!response || this.isAnswered) return;
      if (!this.progress) this.setDeadline(RING_TIMEOUT_MS, 'noAnswer');
      // Once the PBX sends audio, a later 180 without SDP does not stop it.
      if (this.progress !== 'earlyMedia')
        this.setProgress(response.body ? 'earlyMedia' : 'ringing');
    });
    session.on('accepted', () => {
      this.isAnswered = true;
      this.setDeadline(SETUP_TIMEOUT_MS, 'noConnection');
      this.setProgress('connecting');
      this.updateProgress();
    });
    const reportRemoteHold = () =>
      this.events.emit({ type: 'remoteHold', isHeld: session.isOnHold().remote });
    session.on('hold', reportRemoteHold);
    session.on('unhold', reportRemoteHold);
    session.on('ended', event => this.end(getEndReason(event)));
    session.on('failed', event => this.end(getEndReason(event)));
  }

  private observeConnection(webRtc: WebRtc, connection: PeerConnection): void {
    const { clock } = this.line.device;
    this.connection = connection;
    let cancelRestart: Unsubscribe | undefined;
    connection.addEventListener('connectionstatechange', () => {
      cancelRestart?.();
      if (connection.connectionState === 'disconnected' && this.isAnswered && !this.isEnded) {
        cancelRestart = clock.setTimer(ICE_RESTART_DELAY_MS, () => {
          if (!this.needsIceRestart && !this.isIceRestarting) this.line.reconnect();
        });
      }
      this.updateProgress();
    });
    this.cleanups.push(
      () => cancelRestart?.(),
      webRtc.playRemoteAudio(connection),
      monitorQuality(connection, clock, quality => {
        if (this.progress === 'connected') this.events.emit({ type: 'quality', quality });
      }),
    );
  }

  // After a reconnect the PBX still routes in-dialog requests to the old socket. The re-INVITE
  // replaces that route, and its ICE restart moves the audio to the new network.
  private handleRegistrationChange(): void {
    if (this.line.isRegistered()) return this.sendPendingOffer();
    if (!this.isAnswered) return this.end('noConnection');
    this.needsIceRestart = true;
    this.updateProgress();
  }

  /** A dialog allows one offer at a time, so the ICE restart and the hold state wait their turn. */
  private sendPendingOffer(): void {
    const { session } = this;
    this.cancelOfferRetry?.();
    if (!session || !this.isAnswered || this.isEnded || !this.line.isRegistered()) return;

    if (this.needsIceRestart) {
      this.isIceRestarting = session.renegotiate(
        { rtcOfferConstraints: { iceRestart: true } },
        () => {
          this.isIceRestarting = false;
          this.updateProgress();
        },
      );
      this.needsIceRestart = !this.isIceRestarting;
    } else if (session.isOnHold().local === this.isHeld) {
      return;
    } else if (this.isHeld) {
      session.hold();
    } else {
      session.unhold();
    }
    this.cancelOfferRetry = this.line.device.clock.setTimer(OFFER_RETRY_DELAY_MS, () =>
      this.sendPendingOffer(),
    );
  }

  // A confirmed dialog does not imply audio, so `connected` depends on the peer connection.
  private updateProgress(): void {
    if (!this.isAnswered || this.isEnded) return;
    const isRecovering = this.needsIceRestart || this.isIceRestarting;
    if (this.connection?.connectionState === 'connected' && !isRecovering) {
      this.cancelDeadline?.();
      this.setProgress('connected');
    } else if (this.progress === 'connected') {
      // No deadline: audio can continue without the socket, and JsSIP ends the call if ICE fails.
      this.setProgress('reconnecting');
    }
  }

  private setProgress(progress: CallProgress): void {
    if (progress === this.progress || this.isEnded) return;
    this.progress = progress;
    this.events.emit({ type: 'progress', progress });
  }

  private setDeadline(timeoutMs: number, reason: CallEndReason): void {
    this.cancelDeadline?.();
    if (this.isEnded) return;
    this.cancelDeadline = this.line.device.clock.setTimer(timeoutMs, () => {
      const isPbxSilent = !this.progress;
      this.end(reason);
      if (isPbxSilent) this.line.reconnect();
    });
  }

  private end(reason: CallEndReason): void {
    if (this.isEnded) return;
    this.isEnded = true;
    this.cancelDeadline?.();
    this.cancelOfferRetry?.();
    if (this.session) terminateSession(this.session, this.line);
    this.cleanups.forEach(cleanup => cleanup());
    this.events.emit({ type: 'ended', reason });
  }
}
