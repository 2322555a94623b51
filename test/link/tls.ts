import { generateKeyPairSync, sign } from 'node:crypto';
import {
  createServer as createTcpServer,
  connect as connectTcp,
  type Server,
  type Socket,
} from 'node:net';
import { connect as connectTls, createServer as createTlsServer } from 'node:tls';
import { listenOnLoopback } from '../listenOnLoopback';

const DER_TAGS = {
  integer: 0x02,
  bitString: 0x03,
  oid: 0x06,
  utf8: 0x0c,
  time: 0x17,
  sequence: 0x30,
  set: 0x31,
};

function encodeDer(tag: keyof typeof DER_TAGS, ...contents: Buffer[]): Buffer {
  const body = Buffer.concat(contents);
  const length = body.length < 0x80 ? [body.length] : [0x81, body.length];
  return Buffer.concat([Buffer.from([DER_TAGS[tag], ...length]), body]);
}

/** A minimal Ed25519 certificate for `localhost`, so that no private key is committed. */
function createSelfSignedCertificate(): { key: string; cert: string } {
  const { publicKey, privateKey } = generateKeyPairSync('ed25519');
  const algorithm = encodeDer('sequence', encodeDer('oid', Buffer.from('2b6570', 'hex')));
  const commonName = encodeDer(
    'sequence',
    encodeDer('oid', Buffer.from('550403', 'hex')),
    encodeDer('utf8', Buffer.from('localhost')),
  );
  const name = encodeDer('sequence', encodeDer('set', commonName));
  const validity = ['200101000000Z', '491231000000Z'].map(time =>
    encodeDer('time', Buffer.from(time)),
  );
  const body = encodeDer(
    'sequence',
    encodeDer('integer', Buffer.from([1])),
    algorithm,
    name,
    encodeDer('sequence', ...validity),
    name,
    publicKey.export({ type: 'spki', format: 'der' }),
  );
  const signature = encodeDer('bitString', Buffer.from([0]), sign(null, body, privateKey));
  const certificate = encodeDer('sequence', body, algorithm, signature).toString('base64');
  return {
    key: String(privateKey.export({ type: 'pkcs8', format: 'pem' })),
    cert: `-----BEGIN CERTIFICATE-----\n${certificate}\n-----END CERTIFICATE-----\n`,
  };
}

async function startRelay(server: Server, event: string, connectTarget: () => Socket) {
  const sockets = new Set<Socket>();
  server.on(event, (source: Socket) => {
    const target = connectTarget();
    for (const socket of [source, target]) {
      sockets.add(socket.setNoDelay());
      socket.on('error', () => [source, target].forEach(end => end.destroy()));
    }
    source.pipe(target).pipe(source);
  });
  const port = await listenOnLoopback(server);
  const stop = async () => {
    server.close();
    sockets.forEach(socket => socket.destroy());
  };
  return { port, stop };
}

const getLoopbackTarget = (url: string) => ({ host: '127.0.0.1', port: Number(new URL(url).port) });

/** Serves a test's own plain server over TLS with a self-signed certificate. */
export async function startTlsTerminator(targetUrl: string) {
  const credentials = createSelfSignedCertificate();
  const { port, stop } = await startRelay(createTlsServer(credentials), 'secureConnection', () =>
    connectTcp(getLoopbackTarget(targetUrl)),
  );
  return { url: `https://127.0.0.1:${port}`, certificate: credentials.cert, stop };
}

/** Accepts plain connections and forwards them over TLS, trusting only `certificate`. */
export async function startTlsClientRelay(targetUrl: string, certificate: string) {
  const { port, stop } = await startRelay(createTcpServer(), 'connection', () =>
    connectTls({ ...getLoopbackTarget(targetUrl), ca: certificate, servername: 'localhost' }),
  );
  return { url: `http://127.0.0.1:${port}`, stop };
}
