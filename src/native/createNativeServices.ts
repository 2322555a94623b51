import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { DeviceServices } from '../shared/device';
import { createAlertServices } from './alerts';
import { createAppLifecycle } from './appLifecycle';
import { createBiometrics } from './biometrics';
import { createClock } from './clock';
import { createCrashReporter } from './crashReporter';
import { openDatabase } from './database';
import { createDeviceInfo } from './deviceInfo';
import { createDialogServices } from './dialogs';
import { createFileServices } from './files';
import { createHaptics } from './haptics';
import { createIncomingLinks } from './incomingLinks';
import { createLocationServices } from './location';
import { createNetworkMonitor } from './networkMonitor';
import { createPermissions } from './permissions';
import { createPhotoServices } from './photos';
import { createSecureStore } from './secureStore';
import { openSocket } from './socket';
import { createTelephonyServices } from './telephony';
import { createVideoServices } from './video';
import { createVoiceServices } from './voice';

export function createNativeServices(): DeviceServices {
  // First, so that it reports an error in any other adapter.
  const crashReporter = createCrashReporter();
  const appLifecycle = createAppLifecycle();
  const clock = createClock();
  const network = createNetworkMonitor();
  const voiceServices = createVoiceServices();
  return {
    ...createAlertServices(appLifecycle, crashReporter),
    ...createDialogServices(),
    ...createFileServices(),
    ...createLocationServices(clock),
    ...createPhotoServices(),
    ...createTelephonyServices({ ...voiceServices, clock, crashReporter, network, openSocket }),
    ...createVideoServices(),
    ...voiceServices,
    appLifecycle,
    biometrics: createBiometrics(),
    clock,
    crashReporter,
    database: openDatabase(),
    deviceInfo: createDeviceInfo(),
    haptics: createHaptics(),
    incomingLinks: createIncomingLinks(),
    network,
    openSocket,
    permissions: createPermissions(),
    secureStore: createSecureStore(),
    SheetTextInput: BottomSheetTextInput,
  };
}
