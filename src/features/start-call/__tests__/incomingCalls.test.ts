import { answerCall } from '..';
import { startCallingPhone, type CallingPhone } from '../../../../test/startCallingPhone';
import {
  getCallOutcome,
  hangUpRequested,
  missedCallsSeen,
  selectBlockedCall,
  selectUnseenMissedCount,
} from '../../../entities/call';

let phone: CallingPhone;
beforeEach(async () => (phone = await startCallingPhone()));
afterEach(() => phone.stop());

async function ringPhone(number = '4127', name?: string) {
  phone.device.pbx.ringPhone({ number, name });
  await phone.advanceClock(0);
}

it.each([
  ['4127', 'Ana Costa'],
  ['+493023125104', 'Taxi'],
  ['4999', 'From the PBX'],
])('names the caller %s as %s', async (number, expectedName) => {
  await ringPhone(number, 'From the PBX');
  expect(phone.getCall()).toMatchObject({ phase: 'incoming', name: expectedName });
});

it('rings until it is answered', async () => {
  await ringPhone();
  expect(phone.device.alarmPlayer.playedSounds).toMatchObject([{ name: 'ringtone' }]);

  await phone.runtime.dispatch(answerCall());
  await phone.advanceClock(0);
  expect(phone.device.alarmPlayer.isPlaying()).toBe(false);
  expect(phone.getCall()?.phase).toBe('connected');
});

it('lets a priority 1 alarm sound instead of the ringtone', async () => {
  await ringPhone();
  phone.runtime.services.audio.startSignal({ priority: 1, sound: 'fire' });
  await phone.advanceClock(0);
  expect(phone.device.alarmPlayer.playedSounds.at(-1)).toMatchObject({ name: 'fire' });
});

it('signals a priority 1 alarm during a call with a tone and vibration', async () => {
  await ringPhone();
  await phone.runtime.dispatch(answerCall());
  await phone.advanceClock(0);
  phone.device.alarmPlayer.vibrationPatterns.length = 0;

  phone.runtime.services.audio.startSignal({ priority: 1, sound: 'fire' });
  await phone.advanceClock(0);
  expect(phone.device.alarmPlayer.playedTones).toContain('attention');
  expect(phone.device.alarmPlayer.vibrationPatterns).toHaveLength(1);
});

it('is answered and ended from its notification in the background', async () => {
  const { appLifecycle, notifications } = phone.device;
  appLifecycle.setForeground(false);
  await ringPhone();
  expect(notifications.posted.get('call')).toMatchObject({ title: 'Ana Costa', channel: 'call' });

  await notifications.press('call', 'answer');
  await phone.advanceClock(0);
  expect(notifications.posted.get('call')?.body).toBe('Call in progress');

  await notifications.press('call', 'hangUp');
  await phone.advanceClock(0);
  expect(notifications.posted.has('call')).toBe(false);
  expect(phone.getRecords().map(getCallOutcome)).toEqual(['answered']);
});

it('keeps a notification of a missed call until Recent is seen', async () => {
  await ringPhone('');
  await phone.advanceClock(20_000);
  expect(phone.device.notifications.posted.get('missedCall')).toMatchObject({
    title: '1 missed call',
    body: 'Unknown caller',
  });

  phone.runtime.dispatch(missedCallsSeen());
  expect(phone.device.notifications.posted.has('missedCall')).toBe(false);
});

it('does not count a declined call as missed', async () => {
  await ringPhone();
  phone.runtime.dispatch(hangUpRequested());

  expect(phone.getRecords()).toHaveLength(1);
  expect(selectUnseenMissedCount(phone.getState())).toBe(0);
});

it('does not count a call as missed that was answered elsewhere', async () => {
  await ringPhone();
  phone.device.pbx.emitCallEvent({ type: 'ended', reason: 'answeredElsewhere' });

  expect(phone.getRecords()).toHaveLength(1);
  expect(selectUnseenMissedCount(phone.getState())).toBe(0);
});

it('refuses a second call, and lists it as missed', async () => {
  await ringPhone();
  await phone.runtime.dispatch(answerCall());
  await ringPhone('2104');

  expect(phone.device.pbx.getCalls().map(call => call.isEnded)).toEqual([false, true]);
  expect(phone.getRecords().map(getCallOutcome)).toEqual(['missed']);
});

it('keeps ringing and explains why if the microphone is denied', async () => {
  phone.device.permissions.setStatus('microphone', 'blocked');
  await ringPhone();
  await phone.runtime.dispatch(answerCall());

  expect(phone.getCall()?.phase).toBe('incoming');
  expect(selectBlockedCall(phone.getState())?.reason).toBe('microphoneDenied');
});
