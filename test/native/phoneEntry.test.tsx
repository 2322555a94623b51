import { alarmModule, notifeeModule } from './mockNativeLibraries';
import { setImmediate } from 'node:timers/promises';
import { act, renderAsync, screen } from '@testing-library/react-native';
import { createAudioPlayer } from 'expo-audio';
import { AppRegistry, AppState, DeviceEventEmitter, Platform } from 'react-native';
import type { Runtime } from '../../src/app/runtime';
import { selectActiveAlarms } from '../../src/entities/alarm';
import { signInToStandIn, StandInSystem } from '../stand-in';
import { waitUntil } from '../waitUntil';

const STARTUP_TIMEOUT_MS = 900_000;
const RENDER_TIMEOUT_MS = 120_000;
const FIRE = {
  type: 'fire',
  priority: 1,
  responseMode: 'all',
  message: 'Smoke detected',
  location: 'Kitchen',
} as const;
const isAndroid = Platform.OS === 'android';

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
let runtime: Runtime;
let system: StandInSystem;

/** Waits for the notification of `alarmId`, and returns it as Notifee passed it to the OS. */
async function waitForNotification(alarmId: string) {
  const findNotification = () =>
    notifeeModule.displayNotification.mock.calls
      .map(([notification]) => notification)
      .find(({ id }) => id.endsWith(alarmId));
  await waitUntil(findNotification);
  return findNotification();
}

/** Delivers a press the way that each OS does while the app is in the background. */
async function pressNotification(notification: object, actionId = 'default') {
  // Imported here, so that only the entry loads Notifee, as on a phone.
  const { EventType } = require('@notifee/react-native');
  const type = actionId === 'default' ? EventType.PRESS : EventType.ACTION_PRESS;
  const event = { type, detail: { notification, pressAction: { id: actionId } } };
  if (isAndroid) {
    const [, provideTask] = registerHeadlessTask.mock.calls.find(
      ([key]) => key === 'app.notifee.notification-event',
    );
    await provideTask()(event);
  } else {
    DeviceEventEmitter.emit('app.notifee.notification-event-background', event);
  }
}

function findIosPlayer(fileName: string) {
  const { calls, results } = jest.mocked(createAudioPlayer).mock;
  return results[calls.findLastIndex(([{ uri }]) => uri === `file:///Klaxa.app/${fileName}`)]
    ?.value;
}

beforeAll(async () => {
  AppState.currentState = 'background';
  require('../../index');
  runtime = await jest.mocked(require('../../src/app').registerApp).mock.results[0].value;
  system = await StandInSystem.start();
  await signInToStandIn(runtime, system);
}, STARTUP_TIMEOUT_MS);

afterEach(async () => {
  await act(async () => {
    for (const id of system.alarms.keys()) system.clearAlarm(id);
    await waitUntil(() => selectActiveAlarms(runtime.store.getState()).length === 0);
  });
});

afterAll(async () => {
  runtime.stop();
  await system.stop();
});

// index.js discards the runtime, so the real registerApp is wrapped to record it.
jest.mock('../../src/app', () => ({
  registerApp: jest.fn(jest.requireActual('../../src/app').registerApp),
}));

it('keeps the process running on duty', () => {
  if (isAndroid) {
    expect(alarmModule.startService).toHaveBeenLastCalledWith(
      'On duty: ready for alarms',
      'St. Anna Hospital',
      false,
      false,
    );
  } else {
    expect(findIosPlayer('silence.wav').loop).toBe(true);
  }
});

it('schedules the watchdog notification with the OS', async () => {
  await waitUntil(() => notifeeModule.createTriggerNotification.mock.calls.length > 0);

  const [notification, trigger] = notifeeModule.createTriggerNotification.mock.lastCall;
  expect(notification.title).toBe('Not receiving alarms');
  expect(trigger.timestamp).toBeGreaterThan(Date.now());
});

it.each(['ack', 'reject'])(
  'sends %s from a notification action with no screen mounted',
  async type => {
    const { id: alarmId } = system.raiseAlarm();

    await pressNotification(await waitForNotification(alarmId), type);

    await waitUntil(() => system.alarms.get(alarmId)?.ownResponse);
    expect(system.appliedActions.at(-1)).toMatchObject({ type, alarmId });
  },
);

it('asks for the PIN before it queues the answer to an alarm that requires it', async () => {
  const { id } = system.raiseAlarm({ requiresPin: true });

  const pressing = pressNotification(await waitForNotification(id), 'ack');
  await waitUntil(() => runtime.store.getState().pin.request);
  runtime.dispatch({ type: 'pin/verificationEnded' });
  await pressing;

  expect(selectActiveAlarms(runtime.store.getState())).toMatchObject([{ state: 'new' }]);
});

it('ignores the answer on the notification of an earlier round', async () => {
  const { id } = system.raiseAlarm();
  const staleNotification = await waitForNotification(id);
  system.updateAlarm(id, { signalRound: 2 });
  await waitUntil(() => selectActiveAlarms(runtime.store.getState())[0].signalRound === 2);

  await pressNotification(staleNotification, 'ack');
  await setImmediate();

  expect(selectActiveAlarms(runtime.store.getState())).toMatchObject([{ state: 'new' }]);
});

it('keeps markup in a location as text', async () => {
  const { id } = system.raiseAlarm({ location: 'R&D <b>2' });

  const { body } = await waitForNotification(id);

  expect(body).toBe(isAndroid ? 'R&amp;D &lt;b&gt;2' : 'R&D <b>2');
});

it(
  'acceptance check 2: a fire alarm in the background sounds, and its notification opens Alarm Detail',
  async () => {
    const { id } = system.raiseAlarm(FIRE);

    const notification = await waitForNotification(id);

    expect(notification).toMatchObject({ title: 'Fire · Priority 1', body: 'Kitchen' });
    if (isAndroid) {
      expect(alarmModule.playSound).toHaveBeenLastCalledWith('fire', 1);
      expect(notification.android.fullScreenAction.launchActivity).toBe(
        'com.klaxa.alarm.LockScreenActivity',
      );
    } else {
      expect(findIosPlayer('fire.wav').play).toHaveBeenCalled();
      expect(notification.ios).toMatchObject({
        sound: 'fire.wav',
        interruptionLevel: 'timeSensitive',
      });
    }

    await pressNotification(notification);
    const [, provideApp] = registerComponent.mock.calls.find(([name]) => name === 'Klaxa');
    const App = provideApp();
    await renderAsync(<App />);

    expect(
      await screen.findByRole('heading', { name: 'Alarm' }, { timeout: RENDER_TIMEOUT_MS }),
    ).toBeOnTheScreen();
    expect(screen.getByText(FIRE.message)).toBeOnTheScreen();
    expect(screen.queryByText('Silence for 30 s')).toBeNull();
  },
  STARTUP_TIMEOUT_MS,
);
