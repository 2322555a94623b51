import { combineSlices, type Action } from '@reduxjs/toolkit';
import { startRuntime } from '../../src/app/runtime/startRuntime';
import { alarmsSlice } from '../../src/entities/alarm';
import { callsSlice } from '../../src/entities/call';
import { contactsSlice } from '../../src/entities/contact';
import { pendingActionsSlice } from '../../src/entities/pending-action';
import { settingsSlice } from '../../src/entities/settings';
import { soundRulesSlice } from '../../src/entities/sound-rule';
import { connectionsSlice, systemsSlice } from '../../src/entities/system';
import { tasksSlice } from '../../src/entities/task';
import { uploadsSlice } from '../../src/entities/upload';
import { voiceSlice } from '../../src/entities/voice-room';
import { annunciationSlice, startAnnunciation } from '../../src/features/annunciate-alarm';
import {
  restoreSessions,
  startRecordSync,
  startWifiFallback,
} from '../../src/features/sync-records';
import type { DeviceServices } from '../../src/shared/device';
import { navigationSlice } from '../../src/shared/navigation';
import type { ProcessThunk } from '../../src/shared/store';

export const linkReducer = combineSlices(
  alarmsSlice,
  annunciationSlice,
  callsSlice,
  connectionsSlice,
  contactsSlice,
  navigationSlice,
  pendingActionsSlice,
  settingsSlice,
  soundRulesSlice,
  systemsSlice,
  tasksSlice,
  uploadsSlice,
  voiceSlice,
);

/** The app's runtime with only the connection and annunciation features, so that it runs in Node. */
export function startLinkRuntime(
  device: DeviceServices,
  onAction: (action: Action) => void,
  { hasAnnunciation = true } = {},
) {
  const startRecordingActions =
    (): ProcessThunk =>
    (_dispatch, _getState, { listeners }) =>
      listeners.startListening({ predicate: () => true, effect: action => onAction(action) });

  return startRuntime(device, {
    reducer: linkReducer,
    loaders: [restoreSessions],
    processes: [
      startRecordingActions,
      startRecordSync,
      startWifiFallback,
      ...(hasAnnunciation ? [startAnnunciation] : []),
    ],
  });
}

export type LinkRuntime = Awaited<ReturnType<typeof startLinkRuntime>>;
