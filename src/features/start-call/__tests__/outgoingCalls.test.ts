import { replaceActiveCall, sendNextDigitGroup, startCall, startMobileCall } from '..';
import { startCallingPhone, type CallingPhone } from '../../../../test/startCallingPhone';
import { waitUntil } from '../../../../test/waitUntil';
import {
  callControlsChanged,
  getCallOutcome,
  hangUpRequested,
  selectBlockedCall,
  type CallRequest,
} from '../../../entities/call';
import { siteVersionChanged } from '../../../entities/system';
import { selectRequestedRoute } from '../../../shared/navigation';
import { signOut } from '../../sign-out';

let phone: CallingPhone;
beforeEach(async () => (phone = await startCallingPhone()));
afterEach(() => phone.stop());

const dialNumber = (number: string, fields: Partial<CallRequest> = {}) =>
  phone.runtime.dispatch(startCall({ number, ...fields }));

async function connectCall(number = '4127', fields?: Partial<CallRequest>) {
  await dialNumber(number, fields);
  await phone.advanceClock(2000);
  expect(phone.getCall()?.phase).toBe('connected');
}

describe('a call through the PBX', () => {
  it('plays the ringback tone until the answer', async () => {
    await dialNumber('2480');
    await phone.advanceClock(5000);
    expect(phone.device.alarmPlayer.playedTones).toEqual(['ringback', 'ringback']);
  });

  it('holds the earpiece and the microphone service until it ends', async () => {
    await connectCall();
    expect(phone.device.audioSession.mode).toBe('earpiece');
    expect(phone.device.backgroundHost.capabilities).toContain('microphone');

    phone.runtime.dispatch(hangUpRequested());
    await waitUntil(() => phone.device.audioSession.mode === 'playback');
    expect(phone.device.backgroundHost.capabilities).not.toContain('microphone');
  });

  it('switches to the speaker', async () => {
    await connectCall();
    phone.runtime.dispatch(callControlsChanged({ isSpeakerOn: true }));
    await phone.advanceClock(0);
    expect(phone.device.audioSession.mode).toBe('speaker');
  });

  it('sends digits after a pause by itself, and those after a wait on request', async () => {
    await connectCall('030 23125100,12;34');
    expect(phone.device.pbx.getCalls()[0]).toMatchObject({ number: '003023125100', digits: ',12' });

    phone.runtime.dispatch(sendNextDigitGroup());
    expect(phone.device.pbx.getCalls()[0].digits).toBe(',1234');
  });

  it('starts once when the button is pressed twice', async () => {
    expect(await Promise.all([dialNumber('4127'), dialNumber('4127')])).toEqual([
      'started',
      'started',
    ]);
    expect(phone.device.pbx.getCalls()).toHaveLength(1);
  });

  it('is replaced by a second call only on request', async () => {
    await connectCall();
    expect(await dialNumber('2104')).toBe('callInProgress');

    await phone.runtime.dispatch(replaceActiveCall({ number: '2104' }));
    await phone.advanceClock(2000);
    expect(phone.device.pbx.getCalls().map(call => call.isEnded)).toEqual([true, false]);
    expect(phone.getCall()).toMatchObject({ number: '2104', phase: 'connected' });
  });

  it('to a conference bridge opens no screen and leaves no record', async () => {
    await connectCall('8900', { isConference: true });
    expect(phone.runtime.services.audio.getActiveUse()).toBe('conference');
    phone.runtime.dispatch(hangUpRequested());

    expect(selectRequestedRoute(phone.getState())).toBeUndefined();
    expect(phone.getRecords()).toEqual([]);
  });

  it('works after a restart while the Klaxa servers are down', async () => {
    await Promise.all([phone.system.primary.stop(), phone.system.standby.stop()]);
    await phone.restart();
    await connectCall();
    expect(phone.getCall()?.name).toBe('Ana Costa');
  });

  it('delays a change of account until it has ended', async () => {
    await connectCall();
    phone.settings.sipAccount.ha1 = 'second-digest';
    phone.settings.dialPlan.trunkPrefix = '9';
    phone.runtime.dispatch(siteVersionChanged({ systemId: phone.system.id, siteVersion: 2 }));
    await waitUntil(
      () => phone.getState().calls.lineBySystemId[phone.system.id].dialPlan.trunkPrefix === '9',
    );
    expect(phone.device.pbx.getAccounts()).toMatchObject([{ ha1: 'first-digest' }]);

    phone.runtime.dispatch(hangUpRequested());
    expect(phone.device.pbx.getAccounts()).toMatchObject([{ ha1: 'second-digest' }]);
  });

  it('ends at sign-out, which also deletes the credentials and the history', async () => {
    const { id, user } = phone.system;
    await connectCall();
    await phone.runtime.dispatch(signOut(id));
    await phone.advanceClock(0);

    expect(phone.device.pbx.getCalls()[0].isEnded).toBe(true);
    expect(phone.device.pbx.getAccounts()).toEqual([]);
    expect(await phone.device.secureStore.readSecret(`telephony.${id}.${user.id}`)).toBeUndefined();
    expect(
      await phone.device.database.query('SELECT key FROM stored_values WHERE json LIKE ?', [
        '%Ana Costa%',
      ]),
    ).toEqual([]);
  });
});

