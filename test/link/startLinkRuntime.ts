import { combineSlices } from '@reduxjs/toolkit';
import { startRuntime } from '../../src/app/runtime/startRuntime';
import { alarmsSlice } from '../../src/entities/alarm';
import { pendingActionsSlice } from '../../src/entities/pending-action';
import { connectionsSlice, systemsSlice } from '../../src/entities/system';
import {
  restoreSessions,
  startRecordSync,
  startWifiFallback,
} from '../../src/features/sync-records';
import type { DeviceServices } from '../../src/shared/device';

const reducer = combineSlices(alarmsSlice, connectionsSlice, pendingActionsSlice, systemsSlice);

/** The app's runtime with only the connection features, so that it runs in plain Node. */
export function startLinkRuntime(device: DeviceServices) {
  return startRuntime(device, {
    reducer,
    loaders: [restoreSessions],
    processes: [startRecordSync, startWifiFallback],
  });
}

export type LinkRuntime = Awaited<ReturnType<typeof startLinkRuntime>>;
