import { TextInput } from 'react-native';
import type { DeviceServices } from '../../src/shared/device';
import { createFakeDevice } from '../fakes/createFakeDevice';
import { createDevTelephonyClient } from '../fakes/fakeTelephony';
import { createFakeDeviceInfo } from '../fakes/phone';
import { createPreviewDialogServices } from './dialogs';
import { HtmlVideoView } from './HtmlVideoView';
import { IframeMapFrame } from './IframeMapFrame';
import { createPreviewNetwork } from './network';
import { createPreviewFileServices } from './photos';
import { createPreviewSecureStore, openPreviewDatabase } from './storage';
import { createPreviewVoiceServices } from './voice';

export async function createPreviewDevice() {
  const fakeDevice = createFakeDevice();
  const sipDevice = { ...fakeDevice, ...createPreviewNetwork(), ...createPreviewVoiceServices() };
  return {
    ...sipDevice,
    ...createPreviewDialogServices(),
    ...(await createPreviewFileServices()),
    createTelephonyClient: createDevTelephonyClient(sipDevice, fakeDevice.pbx),
    database: await openPreviewDatabase(),
    deviceInfo: createFakeDeviceInfo(navigator.language),
    secureStore: createPreviewSecureStore(),
    MapFrame: IframeMapFrame,
    SheetTextInput: TextInput,
    VideoView: HtmlVideoView,
  } satisfies DeviceServices;
}

export type PreviewDevice = Awaited<ReturnType<typeof createPreviewDevice>>;
