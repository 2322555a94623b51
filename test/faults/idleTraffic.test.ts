import { setUpTestBed, type TestBed } from '../link';
import { measureIdleTraffic } from '../link/measureIdleTraffic';

const HEARTBEAT_PACKET_COUNT = 2 * 2 * 720;

let testBed: TestBed;
setUpTestBed(instance => (testBed = instance), { isSignedIn: false });

it('uses less than 1 MB in an idle hour with two servers, TLS and TCP included', async () => {
  const { packetCount, totalByteCount } = await measureIdleTraffic(testBed);

  expect(packetCount).toBeGreaterThanOrEqual(HEARTBEAT_PACKET_COUNT);
  expect(totalByteCount).toBeLessThan(1_000_000);
}, 120_000);
