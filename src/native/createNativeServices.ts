import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { DeviceServices } from '../shared/device';
import { createAppLifecycle } from './appLifecycle';
import { createBiometrics } from './biometrics';
import { createClock } from './clock';
import { openDatabase } from './database';
import { createDeviceInfo } from './deviceInfo';
import { createFileServices } from './files';
import { createHaptics } from './haptics';
import { createLocationServices } from './location';
import { createNetworkMonitor } from './networkMonitor';
import { createPermissions } from './permissions';
import { createPhotoServices } from './photos';
import { createSecureStore } from './secureStore';
import { openSocket } from './socket';
import { createVoiceServices } from './voice';

export function createNativeServices() {
  const clock = createClock();
  return {
    ...createFileServices(),
    ...createLocationServices(clock),
    ...createPhotoServices(),
    ...createVoiceServices(),
    appLifecycle: createAppLifecycle(),
    biometrics: createBiometrics(),
    clock,
    database: openDatabase(),
    deviceInfo: createDeviceInfo(),
    haptics: createHaptics(),
    network: createNetworkMonitor(),
    openSocket,
    permissions: createPermissions(),
    secureStore: createSecureStore(),
    SheetTextInput: BottomSheetTextInput,
  } satisfies Partial<DeviceServices>;
}
