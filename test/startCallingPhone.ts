import { createFakeClock } from '../dev/fakes/clock';
import { startRuntime } from '../src/app/runtime/startRuntime';
import { selectCallRecords, selectCurrentCall, selectLine } from '../src/entities/call';
import { selectHasDirectory } from '../src/entities/contact';
import { startTelephony } from '../src/features/start-call';
import { loadFavourites, startContactSync } from '../src/features/sync-contacts';
import { restoreSessions, startRecordSync } from '../src/features/sync-records';
import type { ApiSchemas } from '../src/shared/api';
import { FALLBACK_DIAL_PLAN } from '../src/shared/dial-plan';
import { advanceClock } from './advanceClock';
import { createTestDevice } from './createTestDevice';
import { linkReducer } from './link/startLinkRuntime';
import { signInToStandIn, StandInSystem } from './stand-in';
import { waitUntil } from './waitUntil';

const PARTS = {
  reducer: linkReducer,
  loaders: [loadFavourites, restoreSessions],
  processes: [startContactSync, startTelephony, startRecordSync],
};

export type CallingPhone = Awaited<ReturnType<typeof startCallingPhone>>;

/** The call and contact processes of a signed-in phone, with the stand-in PBX and a manual clock. */
export async function startCallingPhone() {
  const clock = createFakeClock();
  const device = await createTestDevice({ clock });
  const system = await StandInSystem.start({ clock });
  const settings: ApiSchemas['TelephonySettings'] = {
    dialPlan: { ...FALLBACK_DIAL_PLAN, country: 'DE', trunkPrefix: '0' },
    sipAccount: {
      webSocketUrls: ['wss://pbx.test'],
      domain: 'pbx.test',
      realm: 'pbx.test',
      username: '4231',
      authUsername: '4231',
      ha1: 'first-digest',
      displayName: 'Mia Keller',
    },
  };
  const directory: ApiSchemas['Directory'] = {
    revision: '1',
    onDutyUserIds: [],
    entries: [{ id: 'ana', kind: 'person', name: 'Ana Costa', numbers: ['4127'] }],
  };
  system.routes.set('GET /telephony/settings', () => ({ body: settings }));
  system.routes.set('GET /directory', ({ url }) => {
    const isCurrent = url.searchParams.get('revision') === directory.revision;
    return { body: isCurrent ? { ...directory, entries: undefined } : directory };
  });

  const waitUntilReady = () =>
    waitUntil(
      () =>
        selectLine(phone.getState(), system.id).status === 'registered' &&
        selectHasDirectory(phone.getState()),
    );
  const phone = {
    device,
    system,
    settings,
    directory,
    runtime: await startRuntime(device, PARTS),
    getState: () => phone.runtime.store.getState(),
    getCall: () => selectCurrentCall(phone.getState()),
    getRecords: () => selectCallRecords(phone.getState()),
    advanceClock: (durationMs: number) => advanceClock(clock, durationMs),
    async restart() {
      phone.runtime.stop();
      phone.runtime = await startRuntime(device, PARTS);
      await waitUntilReady();
    },
    async stop() {
      phone.runtime.stop();
      await system.stop();
    },
  };
  await signInToStandIn(phone.runtime, system);
  await waitUntilReady();
  return phone;
}
