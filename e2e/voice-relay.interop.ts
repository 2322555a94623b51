import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { expect, findFreePorts, SAMPLE_ALARMS, test as base, type Phone } from './support';
import {
  expectAudibleCount,
  LOUD_AMPLITUDE,
  setMicrophoneTone,
  waitForPeers,
} from './support/voice';

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires the destructuring
  siteSections: async ({}, provide, testInfo) => {
    const [port] = await findFreePorts(1);
    const secret = randomBytes(16).toString('hex');
    // prettier-ignore
    const coturn = spawn('turnserver', [
      '-n', '--listening-ip=127.0.0.1', '--relay-ip=127.0.0.1', `--listening-port=${port}`,
      '--realm=klaxa.test', '--use-auth-secret', `--static-auth-secret=${secret}`,
      '--allow-loopback-peers', '--no-tls', '--no-dtls', '--no-cli', '--no-rfc5780',
      '--log-file=stdout', `--pidfile=${testInfo.outputPath('coturn.pid')}`,
      `--db=${testInfo.outputPath('coturn.db')}`,
    ], { stdio: 'ignore' });
    await once(coturn, 'spawn');
    const turn = { urls: [`turn:127.0.0.1:${port}`], secret, isRelayOnly: true };
    await provide({ voice: { turn } });
    if (coturn.kill('SIGKILL')) await once(coturn, 'exit');
  },
});

function getCandidateTypes(phone: Phone) {
  return phone.page.evaluate(async () => {
    const [connection] = window.klaxa.device.playingConnections;
    const stats = await connection.getStats();
    const transport = [...stats.values()].find(entry => entry.type === 'transport');
    const pair = stats.get(transport.selectedCandidatePairId);
    return [pair.localCandidateId, pair.remoteCandidateId].map(id => stats.get(id).candidateType);
  });
}

test("a conference is audible relay-only through coturn, with the server's credentials", async ({
  installation,
  openPhone,
}) => {
  const phones = [await openPhone('m.keller'), await openPhone('j.weber')];
  await installation.raiseAlarm(SAMPLE_ALARMS.fire);
  for (const phone of phones) {
    await setMicrophoneTone(phone, LOUD_AMPLITUDE);
    await phone.press('Acknowledge');
    await phone.press('Open mic');
  }

  for (const phone of phones) {
    await waitForPeers(phone, 1);
    await expectAudibleCount(phone, 1);
    expect(await getCandidateTypes(phone)).toEqual(['relay', 'relay']);
  }
});
