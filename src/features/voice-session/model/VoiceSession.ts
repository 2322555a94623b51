import {
  FloorControl,
  INITIAL_VOICE_STATUS,
  RoomConnection,
  type RoomTarget,
  type VoiceControls,
  type VoiceFailure,
  type VoiceRoom,
  type VoiceStatus,
} from '../../../entities/voice-room';
import type { AudioLease } from '../../../shared/audio';
import type { Microphone } from '../../../shared/device';
import type { AppServices } from '../../../shared/store';

/** One room that the user has joined. While a call has the audio session, it is out of the room. */
export class VoiceSession {
  private lease: AudioLease | undefined;
  private microphone: Microphone | undefined;
  private connection: RoomConnection | undefined;
  private floorControl: FloorControl | undefined;
  private hasFloor = false;
  private isBridged = false;
  /** Identifies the current `connect` call, so that a superseded one opens nothing. */
  private attemptCount = 0;

  constructor(
    private readonly services: AppServices,
    private readonly target: RoomTarget,
    private controls: VoiceControls,
    private readonly reportStatus: (changes: Partial<VoiceStatus>) => void,
  ) {}

  async start(): Promise<void> {
    // Listen-in is played like a channel: through the speaker, and under alarms.
    const use = this.target.kind === 'conference' ? 'conference' : 'pushToTalk';
    const lease = this.services.audio.acquire(use, {
      isSpeakerOn: this.controls.isSpeakerOn,
      onSuspend: () => this.suspend(),
      onResume: () => this.connect(),
    });
    this.lease = lease;
    const isActive = await lease.activation;
    if (lease !== this.lease) return;
    if (isActive) await this.connect();
    else this.suspend();
  }

  stop(): void {
    this.disconnect();
    this.releaseLease();
  }

  setControls(controls: VoiceControls): void {
    const previous = this.controls;
    this.controls = controls;
    if (controls.isSpeakerOn !== previous.isSpeakerOn) this.lease?.setSpeaker(controls.isSpeakerOn);
    if (controls.isPressed && !previous.isPressed) this.floorControl?.handlePress();
    if (!controls.isPressed && previous.isPressed) this.floorControl?.handleRelease();
    this.updateTransmission();
  }

  /** A conference goes on without a server, but a floor cannot be held without one. */
  handleConnectionLoss(): void {
    this.floorControl?.interrupt('unreachable');
    this.reportStatus({ isServerReachable: false });
  }

  reportBridgeUnreachable(): void {
    this.connection?.reportBridgeUnreachable();
  }

  private async connect(): Promise<void> {
    const attemptIndex = ++this.attemptCount;
    this.reportStatus(INITIAL_VOICE_STATUS);
    try {
      const webRtc = await this.services.device.loadWebRtc();
      const microphone =
        this.target.kind === 'babyPhone' ? undefined : await webRtc.openMicrophone();
      if (attemptIndex !== this.attemptCount) return microphone?.close();
      this.microphone = microphone;
      this.setConnection(
        new RoomConnection(this.services, {
          target: this.target,
          webRtc,
          microphone,
          onRoom: room => this.handleRoom(room),
          onPeersChange: peers => this.reportStatus({ peers }),
          onServerTimeout: () => this.handleConnectionLoss(),
          onRefusal: () => this.fail('refused'),
        }),
      );
    } catch (error) {
      this.services.device.crashReporter.reportError(error);
      if (attemptIndex === this.attemptCount) this.fail('microphoneUnavailable');
    }
  }

  private setConnection(connection: RoomConnection): void {
    this.connection = connection;
    this.reportStatus({ participantId: connection.participantId });
    if (this.target.kind === 'channel') {
      this.floorControl = new FloorControl(this.services, connection, floor => {
        this.hasFloor = floor === 'granted';
        this.updateTransmission();
        this.reportStatus({ floor });
      });
    }
    this.updateTransmission();
  }

  private handleRoom(room: VoiceRoom): void {
    const wasBridged = this.isBridged;
    this.isBridged = room.bridgeExtension !== undefined;
    if (wasBridged && !this.isBridged) {
      // If everyone left first, the server would create a new room, on the bridge again.
      this.connection?.closeWithoutLeaving();
      this.connection = undefined;
      this.reportStatus(INITIAL_VOICE_STATUS);
      void this.start();
      return;
    }
    if (this.isBridged) {
      // The call to the bridge opens the microphone and holds the audio session itself.
      this.closeMicrophone();
      this.releaseLease();
    }
    this.reportStatus({ room, isServerReachable: true });
    this.floorControl?.handleRoomChange();
  }

  private updateTransmission(): void {
    if (!this.connection) return;
    const { isPressed, isMicrophoneLatched } = this.controls;
    const isTransmitting =
      this.target.kind === 'conference' ? isPressed || isMicrophoneLatched : this.hasFloor;
    this.connection.setTransmitting(isTransmitting);
    this.reportStatus({ isTransmitting });
  }

  private suspend(): void {
    this.disconnect();
    this.reportStatus({ ...INITIAL_VOICE_STATUS, isSuspended: true });
  }

  private fail(failure: VoiceFailure): void {
    this.stop();
    this.reportStatus({ ...INITIAL_VOICE_STATUS, failure });
  }

  private disconnect(): void {
    this.attemptCount += 1;
    this.floorControl?.handleRelease();
    this.floorControl = undefined;
    this.connection?.close();
    this.connection = undefined;
    this.closeMicrophone();
  }

  private closeMicrophone(): void {
    this.microphone?.close();
    this.microphone = undefined;
  }

  private releaseLease(): void {
    this.lease?.release();
    this.lease = undefined;
  }
}
