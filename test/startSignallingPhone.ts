import { createFakeClock } from '../dev/fakes/clock';
import { startPushDelivery } from '../src/app/runtime/startPushDelivery';
import { startRuntime } from '../src/app/runtime/startRuntime';
import { selectAlarm } from '../src/entities/alarm';
import { loadSettings } from '../src/entities/settings';
import { loadSoundRules } from '../src/entities/sound-rule';
import { startAnnunciation } from '../src/features/annunciate-alarm';
import { startDeliverySupervision } from '../src/features/supervise-delivery';
import { restoreSessions, startRecordSync } from '../src/features/sync-records';
import type { ApiSchemas } from '../src/shared/api';
import { advanceClock } from './advanceClock';
import { createTestDevice } from './createTestDevice';
import { linkReducer } from './link/startLinkRuntime';
import { signInToStandIn, StandInSystem } from './stand-in';
import { waitUntil } from './waitUntil';

type Alarm = ApiSchemas['Alarm'];

const PARTS = {
  reducer: linkReducer,
  loaders: [loadSettings, loadSoundRules, restoreSessions],
  processes: [startRecordSync, startPushDelivery, startAnnunciation, startDeliverySupervision],
};

export type SignallingPhone = Awaited<ReturnType<typeof startSignallingPhone>>;

/** The signalling processes of an on-duty phone in the background, on a manual clock. */
export async function startSignallingPhone() {
  const clock = createFakeClock();
  const device = await createTestDevice({ clock });
  device.appLifecycle.setForeground(false);
  const system = await StandInSystem.start({ clock });

  async function waitUntilStored(alarm: Alarm): Promise<Alarm> {
    await waitUntil(
      () =>
        selectAlarm(phone.runtime.store.getState(), system.id, alarm.id)?.version === alarm.version,
    );
    return alarm;
  }

  const phone = {
    device,
    system,
    runtime: await startRuntime(device, PARTS),
    raiseAlarm: (fields?: Partial<Alarm>) => waitUntilStored(system.raiseAlarm(fields)),
    updateAlarm: (id: string, changes: Partial<Alarm>) =>
      waitUntilStored(system.updateAlarm(id, changes)),
    advanceClock: (durationMs: number) => advanceClock(clock, durationMs),
    listSounds: () =>
      device.alarmPlayer.playedSounds.map(source =>
        'name' in source ? source.name : source.fileUri,
      ),
    listNotifications: () => [...device.notifications.posted.values()],
    /** Ends the process, runs `whileStopped`, and starts a new one with no recorded sounds. */
    async restart(whileStopped?: () => void) {
      phone.runtime.stop();
      whileStopped?.();
      device.alarmPlayer.playedSounds.length = 0;
      phone.runtime = await startRuntime(device, PARTS);
    },
    async stop() {
      phone.runtime.stop();
      await system.stop();
    },
  };
  await signInToStandIn(phone.runtime, system);
  return phone;
}
