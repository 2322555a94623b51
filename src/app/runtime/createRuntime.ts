import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';
import { createApiClient, Realtime } from '../../shared/api';
import { createAudioManager } from '../../shared/audio';
import { migrateDatabase } from '../../shared/db';
import type { DeviceServices } from '../../shared/device';
import { createI18n } from '../../shared/i18n';
import { combineUnsubscribes } from '../../shared/lib';
import type { AppDispatch, AppServices } from '../../shared/store';
import { LOADERS, PROCESSES } from './processes';
import { rootReducer, type RootState } from './rootReducer';

export interface Runtime {
  store: Store<RootState>;
  dispatch: AppDispatch;
  services: AppServices;
  stop(): void;
}

/** Creates everything that must outlive the screens. One runtime serves the UI and the background. */
export async function createRuntime(device: DeviceServices): Promise<Runtime> {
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
    reducer: rootReducer,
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

  for (const createLoader of LOADERS) await dispatch(createLoader());
  const stop = combineUnsubscribes(...PROCESSES.map(createProcess => dispatch(createProcess())));

  return { store, dispatch, services, stop };
}
