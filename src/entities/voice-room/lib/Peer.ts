import type {
  DeviceServices,
  IceConfiguration,
  Microphone,
  PeerConnection,
  RtpSender,
  WebRtc,
} from '../../../shared/device';
import { createSerialQueue, type Unsubscribe } from '../../../shared/lib';
import type { SignalFrame } from '../model/types';

const CONNECT_TIMEOUT_MS = 12_000;
const DISCONNECT_TIMEOUT_MS = 4000;
const CANDIDATE_BATCH_DELAY_MS = 50;
const MAX_CANDIDATE_COUNT = 20;

export type Negotiation = Pick<SignalFrame, 'generation' | 'sdp' | 'candidates'>;

export interface PeerOptions {
  device: Pick<DeviceServices, 'clock' | 'crashReporter'>;
  webRtc: WebRtc;
  iceConfiguration: IceConfiguration;
  /** Absent for a participant who only listens. */
  microphone?: Microphone;
  isDtxEnabled: boolean;
  isOfferer: boolean;
  generation: number;
  isTransmitting(): boolean;
  sendNegotiation(negotiation: Negotiation): void;
  onStateChange(): void;
}

/** Asks the receiver of `sdp` to send no Opus packets during silence. */
function requestDtx(sdp: string): string {
  return sdp.replace('useinbandfec=1', 'useinbandfec=1;usedtx=1');
}

/** One attempt to connect to one participant. A failed peer is replaced, not restarted. */
export class Peer {
  private readonly connection: PeerConnection;
  private readonly sender: RtpSender | undefined;
  private readonly stopPlayback: Unsubscribe;
  private readonly localCandidates: string[] = [];
  private remoteCandidateCount = 0;
  private localSdp: string | undefined;
  private hasRemoteDescription = false;
  private isClosed = false;
  private deadlineMs: number;
  private readonly enqueueTask = createSerialQueue(error => this.reportError(error));
  private cancelBatchTimer: Unsubscribe | undefined;

  constructor(readonly options: PeerOptions) {
    const { device, webRtc, microphone } = options;
    this.connection = webRtc.createPeerConnection(options.iceConfiguration);
    const track = microphone?.stream.getAudioTracks()[0];
    this.sender = track && this.connection.addTrack(track, microphone.stream);
    this.stopPlayback = webRtc.playRemoteAudio(this.connection);
    this.deadlineMs = device.clock.getMonotonicMs() + CONNECT_TIMEOUT_MS;

    this.connection.addEventListener('connectionstatechange', () => {
      if (this.connection.connectionState === 'disconnected') {
        this.deadlineMs = device.clock.getMonotonicMs() + DISCONNECT_TIMEOUT_MS;
      }
      if (!this.isClosed) options.onStateChange();
    });
    this.connection.addEventListener('icecandidate', ({ candidate }) => {
      if (!candidate?.candidate || this.localCandidates.length >= MAX_CANDIDATE_COUNT) return;
      this.localCandidates.push(candidate.candidate);
      this.cancelBatchTimer ??= device.clock.setTimer(CANDIDATE_BATCH_DELAY_MS, () => {
        this.cancelBatchTimer = undefined;
        this.sendNegotiation();
      });
    });
    if (options.isOfferer) this.enqueueOperation(() => this.createLocalDescription());
  }

  isConnected(): boolean {
    return this.connection.connectionState === 'connected';
  }

  hasFailed(): boolean {
    if (this.isConnected()) return false;
    const isOverdue = this.options.device.clock.getMonotonicMs() >= this.deadlineMs;
    return isOverdue || this.connection.connectionState === 'failed';
  }

  sendNegotiation(): void {
    if (this.localSdp === undefined || this.isClosed) return;
    this.options.sendNegotiation({
      generation: this.options.generation,
      sdp: this.localSdp,
      candidates: [...this.localCandidates],
    });
  }

  applyNegotiation({ sdp, candidates }: Negotiation): void {
    this.enqueueOperation(async () => {
      if (!this.hasRemoteDescription) {
        const { isOfferer } = this.options;
        await this.connection.setRemoteDescription({ type: isOfferer ? 'answer' : 'offer', sdp });
        this.hasRemoteDescription = true;
        if (!isOfferer) await this.createLocalDescription();
      }
      for (const candidate of candidates.slice(this.remoteCandidateCount)) {
        this.remoteCandidateCount += 1;
        await this.connection.addIceCandidate({ candidate, sdpMLineIndex: 0 });
      }
    });
  }

  updateTransmission(): void {
    this.enqueueOperation(() => this.setEncodingActive());
  }

  /** The peak amplitudes, from 0 to 1, of the remote audio and of the local microphone. */
  async getAudioLevels(): Promise<{ remote?: number; local?: number }> {
    const levels: { remote?: number; local?: number } = {};
    try {
      (await this.connection.getStats()).forEach(({ type, audioLevel }) => {
        if (type === 'inbound-rtp') levels.remote = audioLevel;
        if (type === 'media-source') levels.local = audioLevel;
      });
    } catch (error) {
      this.reportError(error);
    }
    return levels;
  }

  close(): void {
    this.isClosed = true;
    this.cancelBatchTimer?.();
    this.stopPlayback();
    this.connection.close();
  }

  private async createLocalDescription(): Promise<void> {
    const { isOfferer, isDtxEnabled } = this.options;
    const { sdp = '' } = await (isOfferer
      ? this.connection.createOffer({ offerToReceiveAudio: true })
      : this.connection.createAnswer());
    await this.connection.setLocalDescription({ type: isOfferer ? 'offer' : 'answer', sdp });
    await this.setEncodingActive();
    this.localSdp = isDtxEnabled ? requestDtx(sdp) : sdp;
    this.sendNegotiation();
  }

  // An inactive encoding sends nothing, whereas a disabled track still sends silence to each peer.
  private async setEncodingActive(): Promise<void> {
    const parameters = this.sender?.getParameters();
    const encoding = parameters?.encodings[0];
    if (!encoding) return;
    encoding.active = this.options.isTransmitting();
    await this.sender?.setParameters(parameters);
  }

  private enqueueOperation(operation: () => Promise<void>): void {
    void this.enqueueTask(() => (this.isClosed ? undefined : operation()));
  }

  // Operations that are in flight when the connection closes reject.
  private reportError(error: unknown): void {
    if (!this.isClosed) this.options.device.crashReporter.reportError(error);
  }
}
