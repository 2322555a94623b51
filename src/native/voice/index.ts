import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import type { DeviceServices } from '../../shared/device';
import { createLevelMeter } from './levelMeter';
import { loadWebRtc } from './webRtc';

export function createVoiceServices() {
  return {
    keepScreenAwake: () => {
      activateKeepAwake();
      return deactivateKeepAwake;
    },
    levelMeter: createLevelMeter(),
    loadWebRtc,
  } satisfies Partial<DeviceServices>;
}
