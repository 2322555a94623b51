import { useEffect, useImperativeHandle, type ComponentProps } from 'react';
import type {
  DevicePosition,
  LocationProvider,
  MapFrame,
  PositionRequest,
} from '../../src/shared/device';

export interface LocationScenario {
  gps?: DevicePosition;
  network?: DevicePosition;
  bssid?: string;
}

/** Positions in and around the dev hospital. */
export const LOCATION_SCENARIOS = {
  outdoors: { gps: { lat: 47.39952, lng: 8.50031, accuracyM: 8, source: 'gps' } },
  boilerRoom: { bssid: '02:4b:4c:00:00:01' },
  networkOnly: { network: { lat: 47.40012, lng: 8.49968, accuracyM: 35, source: 'wifi' } },
  offSite: { gps: { lat: 47.4502, lng: 8.5618, accuracyM: 12, source: 'gps' } },
  noSignal: {},
} satisfies Record<string, LocationScenario>;

export function createFakeLocation() {
  let scenario: LocationScenario = LOCATION_SCENARIOS.outdoors;
  let backgroundHoldCount = 0;
  const requests: PositionRequest[] = [];
  const provider: LocationProvider = {
    async readPosition(request) {
      requests.push(request);
      return scenario[request.provider];
    },
    readBssid: async () => scenario.bssid,
    holdBackgroundAccess() {
      backgroundHoldCount += 1;
      return () => void (backgroundHoldCount -= 1);
    },
  };
  return {
    ...provider,
    requests,
    hasBackgroundAccess: () => backgroundHoldCount > 0,
    setScenario(nextScenario: LocationScenario) {
      scenario = nextScenario;
    },
  };
}

/** Draws nothing. The browser preview replaces it with the real map page. */
export function FakeMapFrame({ ref, onLoad }: ComponentProps<MapFrame>) {
  useImperativeHandle(ref, () => ({ postMessage: () => undefined }));
  useEffect(onLoad, [onLoad]);
  return null;
}
