import { startSignallingPhone, type SignallingPhone } from '../../../../test/startSignallingPhone';
import { waitUntil } from '../../../../test/waitUntil';
import { MAX_NOTIFICATION_COUNT } from '../model/createAlarmNotifier';
import { RECEIPT_INTERVAL_MS } from '../model/createReceiptSender';

let phone: SignallingPhone;
beforeEach(async () => {
  phone = await startSignallingPhone();
});
afterEach(() => phone.stop());

it('shows type, priority and location, and omits the message', async () => {
  await phone.raiseAlarm({ message: 'Mrs Meier has fallen', location: 'Room 104' });

  expect(phone.listNotifications()).toMatchObject([
    { title: 'Nurse call · Priority 2', body: 'Room 104', isFullScreen: true },
  ]);
  expect(JSON.stringify(phone.listNotifications())).not.toContain('Meier');
});

it.each([
  { fields: {}, opensApp: false },
  { fields: { type: 'fire' }, opensApp: true },
  { fields: { requiresPin: true }, opensApp: true },
] as const)(
  'sets opensApp to $opensApp for the answers to $fields',
  async ({ fields, opensApp }) => {
    await phone.raiseAlarm(fields);

    expect(phone.listNotifications()[0]?.actions).toMatchObject([
      { id: 'ack', opensApp },
      { id: 'reject', opensApp },
      { id: 'silence' },
    ]);
  },
);

it.each(['acknowledged', 'cleared'] as const)(
  'cancels the notification of an alarm that is %s',
  async state => {
    const { id } = await phone.raiseAlarm();

    await phone.updateAlarm(id, { state });

    expect(phone.listNotifications()).toEqual([]);
  },
);

it('posts an alarm from the foreground only when the user leaves it unanswered', async () => {
  phone.device.appLifecycle.setForeground(true);
  await phone.raiseAlarm();
  expect(phone.listNotifications()).toEqual([]);

  phone.device.appLifecycle.setForeground(false);

  expect(phone.listNotifications()).toHaveLength(1);
});

it('cancels a stale notification of an earlier process, and leaves those of other features', async () => {
  const notification = { channel: 'alarm', title: 'Stale', body: '' } as const;
  await phone.device.notifications.post({ ...notification, id: 'alarm:system:id' });
  await phone.device.notifications.post({ ...notification, id: 'task:system:id' });

  await phone.restart();
  await phone.advanceClock(0);

  expect(phone.listNotifications().map(({ id }) => id)).toEqual(['task:system:id']);
});

it('posts a notification with the sound if the player fails', async () => {
  phone.device.crashReporter.reportError = jest.fn();
  phone.device.alarmPlayer.unreadableSources.add('fire');

  await phone.raiseAlarm({ type: 'fire', priority: 1 });

  expect(phone.listNotifications()).toMatchObject([{ sound: 'fire' }]);
});

it('sends a receipt for a signalled alarm', async () => {
  const { id } = await phone.raiseAlarm();

  await waitUntil(() =>
    phone.system.primary.receivedFrames.some(frame => frame.type === 'receipt'),
  );

  expect(phone.system.primary.receivedFrames).toContainEqual({ type: 'receipt', alarmIds: [id] });
});

it('combines the receipts that follow within the interval into one frame', async () => {
  const listReceipts = () =>
    phone.system.primary.receivedFrames.filter(frame => frame.type === 'receipt');
  const alarms = [await phone.raiseAlarm(), await phone.raiseAlarm(), await phone.raiseAlarm()];

  await phone.advanceClock(RECEIPT_INTERVAL_MS);
  await waitUntil(() => listReceipts().length >= 2);

  expect(listReceipts().map(frame => frame.alarmIds)).toEqual([
    [alarms[0].id],
    [alarms[1].id, alarms[2].id],
  ]);
});

it('after 100 low-priority alarms, a fire alarm shows and sounds', async () => {
  for (let index = 0; index < 100; index++) phone.system.raiseAlarm({ type: 'nurse', priority: 4 });

  await phone.raiseAlarm({ type: 'fire', priority: 1 });

  const titles = phone.listNotifications().map(({ title }) => title);
  expect(titles).toHaveLength(MAX_NOTIFICATION_COUNT);
  expect(titles).toEqual(expect.arrayContaining(['Fire · Priority 1', '82 more alarms']));
  expect(phone.listSounds()).toEqual(['low', 'fire']);
});
