import type { SourceEvent, SupervisedDevice } from './sourceEvent.js';

const SUPERVISION_KEY_PREFIX = '$connection/';

/** The device key of a connector that talks to a single peer. */
export const PEER_DEVICE_KEY = 'peer';

export function listSupervisedPeers(config: {
  name: string;
  silenceTimeoutSec?: number;
}): SupervisedDevice[] {
  const { name, silenceTimeoutSec } = config;
  return silenceTimeoutSec ? [{ key: PEER_DEVICE_KEY, name, silenceTimeoutSec }] : [];
}

export function getSupervisionPointKey(device: SupervisedDevice): string {
  return SUPERVISION_KEY_PREFIX + device.key;
}

export function isSupervisionPointKey(pointKey: string): boolean {
  return pointKey.startsWith(SUPERVISION_KEY_PREFIX);
}

/** Clears the device's silence alarm and restarts its deadline. */
export function createHeartbeatEvent(
  { silencePriority }: { silencePriority: number },
  device: SupervisedDevice,
): SourceEvent {
  return {
    pointKey: getSupervisionPointKey(device),
    condition: 'normal',
    silenceTimeoutSec: device.silenceTimeoutSec,
    description: { name: device.name, priority: silencePriority, offDelaySec: 0 },
  };
}
