import { once } from 'node:events';
import { createServer, get, type RequestListener } from 'node:http';

/**
 * The OpenAPI validator finishes loading during its first request. This sends that request through
 * a temporary loopback listener, so that the first alarm after a start does not wait for it.
 */
export async function warmUpApp(handleRequest: RequestListener): Promise<void> {
  const server = createServer(handleRequest);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  try {
    const address = server.address();
    if (!address || typeof address === 'string') throw new Error('The server has no TCP address');
    await new Promise((resolve, reject) => {
      const options = { host: address.address, port: address.port, path: '/system', agent: false };
      get(options, response => response.resume().on('close', resolve)).on('error', reject);
    });
  } finally {
    server.close();
  }
}
