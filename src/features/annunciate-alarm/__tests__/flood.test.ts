import { startSignallingPhone, type SignallingPhone } from '../../../../test/startSignallingPhone';
import { selectActiveAlarms, selectFloodByAlarm } from '../../../entities/alarm';
import { acknowledgeFlood } from '../../respond-to-alarm';
import { selectIncomingAlarms, selectSoundingAlarm } from '../model/selectors';
import { silenceAlarms } from '../model/thunks';

let phone: SignallingPhone;
beforeEach(async () => {
  phone = await startSignallingPhone();
});
afterEach(() => phone.stop());

const getState = () => phone.runtime.store.getState();

async function raiseFlood(count: number, priority = 2) {
  const fields = { type: 'bms', source: 'Chiller plant', priority } as const;
  for (let index = 1; index < count; index++) phone.system.raiseAlarm(fields);
  await phone.raiseAlarm(fields);
}

it('gives a flood one sound, one notification and one incoming screen', async () => {
  await raiseFlood(50);
  await phone.advanceClock(0);

  expect(phone.listSounds()).toHaveLength(1);
  expect(phone.listNotifications()).toMatchObject([
    { title: 'Many alarms · Priority 2', body: 'Chiller plant' },
  ]);
  expect(selectIncomingAlarms(getState())).toHaveLength(1);
});

it('keeps a silenced flood silent when members join', async () => {
  await raiseFlood(10);
  phone.runtime.dispatch(silenceAlarms());

  await raiseFlood(5);

  expect(selectSoundingAlarm(getState())).toBeUndefined();
});

it('sounds a silenced flood again for a more urgent member', async () => {
  await raiseFlood(10, 4);
  phone.runtime.dispatch(silenceAlarms());

  await raiseFlood(1, 2);

  expect(selectSoundingAlarm(getState())?.priority).toBe(2);
});

it('acknowledges a flood offline, in actions of at most 100 alarms', async () => {
  await raiseFlood(120);
  await Promise.all([phone.system.primary.stop(), phone.system.standby.stop()]);
  const [flood] = selectFloodByAlarm(getState()).values();

  await phone.runtime.dispatch(acknowledgeFlood(flood));

  expect(getState().pendingActions.map(({ frame }) => frame.targets.length)).toEqual([100, 20]);
  expect(
    selectActiveAlarms(getState()).filter(
      alarm => alarm.state === 'acknowledged' && alarm.isPendingSync,
    ),
  ).toHaveLength(120);
  expect(selectSoundingAlarm(getState())).toBeUndefined();
});
