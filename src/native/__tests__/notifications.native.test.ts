import { iosSettings, notifeeModule } from '../../../test/native/mockNativeLibraries';
import notifee, { AndroidImportance, EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { waitUntil } from '../../../test/waitUntil';
import type { NotificationRequest } from '../../shared/device';
import { buildAndroidNotification } from '../alerts/notificationPayload';
import { createNotificationPresenter } from '../alerts/notifications';

const REQUEST: NotificationRequest = {
  id: 'alarm:1',
  channel: 'alarm',
  title: 'Fire',
  body: 'Kitchen',
  route: { name: 'AlarmDetail', params: { systemId: 'system', id: '1' } },
  actions: [{ id: 'silence', title: 'Silence' }],
};
const onBackgroundEvent = jest.spyOn(notifee, 'onBackgroundEvent');
const createPresenter = () => createNotificationPresenter({ reportError: jest.fn() });

function createPressEvent(actionId: string) {
  const type = actionId === 'default' ? EventType.PRESS : EventType.ACTION_PRESS;
  return {
    type,
    detail: { notification: buildAndroidNotification(REQUEST), pressAction: { id: actionId } },
  };
}

beforeEach(() => jest.clearAllMocks());

it.each(['alarm', 'call', 'task', 'warning', 'status'] as const)(
  "passes Notifee's validation on channel %s with an empty body",
  async channel => {
    await createPresenter().post({ id: 'id', channel, title: 'Title', body: '' });

    expect(notifeeModule.displayNotification).toHaveBeenCalledTimes(1);
  },
);

it('renames its existing channels and keeps their importance', async () => {
  const createChannel = jest.spyOn(notifee, 'createChannel');
  jest.spyOn(notifee, 'getChannels').mockResolvedValueOnce([
    { id: 'alarm_fire_v1', name: 'Alarms (fire)' },
    { id: 'status_v1', name: 'Status' },
    { id: 'other', name: 'Other' },
  ]);
  const presenter = createPresenter();

  presenter.setChannelNames({
    alarm: 'Alarme',
    call: 'Anrufe',
    task: 'Aufträge',
    warning: 'Warnungen',
    status: 'Status',
  });
  await presenter.cancel(REQUEST.id);

  expect(createChannel.mock.calls).toEqual([
    [{ id: 'alarm_fire_v1', name: 'Alarme (fire)', importance: AndroidImportance.HIGH }],
  ]);
});

it('runs a cancel only after the preceding post', async () => {
  const presenter = createPresenter();
  const cancel = jest.spyOn(notifee, 'cancelNotification');

  await Promise.all([presenter.post(REQUEST), presenter.cancel(REQUEST.id)]);

  expect(cancel.mock.invocationCallOrder[0]).toBeGreaterThan(
    notifeeModule.displayNotification.mock.invocationCallOrder[0],
  );
});

it('schedules a notification whose time has already passed', async () => {
  await createPresenter().schedule(REQUEST, -1000);

  expect(notifeeModule.createTriggerNotification).toHaveBeenCalledTimes(1);
});

it('holds a press from a cold start until the processes have subscribed', async () => {
  const presenter = createPresenter();
  const listeners = [jest.fn(), jest.fn()];

  const handling = onBackgroundEvent.mock.lastCall[0](createPressEvent('default'));
  listeners.forEach(presenter.subscribe);
  await handling;

  for (const listener of listeners)
    expect(listener).toHaveBeenCalledWith(expect.objectContaining({ route: REQUEST.route }));
});

it('reports no route for an action that does not open the app', async () => {
  const listener = jest.fn();
  createPresenter().subscribe(listener);

  await onBackgroundEvent.mock.lastCall[0](createPressEvent('silence'));

  expect(listener).toHaveBeenCalledWith(
    expect.objectContaining({ actionId: 'silence', route: undefined }),
  );
});

if (Platform.OS === 'android') {
  it('reports a press once if it is both an event and the initial notification', async () => {
    const event = createPressEvent('default');
    notifeeModule.getInitialNotification.mockResolvedValueOnce(event.detail);
    const listener = jest.fn();
    createPresenter().subscribe(listener);
    await waitUntil(() => listener.mock.calls.length > 0);

    await onBackgroundEvent.mock.lastCall[0](event);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('gives a channel its sound by name, under a versioned id', async () => {
    await createPresenter().post({ ...REQUEST, sound: 'fire' });

    expect(notifeeModule.createChannel).toHaveBeenCalledWith(
      expect.objectContaining({ id: 'alarm_fire_v1', sound: 'fire' }),
    );
  });
} else {
  it.each([true, false])(
    'posts a critical alert only if the build setting is on (%s)',
    async isEnabled => {
      iosSettings.KlaxaCriticalAlerts = isEnabled;

      await createPresenter().post({ ...REQUEST, sound: 'fire', isCritical: true });

      const [{ ios }] = notifeeModule.displayNotification.mock.lastCall;
      expect(ios.interruptionLevel).toBe(isEnabled ? 'critical' : 'timeSensitive');
    },
  );
}
