import type { FaultProxy } from './FaultProxy';
import type { TestBed } from './TestBed';
import { startTlsClientRelay, startTlsTerminator } from './tls';

const HOUR_MS = 3_600_000;
const STEP_MS = 5000;
/** IPv6 and TCP with timestamps. */
const PACKET_HEADER_BYTE_COUNT = 72;

/** Puts each of the system's servers behind TLS, with a proxy on the encrypted part. */
export async function routeThroughTls(testBed: TestBed): Promise<FaultProxy[]> {
  const proxies: FaultProxy[] = [];
  for (const server of testBed.system.profile.servers) {
    const terminator = await startTlsTerminator(testBed.system[server.role].url);
    const proxy = await testBed.addProxy(terminator.url);
    const relay = await startTlsClientRelay(proxy.url, terminator.certificate);
    testBed.resources.push(terminator, relay);
    server.url = relay.url;
    proxies.push(proxy);
  }
  return proxies;
}

/**
 * Measures one idle hour on the manual clock. TLS bytes are counted on the wire. Packet headers are
 * calculated for the worst case, in which each packet gets an acknowledgement of its own.
 */
export async function measureIdleTraffic(testBed: TestBed) {
  const proxies = await routeThroughTls(testBed);
  await testBed.signIn();
  await testBed.advanceUntil(() =>
    testBed.status.servers.every(server => server.roundTripMs !== undefined),
  );
  proxies.forEach(proxy => proxy.chunkSizes.splice(0));

  for (let elapsedMs = 0; elapsedMs < HOUR_MS; elapsedMs += STEP_MS) {
    testBed.clock.advance(STEP_MS);
    await testBed.flushSockets();
  }
  const chunkSizes = proxies.flatMap(proxy => proxy.chunkSizes);
  const tlsByteCount = chunkSizes.reduce((sum, size) => sum + size, 0);
  const headerByteCount = chunkSizes.length * 2 * PACKET_HEADER_BYTE_COUNT;
  return {
    packetCount: chunkSizes.length,
    tlsByteCount,
    totalByteCount: tlsByteCount + headerByteCount,
  };
}
