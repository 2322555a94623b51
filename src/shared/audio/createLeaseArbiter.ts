import type { AudioSessionMode, DeviceServices } from '../device';
import { AUDIO_USES, type AudioLease, type AudioLeaseOptions, type AudioUse } from './types';

interface LeaseRecord extends AudioLeaseOptions {
  use: AudioUse;
  /** Set once the holder was told that it is not active, so that it expects `onResume`. */
  isWaiting: boolean;
}

function getSessionMode(lease: LeaseRecord | undefined): AudioSessionMode {
  if (!lease || lease.use === 'video') return 'playback';
  if (lease.use === 'babyPhone') return 'recording';
  return (lease.isSpeakerOn ?? lease.use !== 'call') ? 'speaker' : 'earpiece';
}

export function createLeaseArbiter(
  device: Pick<DeviceServices, 'audioSession' | 'backgroundService' | 'crashReporter'>,
  onActiveUseChange: () => void,
) {
  const { audioSession, backgroundService, crashReporter } = device;
  /** Newest first. */
  let leases: LeaseRecord[] = [];
  let activeLease: LeaseRecord | undefined;
  let lastTransition = Promise.resolve();

  async function runReportingErrors(step: (() => unknown) | undefined) {
    try {
      await step?.();
    } catch (error) {
      crashReporter.reportError(error);
    }
  }

  const selectLease = () => AUDIO_USES.flatMap(use => leases.filter(lease => lease.use === use))[0];

  async function activateSelectedLease() {
    const previousLease = activeLease;
    if (previousLease && previousLease !== selectLease()) {
      activeLease = undefined;
      previousLease.isWaiting = true;
      await runReportingErrors(previousLease.onSuspend);
    }
    const lease = selectLease();
    activeLease = lease;
    await runReportingErrors(() => audioSession.setMode(getSessionMode(lease)));
    onActiveUseChange();
    if (lease?.isWaiting && lease === activeLease) {
      lease.isWaiting = false;
      // Not awaited: a handler that waits for another lease's activation would deadlock.
      void runReportingErrors(lease.onResume);
    }
  }

  // Transitions are serialised, so that one library has left the session before the next enters.
  function enqueueTransition(): Promise<void> {
    lastTransition = lastTransition.then(activateSelectedLease);
    return lastTransition;
  }

  function acquire(use: AudioUse, options: AudioLeaseOptions = {}): AudioLease {
    const lease: LeaseRecord = { ...options, use, isWaiting: false };
    const releaseService = use === 'video' ? undefined : backgroundService.acquire('microphone');
    leases = [lease, ...leases];
    return {
      activation: enqueueTransition().then(() => {
        lease.isWaiting = activeLease !== lease;
        return !lease.isWaiting;
      }),
      isActive: () => activeLease === lease,
      setSpeaker(isSpeakerOn) {
        lease.isSpeakerOn = isSpeakerOn;
        void enqueueTransition();
      },
      release() {
        leases = leases.filter(otherLease => otherLease !== lease);
        if (activeLease === lease) activeLease = undefined;
        releaseService?.();
        void enqueueTransition();
      },
    };
  }

  return { acquire, getActiveUse: () => activeLease?.use };
}
