import { RoomConnection, type RoomTarget } from '../../../entities/voice-room';
import type { AudioLease } from '../../../shared/audio';
import type { LevelSample } from '../../../shared/device';
import { createSerialQueue, type EnqueueTask } from '../../../shared/lib';
import type { AppServices } from '../../../shared/store';

const SAMPLE_TIMEOUT_MS = 5000;
/** The meter must record to a file. Restarting it deletes the file, which stays below 1 MB. */
const RECORDER_RESTART_INTERVAL_MS = 300_000;
const LISTEN_IN_RETRY_DELAY_MS = 10_000;
/** What Android reports while another app has the microphone. A real room is never this quiet. */
const DIGITAL_SILENCE_DBFS = -160;

type SourceKind = 'none' | 'recorder' | 'webRtc';

interface Source {
  kind: SourceKind;
  startedAtMs: number;
  stop?(): unknown;
}

/**
 * The listener's microphone. The recorder measures it, except while a parent listens in: only one
 * library can capture at a time, so WebRTC then both transmits and measures.
 */
export class RoomMicrophone {
  private readonly lease: AudioLease;
  private readonly enqueueTransition: EnqueueTask;
  private source: Source = { kind: 'none', startedAtMs: 0 };
  private lastSampleAtMs = 0;
  private listenInRetryAtMs = 0;
  private isListenedIn = false;
  private isStopped = false;

  constructor(
    private readonly services: AppServices,
    private readonly target: RoomTarget,
    private readonly onSample: (sample: LevelSample) => void,
  ) {
    this.enqueueTransition = createSerialQueue(services.device.crashReporter.reportError);
    this.lease = services.audio.acquire('babyPhone', {
      onSuspend: () => this.updateSource(),
      onResume: () => this.updateSource(),
    });
    void this.enqueueTransition(() => this.lease.activation);
    void this.updateSource();
  }

  setListenedIn(isListenedIn: boolean): void {
    this.isListenedIn = isListenedIn;
    void this.updateSource();
  }

  /** Starts the source that is due, and restarts one that has stalled. Call it periodically. */
  updateSource(): Promise<void> {
    return this.enqueueTransition(() => this.replaceSourceIfDue());
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    await this.updateSource();
    this.lease.release();
  }

  private selectSourceKind(nowMs: number): SourceKind {
    if (this.isStopped || !this.lease.isActive()) return 'none';
    return this.isListenedIn && nowMs >= this.listenInRetryAtMs ? 'webRtc' : 'recorder';
  }

  private async replaceSourceIfDue(): Promise<void> {
    const nowMs = this.services.device.clock.getMonotonicMs();
    const previous = this.source;
    const silenceMs = nowMs - Math.max(previous.startedAtMs, this.lastSampleAtMs);
    const hasStalled = previous.kind !== 'none' && silenceMs >= SAMPLE_TIMEOUT_MS;
    // WebRTC measures only while it is connected, and the room must not go unmonitored.
    if (hasStalled && previous.kind === 'webRtc') {
      this.listenInRetryAtMs = nowMs + LISTEN_IN_RETRY_DELAY_MS;
    }
    const kind = this.selectSourceKind(nowMs);
    const isRestartDue =
      kind === 'recorder' && nowMs - previous.startedAtMs >= RECORDER_RESTART_INTERVAL_MS;
    if (kind === previous.kind && !hasStalled && !isRestartDue) return;

    // Set first, so that a source that fails to start counts as stalled and is tried again.
    this.source = { kind, startedAtMs: nowMs };
    await previous.stop?.();
    if (kind === 'recorder') this.source.stop = await this.startRecorder();
    if (kind === 'webRtc') this.source.stop = await this.startTransmission();
  }

  private async startRecorder() {
    const { levelMeter } = this.services.device;
    await levelMeter.start(sample => {
      if (sample.dbfs > DIGITAL_SILENCE_DBFS) this.handleSample(sample);
    });
    return () => levelMeter.stop();
  }

  private async startTransmission() {
    const webRtc = await this.services.device.loadWebRtc();
    const microphone = await webRtc.openMicrophone({ isUnprocessed: true });
    const connection = new RoomConnection(this.services, {
      target: this.target,
      webRtc,
      microphone,
      onLocalLevel: amplitude =>
        this.handleSample({ dbfs: 20 * Math.log10(amplitude), measure: 'peak' }),
    });
    connection.setTransmitting(true);
    return () => {
      connection.close();
      microphone.close();
    };
  }

  private handleSample(sample: LevelSample): void {
    this.lastSampleAtMs = this.services.device.clock.getMonotonicMs();
    this.onSample(sample);
  }
}
