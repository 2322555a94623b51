import { randomUUID } from 'node:crypto';
import { on, once } from 'node:events';
import WebSocket from 'ws';
import type { ActionInput } from '../../src/entities/pending-action';
import type { ApiSchemas } from '../../src/shared/api';
import credentials from '../credentials.json';
import type { Installation } from './Installation';

type ServerFrame = ApiSchemas['ServerFrame'];

const FRAME_TIMEOUT_MS = 30_000;

export function getTestLogin(username: string) {
  const login = credentials.users.find(user => user.username === username);
  if (!login) throw new Error(`credentials.json has no user "${username}"`);
  return login;
}

/** A signed-in, reachable user without a screen. */
export class Colleague {
  private constructor(
    readonly session: ApiSchemas['SignInSuccess'],
    private readonly socket: WebSocket,
  ) {
    socket.on('error', () => socket.terminate());
    socket.on('message', data => {
      const frame: ServerFrame = JSON.parse(String(data));
      if (frame.type === 'heartbeat') this.sendFrame({ type: 'heartbeat' });
      if (frame.type === 'alarm.new') this.sendFrame({ type: 'receipt', alarmIds: [frame.id] });
    });
  }

  static async signIn(installation: Installation, username: string): Promise<Colleague> {
    const session = await installation.request<ApiSchemas['SignInSuccess']>('POST', '/auth/login', {
      body: { username, pin: getTestLogin(username).pin, deviceId: `colleague-${username}` },
    });
    const socket = new WebSocket(`${installation.standby.url}/realtime`);
    await once(socket, 'open');
    const colleague = new Colleague(session, socket);
    const { token } = session;
    colleague.sendFrame({
      type: 'hello',
      protocolVersion: 1,
      token,
      alarmVersions: {},
      taskVersions: {},
    });
    await colleague.waitForFrame(frame => frame.type === 'sync' && frame.isComplete);
    return colleague;
  }

  sendFrame(frame: ApiSchemas['AppFrame']): void {
    this.socket.send(JSON.stringify(frame));
  }

  async waitForFrame(isMatch: (frame: ServerFrame) => boolean): Promise<ServerFrame> {
    const signal = AbortSignal.timeout(FRAME_TIMEOUT_MS);
    for await (const [data] of on(this.socket, 'message', { signal })) {
      const frame: ServerFrame = JSON.parse(String(data));
      if (isMatch(frame)) return frame;
    }
    throw new Error('The socket closed before the expected frame arrived');
  }

  /** Rejects if the server refuses the action. */
  async sendAction(action: ActionInput): Promise<void> {
    const actionId = randomUUID();
    this.sendFrame({ ...action, actionId, occurredAt: new Date().toISOString() });
    const result = await this.waitForFrame(
      frame => frame.type === 'action.result' && frame.actionId === actionId,
    );
    if (result.type === 'action.result' && result.status === 'refused') {
      throw new Error(`The server refused ${action.type} with code ${result.code}`);
    }
  }

  respond(
    alarm: ApiSchemas['Alarm'],
    type: ApiSchemas['AlarmActionFrame']['type'],
    comment?: string,
  ) {
    const { id: alarmId, signalRound } = alarm;
    const verificationMethod = alarm.requiresPin ? 'pin' : undefined;
    return this.sendAction({ type, alarmId, signalRound, comment, verificationMethod });
  }

  disconnect(): void {
    this.socket.terminate();
  }
}
