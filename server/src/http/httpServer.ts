import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer, type IncomingMessage, type Server } from 'node:http';
import { createServer as createTlsServer, Server as TlsServer } from 'node:https';
import { createSecureContext, type SecureContextOptions } from 'node:tls';
import type { Express } from 'express';
import { attributeToSettings, type Config } from '../config.js';
import { createMessageClasses } from './messageClasses.js';

const SHUTDOWN_TIMEOUT_MS = 5000;
/** Longer than the 60 s of common proxies, so that a request never meets a closing socket. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
/** Every phone reconnects at once after a restart. */
const LISTEN_BACKLOG = 4096;

/** Returns undefined if TLS is not configured. */
export async function readTlsOptions(config: Config): Promise<SecureContextOptions | undefined> {
  const { TLS_CERT_FILE, TLS_KEY_FILE } = config;
  if (!TLS_CERT_FILE || !TLS_KEY_FILE) return undefined;
  const options = {
    cert: await attributeToSettings('TLS_CERT_FILE', () => readFile(TLS_CERT_FILE)),
    key: await attributeToSettings('TLS_KEY_FILE', () => readFile(TLS_KEY_FILE)),
  };
  return attributeToSettings('TLS_CERT_FILE, TLS_KEY_FILE', () => {
    // createSecureContext() accepts an empty file, and every handshake then fails.
    if (options.cert.length === 0 || options.key.length === 0) throw new Error('a file is empty');
    createSecureContext(options);
    return options;
  });
}

export function createHttpServer(
  config: Config,
  tlsOptions: SecureContextOptions | undefined,
  app: Express,
): Server {
  const options = {
    keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS,
    ...createMessageClasses(app),
    ...tlsOptions,
  };
  const server: Server = tlsOptions ? createTlsServer(options) : createServer(options);
  // Not an Express mount path: the OpenAPI validator matches the request's original URL.
  function removeBasePath(request: IncomingMessage): void {
    const { url = '' } = request;
    if (url.startsWith(`${config.BASE_PATH}/`)) request.url = url.slice(config.BASE_PATH.length);
  }
  return server.on('upgrade', removeBasePath).on('request', removeBasePath).on('request', app);
}

/** Resolves with the server's base URL. */
export async function startListening(server: Server, config: Config): Promise<string> {
  server.listen({ port: config.PORT, host: config.HOST, backlog: LISTEN_BACKLOG });
  await attributeToSettings('HOST, PORT', () => once(server, 'listening'));
  const address = server.address();
  if (!address || typeof address === 'string') throw new Error('The server has no TCP address');
  const scheme = server instanceof TlsServer ? 'https' : 'http';
  const host = address.family === 'IPv6' ? `[${address.address}]` : address.address;
  return `${scheme}://${host}:${address.port}${config.BASE_PATH}`;
}

/** Uses the current files for new connections. Invalid files leave the old certificate in use. */
export async function reloadCertificate(server: Server, config: Config): Promise<void> {
  const tlsOptions = await readTlsOptions(config);
  if (tlsOptions && server instanceof TlsServer) server.setSecureContext(tlsOptions);
}

/** Lets requests in flight finish, up to SHUTDOWN_TIMEOUT_MS. */
export async function closeHttpServer(server: Server): Promise<void> {
  const idleTimer = setInterval(() => server.closeIdleConnections(), 50);
  const forceTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(server.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(forceTimer);
}