describe('a call that cannot use the PBX', () => {
  it('opens the dialler for an emergency number, also without the microphone', async () => {
    phone.device.permissions.setStatus('microphone', 'blocked');
    expect(await dialNumber('112')).toBe('systemDialler');
    expect(phone.device.systemDialler.openedNumbers).toEqual(['112']);
    expect(phone.device.pbx.getCalls()).toEqual([]);
  });

  it('reports a device without a dialler', async () => {
    phone.device.systemDialler.isAvailable = false;
    expect(await dialNumber('112')).toBe('noDialler');
  });

  it('is blocked without the microphone', async () => {
    phone.device.permissions.setStatus('microphone', 'blocked');
    await dialNumber('4127');
    expect(selectBlockedCall(phone.getState())?.reason).toBe('microphoneDenied');
    expect(phone.device.pbx.getCalls()).toEqual([]);
  });

  it.each([
    ['030 23125100', '03023125100'],
    ['2104', undefined],
  ])('to %s offers the mobile number %s', async (number, mobileNumber) => {
    phone.device.pbx.setStatus('unreachable');
    await dialNumber(number);
    expect(selectBlockedCall(phone.getState())).toEqual(
      expect.objectContaining({ reason: 'unreachable', mobileNumber }),
    );
  });

  it('waits for a line that is still registering', async () => {
    phone.device.pbx.setStatus('connecting');
    const result = dialNumber('4127');
    await phone.advanceClock(1000);
    phone.device.pbx.setStatus('registered');
    expect(await result).toBe('started');
  });
});

describe('records', () => {
  it('keep the outcome and duration across a restart', async () => {
    await connectCall();
    await phone.advanceClock(3000);
    phone.runtime.dispatch(hangUpRequested());
    await dialNumber('2486');
    await phone.advanceClock(500);
    await phone.restart();

    const [busyCall, answeredCall] = phone.getRecords();
    expect(getCallOutcome(busyCall)).toBe('busy');
    expect(answeredCall.endedAtMs - answeredCall.connectedAtMs).toBe(3000);
  });

  it("report an alarm's call by number, never by a device contact's name", async () => {
    const alarmId = phone.system.raiseAlarm().id;
    await connectCall('030 23125104', { alarmId, systemId: phone.system.id });
    expect(phone.getCall()?.name).toBe('Taxi');
    await phone.advanceClock(3000);
    phone.runtime.dispatch(hangUpRequested());
    await waitUntil(() => phone.system.appliedActions.length === 2);

    const report = {
      type: 'call.report',
      alarmId,
      number: '+49 30 23125104',
      actionId: expect.any(String),
      occurredAt: expect.any(String),
    };
    expect(phone.system.appliedActions).toEqual([
      report,
      { ...report, outcome: 'answered', durationSec: 3 },
    ]);
  });

  it('note a call that the mobile network took', async () => {
    await phone.runtime.dispatch(startMobileCall({ number: '+49 30 23125104;ext=5' }));
    expect(phone.device.systemDialler.openedNumbers).toEqual(['+493023125104,5']);
    expect(phone.getRecords().map(getCallOutcome)).toEqual(['mobileNetwork']);
  });
});
