import type { IceConfiguration } from '../../../shared/device';
import { combineUnsubscribes, repeatOnClock, type Unsubscribe } from '../../../shared/lib';
import type { PeerStatus, SignalFrame, VoiceRoom } from '../model/types';
import { Peer, type PeerOptions } from './Peer';

const SUPERVISION_INTERVAL_MS = 2000;
const LEVEL_INTERVAL_MS = 250;
const SPEECH_AMPLITUDE = 0.01;
/** Bridges the pauses between words. */
const SPEECH_HOLD_MS = 600;

export type MeshOptions = Pick<PeerOptions, 'device' | 'webRtc' | 'microphone' | 'isDtxEnabled'> & {
  participantId: string;
  sendSignal(frame: SignalFrame): void;
  onPeersChange?(peers: Record<string, PeerStatus>): void;
  /** The microphone's peak amplitude, from 0 to 1. It is known only while a peer is connected. */
  onLocalLevel?(amplitude: number): void;
};

interface RemoteParticipant {
  id: string;
  iceConfiguration: IceConfiguration;
  peer?: Peer;
  hasConnected: boolean;
  speakingUntilMs: number;
}

function getRemoteIds(room: VoiceRoom, participantId: string): string[] {
  if (room.bridgeExtension) return [];
  const { hubParticipantId = participantId } = room;
  return room.participants
    .map(({ id }) => id)
    .filter(id => id !== participantId && [id, participantId].includes(hubParticipantId));
}

/** Keeps an audio connection to each other participant. Of each pair, the lower id offers. */
export class Mesh {
  private readonly remotes = new Map<string, RemoteParticipant>();
  private readonly stopTimers: Unsubscribe;
  private isTransmitting = false;
  private lastGeneration = 0;
  private reportedPeersJson = '{}';

  constructor(private readonly options: MeshOptions) {
    const { clock } = options.device;
    this.setTransmitting(false);
    this.stopTimers = combineUnsubscribes(
      repeatOnClock(clock, SUPERVISION_INTERVAL_MS, () => this.supervisePeers()),
      repeatOnClock(clock, LEVEL_INTERVAL_MS, () => void this.measureLevels()),
    );
  }

  setRoom(room: VoiceRoom, iceConfiguration: IceConfiguration): void {
    const remoteIds = getRemoteIds(room, this.options.participantId);
    for (const remote of this.remotes.values()) {
      remote.iceConfiguration = iceConfiguration;
      if (remoteIds.includes(remote.id)) continue;
      remote.peer?.close();
      this.remotes.delete(remote.id);
    }
    for (const id of remoteIds.filter(remoteId => !this.remotes.has(remoteId))) {
      const remote = { id, iceConfiguration, hasConnected: false, speakingUntilMs: 0 };
      this.remotes.set(id, remote);
      if (this.isOfferer(remote)) this.replacePeer(remote, ++this.lastGeneration);
    }
    this.reportPeers();
  }

  handleSignal(frame: SignalFrame): void {
    const remote = this.remotes.get(frame.senderId);
    if (!remote) return;
    const isNewOffer = frame.generation > (remote.peer?.options.generation ?? 0);
    if (isNewOffer && !this.isOfferer(remote)) this.replacePeer(remote, frame.generation);
    if (frame.generation === remote.peer?.options.generation) remote.peer.applyNegotiation(frame);
  }

  setTransmitting(isTransmitting: boolean): void {
    this.isTransmitting = isTransmitting;
    // The track changes at once and covers a new peer, whose encoding starts active.
    for (const track of this.options.microphone?.stream.getAudioTracks() ?? []) {
      track.enabled = isTransmitting;
    }
    this.remotes.forEach(({ peer }) => peer?.updateTransmission());
  }

  close(): void {
    this.stopTimers();
    this.remotes.forEach(({ peer }) => peer?.close());
    this.remotes.clear();
    this.reportPeers();
  }

  private isOfferer(remote: RemoteParticipant): boolean {
    return this.options.participantId < remote.id;
  }

  private replacePeer(remote: RemoteParticipant, generation: number): void {
    const { participantId, sendSignal } = this.options;
    remote.peer?.close();
    remote.peer = new Peer({
      ...this.options,
      iceConfiguration: remote.iceConfiguration,
      isOfferer: this.isOfferer(remote),
      generation,
      isTransmitting: () => this.isTransmitting,
      sendNegotiation: negotiation =>
        sendSignal({
          type: 'voice.signal',
          senderId: participantId,
          recipientId: remote.id,
          ...negotiation,
        }),
      onStateChange: () => {
        remote.hasConnected ||= remote.peer?.isConnected() ?? false;
        this.reportPeers();
      },
    });
  }

  // Signals are not acknowledged, so each side repeats its state until it is connected.
  private supervisePeers(): void {
    for (const remote of this.remotes.values()) {
      if (!remote.peer || remote.peer.isConnected()) continue;
      if (!remote.peer.hasFailed()) remote.peer.sendNegotiation();
      else if (this.isOfferer(remote)) this.replacePeer(remote, ++this.lastGeneration);
    }
  }

  private async measureLevels(): Promise<void> {
    const { device, onLocalLevel } = this.options;
    const localLevels = await Promise.all(
      [...this.remotes.values()].map(async remote => {
        if (!remote.peer?.isConnected()) return undefined;
        const levels = await remote.peer.getAudioLevels();
        if ((levels.remote ?? 0) >= SPEECH_AMPLITUDE) {
          remote.speakingUntilMs = device.clock.getMonotonicMs() + SPEECH_HOLD_MS;
        }
        return levels.local;
      }),
    );
    const localLevel = localLevels.find(level => level !== undefined);
    if (localLevel !== undefined) onLocalLevel?.(localLevel);
    this.reportPeers();
  }

  private reportPeers(): void {
    const nowMs = this.options.device.clock.getMonotonicMs();
    const peers: Record<string, PeerStatus> = {};
    for (const { id, peer, hasConnected, speakingUntilMs } of this.remotes.values()) {
      const pendingState = hasConnected ? 'reconnecting' : 'connecting';
      peers[id] = {
        state: peer?.isConnected() ? 'connected' : pendingState,
        isSpeaking: nowMs < speakingUntilMs,
      };
    }
    const peersJson = JSON.stringify(peers);
    if (peersJson === this.reportedPeersJson) return;
    this.reportedPeersJson = peersJson;
    this.options.onPeersChange?.(peers);
  }
}
