import type { DeviceServices } from '../../shared/device';
import { LOADERS, PROCESSES } from './processes';
import { rootReducer, type RootState } from './rootReducer';
import { startRuntime, type StartedRuntime } from './startRuntime';

export type Runtime = StartedRuntime<RootState>;

/** Creates everything that must outlive the screens. One runtime serves the UI and the background. */
export function createRuntime(device: DeviceServices): Promise<Runtime> {
  return startRuntime(device, { reducer: rootReducer, loaders: LOADERS, processes: PROCESSES });
}
