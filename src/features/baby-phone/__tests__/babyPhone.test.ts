import { randomUUID } from 'node:crypto';
import { combineSlices } from '@reduxjs/toolkit';
import { createFakeClock } from '../../../../dev/fakes/clock';
import { OFFLINE_STATE } from '../../../../dev/fakes/phone';
import { advanceClock } from '../../../../test/advanceClock';
import { createTestDevice } from '../../../../test/createTestDevice';
import { signInToStandIn, StandInSystem } from '../../../../test/stand-in';
import { waitUntil } from '../../../../test/waitUntil';
import { startRuntime } from '../../../app/runtime/startRuntime';
import { alarmsSlice } from '../../../entities/alarm';
import {
  babyPhoneSlice,
  parentConnectionChanged,
  type BabyMonitor,
} from '../../../entities/baby-monitor';
import { pendingActionsSlice } from '../../../entities/pending-action';
import { settingsSlice } from '../../../entities/settings';
import { connectionsSlice, systemsSlice } from '../../../entities/system';
import { tasksSlice } from '../../../entities/task';
import { restoreSessions, startRecordSync } from '../../sync-records';
import {
  loadBabyPhonePairing,
  pairWithListener,
  startBabyPhone,
  startListening,
  stopListening,
} from '..';

const PARTS = {
  reducer: combineSlices(
    alarmsSlice,
    babyPhoneSlice,
    connectionsSlice,
    pendingActionsSlice,
    settingsSlice,
    systemsSlice,
    tasksSlice,
  ),
  loaders: [restoreSessions, loadBabyPhonePairing],
  processes: [startRecordSync, startBabyPhone],
};

const QUIET_DBFS = -65;
const LOUD_DBFS = -20;
const MONITOR: BabyMonitor = {
  id: randomUUID(),
  version: 1,
  location: 'Room 214',
  state: 'listening',
  parents: [],
  noiseCount: 0,
  reportSequence: 0,
};

async function startPhone() {
  const clock = createFakeClock();
  const device = await createTestDevice({ clock });
  const system = await StandInSystem.start({ clock });
  for (const operation of ['PUT /baby-phone/listener', 'PUT /baby-phone/parent']) {
    system.routes.set(operation, () => ({ body: MONITOR }));
  }
  system.routes.set('GET /baby-phone/parent', () => ({ body: MONITOR }));
  const runtime = await startRuntime(device, PARTS);
  await signInToStandIn(runtime, system);
  return { device, system, runtime };
}

let phone: Awaited<ReturnType<typeof startPhone>>;

beforeEach(async () => {
  phone = await startPhone();
});

afterEach(async () => {
  phone.runtime.stop();
  await phone.system.stop();
});

const getState = () => phone.runtime.store.getState().babyPhone;

describe('listener', () => {
  beforeEach(async () => {
    await phone.runtime.dispatch(startListening(phone.system.id, 'Room 214'));
    await waitUntil(phone.device.levelMeter.isRunning);
  });

  async function emitLevel(dbfs: number, durationMs: number) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 100) {
      phone.device.levelMeter.emitSample({ dbfs, measure: 'rms' });
      await advanceClock(phone.device.clock, 100);
    }
  }

  const listReports = () =>
    phone.system.primary.receivedFrames.filter(frame => frame.type === 'babyPhone.report');

  it('reports an alert, the level and the battery after 3 s of noise', async () => {
    await emitLevel(LOUD_DBFS, 3100);

    await waitUntil(() => listReports().at(-1)?.noiseCount === 1);
    expect(listReports().at(-1)?.reading).toMatchObject({ levelDb: 80, batteryPercent: 82 });
  });

  it("ignores the phone's own alarm sound", async () => {
    phone.runtime.services.audio.startSignal({ priority: 1, sound: 'fire', repeatDelayMs: 0 });

    await emitLevel(LOUD_DBFS, 5000);

    await waitUntil(() => listReports().length >= 5);
    expect(listReports().at(-1)?.noiseCount).toBe(0);
  });

  it('reports a stopped microphone after 10 s of digital silence', async () => {
    await emitLevel(-160, 9900);
    expect(getState().listener?.isMicrophoneActive).toBe(true);

    await emitLevel(-160, 100);

    await waitUntil(() => listReports().length >= 10);
    expect(listReports().at(-1)?.reading.isMicrophoneActive).toBe(false);
  });

  it('releases the microphone during a call, and resumes afterwards', async () => {
    const lease = phone.runtime.services.audio.acquire('call');
    await lease.activation;
    expect(phone.device.levelMeter.isRunning()).toBe(false);

    lease.release();

    await waitUntil(phone.device.levelMeter.isRunning);
  });

  it('restarts the recorder every 5 min, which deletes its file', async () => {
    await emitLevel(QUIET_DBFS, 301_000);

    expect(phone.device.levelMeter.getStartCount()).toBe(2);
  });

  it('keeps the screen awake and the microphone open only until it stops', async () => {
    expect(phone.device.isScreenKeptAwake()).toBe(true);

    await phone.runtime.dispatch(stopListening());

    expect(phone.device.isScreenKeptAwake()).toBe(false);
    await waitUntil(() => phone.runtime.services.audio.getActiveUse() === undefined);
    expect(phone.device.levelMeter.isRunning()).toBe(false);
  });
});

describe('parent', () => {
  const pairParent = (code = '123456') =>
    phone.runtime.dispatch(pairWithListener(phone.system.id, code));
  const advanceTime = (durationMs: number) => advanceClock(phone.device.clock, durationMs);
  const getSoundCount = () => phone.device.alarmPlayer.playedSounds.length;

  async function sendUpdate(changes: Partial<BabyMonitor> = {}) {
    const monitor = { ...MONITOR, version: 2, ...changes };
    phone.system.broadcastFrame({ type: 'babyPhone.monitor', monitor });
    await waitUntil(() => getState().parent?.monitor.version === 2);
  }

  it.each(['123 456', '123-456', ' １２３４５６ '])(
    'sends the typed code "%s" as 123456',
    async code => {
      const bodies: string[] = [];
      phone.system.routes.set('PUT /baby-phone/parent', ({ body }) => {
        bodies.push(body);
        return { body: MONITOR };
      });

      await pairParent(code);

      expect(bodies).toEqual(['{"code":"123456"}']);
    },
  );

  it('sounds from 30 s after the last update until it is silenced', async () => {
    await pairParent();
    await advanceTime(10_000);
    await sendUpdate();

    await advanceTime(29_500);
    expect(getSoundCount()).toBe(0);
    await advanceTime(20_000);
    const soundCount = getSoundCount();
    expect(soundCount).toBeGreaterThan(2);

    phone.runtime.dispatch(parentConnectionChanged('lostSilenced'));
    await advanceTime(60_000);
    expect(getSoundCount()).toBe(soundCount);
  });

  it("leaves a disconnected listener to the server's alarm", async () => {
    await pairParent();
    await sendUpdate({ state: 'disconnected' });

    await advanceTime(90_000);

    expect([getSoundCount(), phone.device.notifications.posted.size]).toEqual([0, 0]);
  });

  it('sounds after a restart with no connection', async () => {
    await pairParent();
    phone.runtime.stop();
    phone.device.network.setState(OFFLINE_STATE);
    await phone.system.stop();
    phone.runtime = await startRuntime(phone.device, PARTS);

    await advanceTime(30_000);

    expect(getSoundCount()).toBe(1);
  });
});
