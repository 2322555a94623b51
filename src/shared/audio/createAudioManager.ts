import type { DeviceServices } from '../device';
import { createLeaseArbiter } from './createLeaseArbiter';
import { createSignalScheduler } from './createSignalScheduler';
import type { AudioManager, SignalMode } from './types';

type AudioDevice = Pick<
  DeviceServices,
  'alarmPlayer' | 'audioSession' | 'backgroundService' | 'clock' | 'crashReporter'
>;

export function createAudioManager(device: AudioDevice): AudioManager {
  const vibrationOnlyHolds = new Set<symbol>();
  const scheduler = createSignalScheduler(device, getSignalMode);
  const arbiter = createLeaseArbiter(device, scheduler.updatePlayback);

  function getSignalMode(): SignalMode {
    if (vibrationOnlyHolds.size > 0) return 'vibrationOnly';
    const use = arbiter.getActiveUse();
    return use === 'call' || use === 'conference' ? use : 'full';
  }

  return {
    ...arbiter,
    startSignal: scheduler.startSignal,
    isSignalAudible: scheduler.isSignalAudible,
    getSignalMode,
    playTone(name) {
      if (vibrationOnlyHolds.size === 0) device.alarmPlayer.playTone(name);
    },
    holdVibrationOnly() {
      const hold = Symbol('vibrationOnlyHold');
      vibrationOnlyHolds.add(hold);
      scheduler.updatePlayback();
      return () => {
        vibrationOnlyHolds.delete(hold);
        scheduler.updatePlayback();
      };
    },
  };
}
