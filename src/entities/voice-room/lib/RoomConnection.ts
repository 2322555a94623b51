import { v4 as createUuid } from 'uuid';
import { ApiError, type ServerFrame } from '../../../shared/api';
import type { IceConfiguration } from '../../../shared/device';
import { combineUnsubscribes, repeatOnClock, type Unsubscribe } from '../../../shared/lib';
import type { AppServices } from '../../../shared/store';
import type { RoomTarget, VoiceRoom } from '../model/types';
import { Mesh, type MeshOptions } from './Mesh';

const PRESENCE_INTERVAL_MS = 3000;
/** Shorter than the 12 s after which the server gives a silent participant's floor away. */
const SERVER_TIMEOUT_MS = 8000;
const REQUEST_TIMEOUT_MS = 5000;
/** TURN credentials are valid for 24 h. */
const ICE_REFRESH_INTERVAL_MS = 3_600_000;

type RoomServices = Pick<AppServices, 'api' | 'device' | 'realtime'>;

export interface RoomConnectionOptions extends Pick<
  MeshOptions,
  'webRtc' | 'microphone' | 'onPeersChange' | 'onLocalLevel'
> {
  target: RoomTarget;
  onRoom?(room: VoiceRoom): void;
  onServerTimeout?(): void;
  onRefusal?(): void;
}

/** Membership of one room, with its mesh. It joins again for as long as the server allows it. */
export class RoomConnection {
  readonly participantId = createUuid();
  private readonly mesh: Mesh;
  private readonly unsubscribe: Unsubscribe;
  private room: VoiceRoom | undefined;
  private ice: { configuration: IceConfiguration; fetchedAtMs: number } | undefined;
  private pendingJoin: Promise<void> | undefined;
  private cancelServerTimeout: Unsubscribe | undefined;
  private isJoinRequired = true;
  private isBridgeUnreachable = false;
  private isTransmitting = false;
  private isClosed = false;

  constructor(
    private readonly services: RoomServices,
    private readonly options: RoomConnectionOptions,
  ) {
    const { device, realtime } = services;
    const { systemId, kind } = options.target;
    this.mesh = new Mesh({
      ...options,
      device,
      participantId: this.participantId,
      // DTX would replace a sleeping child's breathing with comfort noise.
      isDtxEnabled: kind !== 'babyPhone',
      sendSignal: frame => realtime.sendFrame(systemId, frame),
    });
    this.unsubscribe = combineUnsubscribes(
      realtime.subscribe((frameSystemId, frame) => {
        if (frameSystemId === systemId) this.handleFrame(frame);
      }),
      repeatOnClock(device.clock, PRESENCE_INTERVAL_MS, () => this.renewMembership()),
    );
    this.restartServerTimeout();
    this.renewMembership();
  }

  setTransmitting(isTransmitting: boolean): void {
    if (isTransmitting === this.isTransmitting) return;
    this.isTransmitting = isTransmitting;
    this.mesh.setTransmitting(isTransmitting);
    if (this.room) this.sendPresence();
  }

  /** Asks the server to move the conference from the PBX bridge to the mesh. */
  reportBridgeUnreachable(): void {
    this.isBridgeUnreachable = true;
    this.isJoinRequired = true;
    this.renewMembership();
  }

  /** Rejects with the code `floorBusy` while another participant holds the floor. */
  async requestFloor(): Promise<void> {
    const { systemId } = this.options.target;
    const path = '/voice/participants/{id}/floor';
    this.applyRoom(await this.services.api.request(systemId, 'put', path, this.getRequest()));
  }

  async releaseFloor(): Promise<void> {
    const { systemId } = this.options.target;
    const path = '/voice/participants/{id}/floor';
    await this.services.api.request(systemId, 'delete', path, this.getRequest());
  }

  hasFloor(): boolean {
    return this.room?.floorParticipantId === this.participantId;
  }

  close(): void {
    this.closeWithoutLeaving();
    void this.leaveRoom();
  }

  /** Keeps the room open for the connection that replaces this one. */
  closeWithoutLeaving(): void {
    this.isClosed = true;
    this.unsubscribe();
    this.cancelServerTimeout?.();
    this.mesh.close();
  }

  private getRequest() {
    return { path: { id: this.participantId }, timeoutMs: REQUEST_TIMEOUT_MS };
  }

  private renewMembership(): void {
    if (this.room) this.sendPresence();
    if (!this.isJoinRequired && !this.isIceConfigurationStale()) return;
    this.pendingJoin ??= this.joinRoom().finally(() => (this.pendingJoin = undefined));
  }

  private isIceConfigurationStale(): boolean {
    const nowMs = this.services.device.clock.getMonotonicMs();
    return !this.ice || nowMs - this.ice.fetchedAtMs >= ICE_REFRESH_INTERVAL_MS;
  }

  private async joinRoom(): Promise<void> {
    const { api, device } = this.services;
    const { systemId, kind, subjectId } = this.options.target;
    try {
      if (this.isIceConfigurationStale()) {
        const configuration = await api.request(systemId, 'get', '/voice/ice-configuration', {
          timeoutMs: REQUEST_TIMEOUT_MS,
        });
        this.ice = { configuration, fetchedAtMs: device.clock.getMonotonicMs() };
      }
      if (this.isClosed || !this.isJoinRequired) return;
      const { isBridgeUnreachable } = this;
      const room = await api.request(systemId, 'put', '/voice/participants/{id}', {
        ...this.getRequest(),
        body: { kind, subjectId, isBridgeUnreachable },
      });
      this.isJoinRequired = isBridgeUnreachable !== this.isBridgeUnreachable;
      this.applyRoom(room);
    } catch (error) {
      if (!(error instanceof ApiError)) device.crashReporter.reportError(error);
      else if (!error.isTransient && !this.isClosed) this.options.onRefusal?.();
    }
  }

  private async leaveRoom(): Promise<void> {
    const { api, device } = this.services;
    const { systemId } = this.options.target;
    try {
      await this.pendingJoin;
      await api.request(systemId, 'delete', '/voice/participants/{id}', this.getRequest());
    } catch (error) {
      // After a failed request, the server removes the participant when its presence times out.
      if (!(error instanceof ApiError)) device.crashReporter.reportError(error);
    }
  }

  private sendPresence(): void {
    this.services.realtime.sendFrame(this.options.target.systemId, {
      type: 'voice.presence',
      participantId: this.participantId,
      isMicrophoneOn: this.isTransmitting,
    });
  }

  private handleFrame(frame: ServerFrame): void {
    if (frame.type === 'voice.room') {
      this.applyRoom(frame.room);
    } else if (frame.type === 'voice.signal' && frame.recipientId === this.participantId) {
      this.mesh.handleSignal(frame);
    } else if (frame.type === 'voice.removed' && frame.participantId === this.participantId) {
      this.isJoinRequired = true;
    }
  }

  private applyRoom(room: VoiceRoom): void {
    const isMember = room.participants.some(({ id }) => id === this.participantId);
    const isOutdated = room.id === this.room?.id && room.version < this.room.version;
    if (this.isClosed || !this.ice || !isMember || isOutdated) return;
    this.room = room;
    this.restartServerTimeout();
    this.mesh.setRoom(room, this.ice.configuration);
    this.options.onRoom?.(room);
  }

  private restartServerTimeout(): void {
    this.cancelServerTimeout?.();
    this.cancelServerTimeout = this.services.device.clock.setTimer(SERVER_TIMEOUT_MS, () =>
      this.options.onServerTimeout?.(),
    );
  }
}
