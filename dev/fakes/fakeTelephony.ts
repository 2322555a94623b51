import type {
  CallEndReason,
  CallEvent,
  Caller,
  Clock,
  CreateTelephonyClient,
  DeviceContact,
  DeviceServices,
  LineStatus,
  TelephonyCall,
  TelephonyClientOptions,
} from '../../src/shared/device';
import { combineUnsubscribes, createEmitter, type Unsubscribe } from '../../src/shared/lib';
import { SipClient, type SipDevice } from '../../src/shared/sip';
import { FICTIONAL_CONTACTS } from './fictionalContacts';

const RING_DELAY_MS = 400;
const ANSWER_DELAY_MS = 2000;
const RING_TIMEOUT_MS = 20_000;

/** A number that ends in one of these SIP status codes fails like that. All others answer. */
const FAILURES: Record<string, { reason: CallEndReason; delayMs: number }> = {
  '404': { reason: 'unknownNumber', delayMs: RING_DELAY_MS },
  '480': { reason: 'noAnswer', delayMs: RING_TIMEOUT_MS },
  '486': { reason: 'busy', delayMs: RING_DELAY_MS },
  '603': { reason: 'declined', delayMs: ANSWER_DELAY_MS },
};

function createFakeCall(clock: Clock, number: string, isIncoming: boolean) {
  const events = createEmitter<CallEvent>();
  const state = { number, isMuted: false, isHeld: false, digits: '', isEnded: false };
  let cancelTimers: Unsubscribe | undefined;

  function emit(event: CallEvent): void {
    if (state.isEnded) return;
    state.isEnded = event.type === 'ended';
    if (state.isEnded) cancelTimers?.();
    events.emit(event);
  }

  function connectAudio(): void {
    cancelTimers?.();
    emit({ type: 'progress', progress: 'connected' });
    emit({ type: 'quality', quality: 'good' });
  }

  function startDialling(): void {
    const failure = FAILURES[number.slice(-3)];
    cancelTimers = combineUnsubscribes(
      failure
        ? clock.setTimer(failure.delayMs, () => emit({ type: 'ended', reason: failure.reason }))
        : clock.setTimer(ANSWER_DELAY_MS, connectAudio),
      clock.setTimer(RING_DELAY_MS, () => emit({ type: 'progress', progress: 'ringing' })),
    );
  }

  if (isIncoming) {
    cancelTimers = clock.setTimer(RING_TIMEOUT_MS, () =>
      emit({ type: 'ended', reason: 'remoteHungUp' }),
    );
  }
  const call: TelephonyCall = {
    subscribe: events.subscribe,
    connect: () => void (state.isEnded || (isIncoming ? connectAudio() : startDialling())),
    hangUp: () => emit({ type: 'ended', reason: 'hungUp' }),
    setMuted: isMuted => (state.isMuted = isMuted),
    setHeld: isHeld => (state.isHeld = isHeld),
    sendDtmf: digits => (state.digits += digits),
  };
  return { call, state, emit };
}

/** A PBX without audio. Its controls act on the newest line and the call in progress. */
export function createFakePbx(clock: Clock) {
  const lines = new Set<TelephonyClientOptions>();
  const calls: ReturnType<typeof createFakeCall>[] = [];
  let status: LineStatus = 'registered';

  function addCall(number: string, isIncoming: boolean): TelephonyCall {
    const fakeCall = createFakeCall(clock, number, isIncoming);
    calls.push(fakeCall);
    return fakeCall.call;
  }

  const createClient: CreateTelephonyClient = options => {
    lines.add(options);
    options.onStatusChange(status);
    return { createCall: number => addCall(number, false), stop: () => lines.delete(options) };
  };

  return {
    createClient,
    getAccounts: () => [...lines].map(line => line.account),
    getCalls: () => calls.map(({ state }) => state),
    setStatus(nextStatus: LineStatus) {
      status = nextStatus;
      lines.forEach(line => line.onStatusChange(status));
    },
    ringPhone: (caller: Caller) =>
      [...lines].at(-1)?.onIncomingCall(addCall(caller.number, true), caller),
    emitCallEvent: (event: CallEvent) => calls.find(({ state }) => !state.isEnded)?.emit(event),
  };
}

export type FakePbx = ReturnType<typeof createFakePbx>;

/** Uses the real SIP client if the server has an account for the user, and `pbx` otherwise. */
export function createDevTelephonyClient(
  sipDevice: SipDevice,
  pbx: FakePbx,
): CreateTelephonyClient {
  return options =>
    options.account ? new SipClient(sipDevice, options) : pbx.createClient(options);
}

function createFakeContacts() {
  let contacts = FICTIONAL_CONTACTS;
  return {
    readContacts: async () => contacts,
    chooseSharedContacts: async () => void (contacts = FICTIONAL_CONTACTS),
    setContacts: (nextContacts: DeviceContact[]) => void (contacts = nextContacts),
  };
}

export function createFakeTelephonyServices(clock: Clock) {
  const pbx = createFakePbx(clock);
  const systemDialler = { isAvailable: true, openedNumbers: new Array<string>() };
  const clipboard = { text: '' };
  const services = {
    contacts: createFakeContacts(),
    createTelephonyClient: pbx.createClient,
    async openSystemDialler(number: string) {
      if (systemDialler.isAvailable) systemDialler.openedNumbers.push(number);
      return systemDialler.isAvailable;
    },
    readClipboardText: async () => clipboard.text,
  } satisfies Partial<DeviceServices>;
  return { ...services, clipboard, pbx, systemDialler };
}
