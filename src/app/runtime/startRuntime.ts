import {
  configureStore,
  createListenerMiddleware,
  type Reducer,
  type Store,
} from '@reduxjs/toolkit';
import { createApiClient, Realtime } from '../../shared/api';
import { createAudioManager } from '../../shared/audio';
import { migrateDatabase } from '../../shared/db';
import type { DeviceServices } from '../../shared/device';
import { createI18n } from '../../shared/i18n';
import { combineUnsubscribes } from '../../shared/lib';
import type { AppDispatch, AppServices, AppThunk, ProcessThunk } from '../../shared/store';

export interface RuntimeParts<State> {
  reducer: Reducer<State>;
  loaders: (() => AppThunk<State>)[];
  processes: (() => ProcessThunk<State>)[];
}

export interface StartedRuntime<State> {
  store: Store<State>;
  dispatch: AppDispatch;
  services: AppServices;
  stop(): void;
}

/** Creates the services and the store, runs the loaders in order, and starts the processes. */
export async function startRuntime<State>(
  device: DeviceServices,
  { reducer, loaders, processes }: RuntimeParts<State>,
): Promise<StartedRuntime<State>> {
  await migrateDatabase(device.database);

  const listeners = createListenerMiddleware({
    onError: error => device.crashReporter.reportError(error),
  });
  const realtime = new Realtime(device);
  const services: AppServices = {
    api: createApiClient(device, realtime),
    audio: createAudioManager(device),
    device,
    i18n: await createI18n(),
    listeners,
    realtime,
  };
  const store = configureStore({
    reducer,
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks walk the whole state on each action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listeners.middleware),
    // The default notifies subscribers on an animation frame, which never comes in the background.
    enhancers: getDefaultEnhancers => getDefaultEnhancers({ autoBatch: false }),
  });
  const dispatch: AppDispatch = store.dispatch;

  for (const createLoader of loaders) await dispatch(createLoader());
  const stop = combineUnsubscribes(...processes.map(createProcess => dispatch(createProcess())));
  device.backgroundService.stopIfUnused();

  return { store, dispatch, services, stop };
}
