import { createServer, type RequestListener } from 'node:http';
import { WIFI_STATE } from '../../../../dev/fakes/phone';
import { setUpTestBed, type TestBed } from '../../../../test/link';
import { startTlsTerminator } from '../../../../test/link/tls';
import { listenOnLoopback } from '../../../../test/listenOnLoopback';
import { diagnoseTransportError, probeServer } from '../http/probeServer';

let testBed: TestBed;
setUpTestBed(instance => (testBed = instance), { isSignedIn: false });

async function startHttpServer(listener: RequestListener): Promise<string> {
  const server = createServer(listener);
  testBed.resources.push({ stop: async () => server.close().closeAllConnections() });
  return `http://127.0.0.1:${await listenOnLoopback(server)}`;
}

function startPageServer(status: number): Promise<string> {
  return startHttpServer((_request, response) =>
    response.writeHead(status, { 'Content-Type': 'text/html' }).end('<html></html>'),
  );
}

it('identifies a Klaxa server', async () => {
  expect(await probeServer(testBed.device, testBed.system.primary.url)).toMatchObject({
    systemId: testBed.system.id,
  });
});

it.each([
  [200, 'notKlaxaServer'],
  [404, 'notKlaxaServer'],
  [502, 'unreachable'],
  [511, 'captivePortal'],
])('diagnoses a page with status %i as %s', async (status, diagnosis) => {
  expect(await probeServer(testBed.device, await startPageServer(status))).toMatchObject({
    diagnosis,
  });
});

it('diagnoses a redirect to a page on another host as a captive portal', async () => {
  const portalUrl = await startPageServer(200);
  const url = await startHttpServer((_request, response) =>
    response.writeHead(302, { Location: portalUrl }).end(),
  );

  expect(await probeServer(testBed.device, url)).toMatchObject({ diagnosis: 'captivePortal' });
});

it('diagnoses a self-signed certificate', async () => {
  const terminator = await startTlsTerminator(testBed.system.primary.url);
  testBed.resources.push(terminator);

  expect(await probeServer(testBed.device, terminator.url)).toMatchObject({
    diagnosis: 'untrustedCertificate',
  });
});

it.each([
  'java.security.cert.CertPathValidatorException: Trust anchor for certification path not found.',
  'Hostname alarm.example not verified',
  'The certificate for this server is invalid.',
  'Das Zertifikat für diesen Server ist ungültig.',
  'The operation couldn’t be completed. (OSStatus error -9807.)',
])('recognises the platform message %s as a certificate error', message => {
  expect(diagnoseTransportError(message, WIFI_STATE)).toBe('untrustedCertificate');
});

it('attributes a certificate error to a captive portal that the platform has detected', () => {
  const network = { ...WIFI_STATE, isCaptivePortal: true };

  expect(diagnoseTransportError('The certificate is invalid', network)).toBe('captivePortal');
});
