import { readFileSync } from 'node:fs';
import { NativeModules, TurboModuleRegistry } from 'react-native';
import { waitUntil } from '../../../test/waitUntil';
import type { WifiState } from '../specs/NativeWifiRoute';

const CELLULAR_ROUTE = {
  type: 'cellular',
  isConnected: true,
  details: { isConnectionExpensive: true },
};
const WIFI_ROUTE = {
  type: 'wifi',
  isConnected: true,
  details: { isConnectionExpensive: false, ipAddress: '10.0.0.20' },
};

const nativeNetInfo = {
  configure: jest.fn(),
  getCurrentState: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
let wifiState: WifiState;
const nativeWifiRoute = {
  getWifiState: () => wifiState,
  setBinding: (isBound: boolean) => (wifiState = { ...wifiState, isBound }),
  onWifiChange: jest.fn(),
};

beforeAll(() => {
  NativeModules.RNCNetInfo = nativeNetInfo;
  jest.spyOn(TurboModuleRegistry, 'get').mockReturnValue(nativeWifiRoute);
});

/** The real NetInfo library on a stand-in for its native module. */
async function createMonitor(route: object, wifi: Partial<WifiState> = {}) {
  nativeNetInfo.getCurrentState.mockResolvedValue(route);
  wifiState = { isConnected: true, isBound: false, isCaptivePortal: false, ...wifi };
  const monitor = require('../networkMonitor').createNetworkMonitor();
  await waitUntil(() => monitor.getState().type !== 'other');
  return monitor;
}

it('reports Wi-Fi without probing the internet', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('No internet'));
  const monitor = await createMonitor(WIFI_ROUTE);

  expect(monitor.getState()).toMatchObject({
    type: 'wifi',
    ipAddress: '10.0.0.20',
    isMetered: false,
  });
  expect(fetchSpy).not.toHaveBeenCalled();
});

it('reports a Wi-Fi that the default route avoids, and binds to it', async () => {
  const monitor = await createMonitor(CELLULAR_ROUTE);
  expect(monitor.getState()).toEqual({ type: 'cellular', isMetered: true, wifiRoute: 'unused' });

  monitor.setWifiBinding(true);

  expect(monitor.getState()).toMatchObject({ type: 'wifi', isMetered: false, wifiRoute: 'bound' });
});

it("reports the platform's captive portal detection", async () => {
  const monitor = await createMonitor(WIFI_ROUTE, { isCaptivePortal: true });

  expect(monitor.getState().isCaptivePortal).toBe(true);
});

const readSource = (path: string) => readFileSync(`android/app/src/main/${path}`, 'utf8');

it('lets the Android app request a Wi-Fi', () => {
  expect(readSource('AndroidManifest.xml')).toContain('permission.CHANGE_NETWORK_STATE');
});

it('lets the Android app trust a CA that the user installed', () => {
  expect(readSource('AndroidManifest.xml')).toContain('"@xml/network_security_config"');
  expect(readSource('res/xml/network_security_config.xml')).toContain(
    '<certificates src="user" />',
  );
});
