import type { RTCSession } from 'jssip/lib/RTCSession';
import type { RTCSessionEvent, UA } from 'jssip/lib/UA';
import type { ApiSchemas } from '../api';
import type {
  Caller,
  DeviceServices,
  LineStatus,
  NetworkState,
  TelephonyCall,
  TelephonyClient,
  TelephonyClientOptions,
} from '../device';
import { createEmitter, type Unsubscribe } from '../lib';
import type { MediaOptions, SipLine } from './session';
import { SipCall } from './SipCall';
import { REGISTRATION_EXPIRY_SEC, SipRegistration } from './SipRegistration';
import { SipSocket } from './SipSocket';

const MAX_CALLER_NAME_LENGTH = 100;

export type SipDevice = SipLine['device'] & Pick<DeviceServices, 'network' | 'openSocket'>;

interface CallOriginator {
  call(target: string, options?: MediaOptions): RTCSession;
}
interface AnswerableSession {
  answer(options?: MediaOptions): void;
}

function getCaller({ remote_identity: identity }: RTCSession): Caller {
  const user: string | undefined = identity.uri.user;
  const name: string | undefined = identity.display_name;
  if (!user || /^(anonymous|unknown|restricted|unavailable)$/i.test(user)) return { number: '' };
  return { number: user, name: name?.trim().slice(0, MAX_CALLER_NAME_LENGTH) || undefined };
}

const getNetworkKey = ({ type, ipAddress }: NetworkState) => `${type}/${ipAddress}`;

/** SIP over WebSocket to the site's PBX, with JsSIP, which is loaded only if there is an account. */
export class SipClient implements TelephonyClient {
  private readonly registrationChanges = createEmitter();
  private readonly line: SipLine;
  private userAgent?: UA;
  private socket?: SipSocket;
  private registration?: SipRegistration;
  private status?: LineStatus;
  private stopWatchingNetwork?: Unsubscribe;
  private isStopped = false;

  constructor(
    private readonly device: SipDevice,
    private readonly options: TelephonyClientOptions,
  ) {
    this.line = {
      device,
      getIceConfiguration: options.getIceConfiguration,
      isRegistered: () => this.status === 'registered',
      reconnect: () => this.socket?.reset(),
      subscribeToRegistration: this.registrationChanges.subscribe,
    };
    this.setStatus(options.account ? 'connecting' : 'notConfigured');
    if (!options.account) return;
    this.start(options.account).catch(error => {
      device.crashReporter.reportError(error);
      this.setStatus('unreachable');
    });
  }

  createCall(number: string): TelephonyCall {
    return new SipCall(this.line, mediaOptions => {
      const originator: CallOriginator | undefined = this.userAgent;
      if (!originator)
        throw new Error(`createCall requires a registered line, status is ${this.status}`);
      return originator.call(number, mediaOptions);
    });
  }

  stop(): void {
    this.isStopped = true;
    this.registration?.stop();
    this.stopWatchingNetwork?.();
    this.userAgent?.stop();
  }

  private async start(account: ApiSchemas['SipAccount']): Promise<void> {
    // JsSIP answers an incoming INVITE with 488 unless WebRTC's globals are already defined.
    const [JsSIP] = await Promise.all([import('jssip'), this.device.loadWebRtc()]);
    if (this.isStopped) return;
    const socket = new SipSocket(this.device, account.webSocketUrls, account.domain);
    const userAgent = new JsSIP.UA({
      sockets: [socket],
      uri: `sip:${account.username}@${account.domain}`,
      authorization_user: account.authUsername,
      display_name: account.displayName,
      realm: account.realm,
      ha1: account.ha1,
      register_expires: REGISTRATION_EXPIRY_SEC,
      connection_recovery_min_interval: 1,
      connection_recovery_max_interval: 5,
      // A session refresh that falls into a hand-over would end the call.
      session_timers: false,
      user_agent: 'Klaxa',
    });
    this.registration = new SipRegistration(this.device.clock, userAgent, socket, status =>
      this.setStatus(status),
    );
    userAgent.on('newRTCSession', ({ session }: RTCSessionEvent) => {
      if (session.direction === 'incoming') this.receiveCall(session);
    });
    this.socket = socket;
    this.userAgent = userAgent;
    this.stopWatchingNetwork = this.watchNetwork(socket);
    userAgent.start();
  }

  /** A socket of the previous network reports no error, so it is replaced at once. */
  private watchNetwork(socket: SipSocket): Unsubscribe {
    let networkKey = getNetworkKey(this.device.network.getState());
    return this.device.network.subscribe(state => {
      if (getNetworkKey(state) !== networkKey) socket.reset();
      networkKey = getNetworkKey(state);
    });
  }

  private receiveCall(session: RTCSession): void {
    const answerableSession: AnswerableSession = session;
    const answerSession = (mediaOptions: MediaOptions) => {
      answerableSession.answer(mediaOptions);
      return session;
    };
    this.options.onIncomingCall(new SipCall(this.line, answerSession, session), getCaller(session));
  }

  private setStatus(status: LineStatus): void {
    if (status === this.status || this.isStopped) return;
    this.status = status;
    this.options.onStatusChange(status);
    this.registrationChanges.emit();
  }
}
