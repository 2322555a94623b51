import { combineSlices } from '@reduxjs/toolkit';
import { createFakeClock } from '../dev/fakes/clock';
import { OFFLINE_STATE, WIFI_STATE } from '../dev/fakes/phone';
import { startRuntime } from '../src/app/runtime/startRuntime';
import { alarmsSlice } from '../src/entities/alarm';
import { pendingActionsSlice } from '../src/entities/pending-action';
import { loadSettings, settingsSlice } from '../src/entities/settings';
import { selectSiteData, siteDataSlice } from '../src/entities/site-data';
import { connectionsSlice, selectConnectionStatus, systemsSlice } from '../src/entities/system';
import { tasksSlice } from '../src/entities/task';
import {
  loadLoneWorker,
  loneWorkerSlice,
  startLoneWorkerProtection,
} from '../src/features/protect-lone-worker';
import { restoreSessions, startRecordSync } from '../src/features/sync-records';
import { loadSiteData, startSiteDataSync } from '../src/features/sync-site-data';
import type { ApiSchemas } from '../src/shared/api';
import { navigationSlice } from '../src/shared/navigation';
import { advanceClock } from './advanceClock';
import { createTestDevice } from './createTestDevice';
import { signInToStandIn, StandInSystem } from './stand-in';
import { waitUntil } from './waitUntil';

const PARTS = {
  reducer: combineSlices(
    alarmsSlice,
    connectionsSlice,
    loneWorkerSlice,
    navigationSlice,
    pendingActionsSlice,
    settingsSlice,
    siteDataSlice,
    systemsSlice,
    tasksSlice,
  ),
  loaders: [loadSettings, restoreSessions, loadSiteData, loadLoneWorker],
  processes: [startRecordSync, startSiteDataSync, startLoneWorkerProtection],
};

const SETTINGS: ApiSchemas['LoneWorkerSettings'] = {
  graceSec: 60,
  maxIntervalMin: 5,
  positionRetentionHours: 24,
  accessPoints: [
    { bssid: '02:4b:4c:00:00:01', room: 'Boiler room', floor: -1, lat: 47, lng: 8, accuracyM: 15 },
  ],
};

export type WorkerPhone = Awaited<ReturnType<typeof startWorkerPhone>>;

/** The lone worker processes on a manual clock, at a site whose interval is 5 minutes. */
export async function startWorkerPhone() {
  const clock = createFakeClock();
  const device = await createTestDevice({ clock });
  const system = await StandInSystem.start({ clock, hasStandby: false });
  const reports: ApiSchemas['WorkerReport'][] = [];
  system.routes.set('GET /lone-worker/settings', () => ({ body: SETTINGS }));
  system.routes.set('GET /site-map', () => ({ body: {} }));
  system.routes.set('PUT /lone-worker/position', ({ body }) => {
    reports.push(JSON.parse(body));
    return { status: 204 };
  });

  const phone = {
    device,
    system,
    reports,
    runtime: await startRuntime(device, PARTS),
    getState: () => phone.runtime.store.getState(),
    advanceClock: (durationMs: number) => advanceClock(clock, durationMs),
    listActions: (type: string) => system.appliedActions.filter(frame => frame.type === type),
    listSounds: () => device.alarmPlayer.playedSounds.map(sound => 'name' in sound && sound.name),
    /** Until this is called, the status request fails and the phone relies on action results. */
    setServerStatus(status: Omit<ApiSchemas['LoneWorkerStatus'], 'timestamp'>) {
      system.routes.set('GET /lone-worker', () => ({
        body: { ...status, timestamp: system.getTimestamp() },
      }));
    },
    async goOffline() {
      await system.primary.stop();
      device.network.setState(OFFLINE_STATE);
      await waitUntil(
        () => selectConnectionStatus(phone.getState(), system.id).state === 'offline',
      );
    },
    async goOnline() {
      await system.primary.start();
      device.network.setState(WIFI_STATE);
    },
    /** Ends the process, and starts a new one after `downtimeMs` of wall-clock time. */
    async restart(downtimeMs: number) {
      phone.runtime.stop();
      clock.shiftWallClock(downtimeMs);
      system.clockShiftMs += downtimeMs;
      phone.runtime = await startRuntime(device, PARTS);
      await phone.advanceClock(1);
    },
    async stop() {
      phone.runtime.stop();
      await system.stop();
    },
  };
  await signInToStandIn(phone.runtime, system);
  await waitUntil(() => selectSiteData(phone.getState(), system.id));
  return phone;
}
