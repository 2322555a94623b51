import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { vi } from 'vitest';
import { WebSocket } from 'ws';
import { createSchemaParser } from '../../src/api/apiDocument.js';
import type { Schemas } from '../../src/api/types.js';

type ServerFrame = Schemas['ServerFrame'];
export type FrameOfType<Type extends ServerFrame['type']> = ServerFrame & { type: Type };

const WAIT_OPTIONS = { timeout: 20_000, interval: 10 };
const parseServerFrame = createSchemaParser('ServerFrame');

/** A `/realtime` client that records every frame and validates it against openapi.yaml. */
export class TestClient {
  readonly frames: ServerFrame[] = [];
  /** Resolves with the close code. */
  readonly closed: Promise<number>;
  answersHeartbeats = true;

  private constructor(readonly socket: WebSocket) {
    this.closed = new Promise(resolve => socket.once('close', resolve));
    socket.on('message', (data: Buffer) => {
      const frame = parseServerFrame(JSON.parse(data.toString()));
      this.frames.push(frame);
      if (frame.type === 'heartbeat' && this.answersHeartbeats) this.send({ type: 'heartbeat' });
    });
  }

  /** Opens a socket without sending `hello`. */
  static async open(serverUrl: string): Promise<TestClient> {
    const client = new TestClient(new WebSocket(`${serverUrl.replace('http', 'ws')}/realtime`));
    await once(client.socket, 'open');
    return client;
  }

  send(frame: object): void {
    this.socket.send(JSON.stringify(frame));
  }

  sendHello(token: string, fields: Partial<Schemas['HelloFrame']> = {}): void {
    const defaults = { type: 'hello', protocolVersion: 1, alarmVersions: {}, taskVersions: {} };
    this.send({ ...defaults, token, ...fields });
  }

  getFrames<Type extends ServerFrame['type']>(type: Type): FrameOfType<Type>[] {
    return this.frames.filter((frame): frame is FrameOfType<Type> => frame.type === type);
  }

  /** Resolves with the first matching frame, whether it has arrived already or arrives later. */
  waitForFrame<Type extends ServerFrame['type']>(
    type: Type,
    isMatch: (frame: FrameOfType<Type>) => boolean = () => true,
  ): Promise<FrameOfType<Type>> {
    return vi.waitUntil(() => this.getFrames(type).find(isMatch), WAIT_OPTIONS);
  }

  /** The highest version received, as the app would store it. */
  getAlarm(alarmId: string): Schemas['Alarm'] | undefined {
    return this.frames
      .flatMap(frame => {
        if (frame.type === 'sync') return frame.alarms;
        return 'alarm' in frame && frame.alarm ? [frame.alarm] : [];
      })
      .filter(alarm => alarm.id === alarmId)
      .sort((first, second) => second.version - first.version)[0];
  }

  waitForAlarm(
    alarmId: string,
    isMatch: (alarm: Schemas['Alarm']) => boolean = () => true,
  ): Promise<Schemas['Alarm']> {
    return vi.waitUntil(() => {
      const alarm = this.getAlarm(alarmId);
      return alarm && isMatch(alarm) ? alarm : undefined;
    }, WAIT_OPTIONS);
  }

  /** Sends an action, with a new `actionId` and `occurredAt` by default, and awaits its result. */
  sendAction(
    frame: { type: string; actionId?: string } & Record<string, unknown>,
  ): Promise<FrameOfType<'action.result'>> {
    const { actionId = randomUUID() } = frame;
    const earlierFrames = new Set(this.frames);
    this.send({ occurredAt: new Date().toISOString(), ...frame, actionId });
    return this.waitForFrame(
      'action.result',
      result => result.actionId === actionId && !earlierFrames.has(result),
    );
  }

  /** Sends an alarm action for the round that this client last received. */
  async respond(
    type: Schemas['AlarmActionFrame']['type'],
    alarmId: string,
    fields: Partial<Schemas['AlarmActionFrame']> = {},
  ): Promise<FrameOfType<'action.result'>> {
    const { signalRound } = await this.waitForAlarm(alarmId);
    return this.sendAction({ type, alarmId, signalRound, ...fields });
  }

  async close(): Promise<void> {
    this.socket.terminate();
    await this.closed;
  }
}
