import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { connect } from 'node:net';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { stringify } from 'yaml';
import credentials from '../dev/credentials.json';
import { expect, findFreePorts, test as base } from './support';

const HOST = '127.0.0.1';

interface Peer {
  port: number;
  /** Starts the program and waits until it listens on `port`. */
  start(command: string, commandArguments: string[]): Promise<ChildProcess>;
}

const test = base.extend<{ peer: Peer }>({
  peer: async ({ installation }, provide) => {
    const [port] = await findFreePorts(1);
    const children: ChildProcess[] = [];
    await provide({
      port,
      async start(command, commandArguments) {
        const child = spawn(command, commandArguments, { stdio: ['pipe', 'ignore', 'ignore'] });
        children.push(child);
        await once(child, 'spawn');
        await expect(async () => {
          const socket = connect(port, HOST);
          await once(socket, 'connect').finally(() => socket.destroy());
        }).toPass({ timeout: 60_000 });
        return child;
      },
    });
    await installation.stop();
    children.forEach(child => child.kill('SIGKILL'));
  },
});

test('Mosquitto: a retained message raises an alarm and a later one clears it', async ({
  installation,
  openPhone,
  peer,
}, testInfo) => {
  const configPath = testInfo.outputPath('mosquitto.conf');
  await writeFile(configPath, `listener ${peer.port} ${HOST}\nallow_anonymous true\n`);
  await peer.start('/usr/sbin/mosquitto', ['-c', configPath]);
  const publishPayload = (payload: string) =>
    promisify(execFile)('mosquitto_pub', [
      '-h',
      HOST,
      '-p',
      String(peer.port),
      '-q',
      '1',
      '-r',
      '-t',
      'lab/freezer',
      '-m',
      payload,
    ]);
  const phone = await openPhone('j.weber');
  await publishPayload('{"celsius": -12.5}');

  const point = {
    name: 'Freezer',
    topic: 'lab/+',
    valuePath: 'celsius',
    unit: '°C',
    highLimit: -18,
    offDelaySec: 0,
  };
  await installation.applySite({
    connectors: [
      { name: 'Lab', protocol: 'mqtt', url: `mqtt://${HOST}:${peer.port}`, points: [point] },
    ],
  });

  await expect(phone.getRow('Freezer above -18 °C')).toBeVisible();
  await publishPayload('{"celsius": -20}');
  await expect(phone.getText('No active alarms')).toBeVisible();
});

test('pymodbus: a float32 raises and clears an alarm beside a refused address', async ({
  installation,
  openPhone,
  peer,
}) => {
  // Debian's pymodbus is installed for the system interpreter only.
  const device = await peer.start('/usr/bin/python3', [
    join(__dirname, 'peers/modbus_device.py'),
    String(peer.port),
  ]);
  const phone = await openPhone('j.weber');
  const table = 'holdingRegister';
  const points = [
    {
      name: 'Boiler',
      table,
      address: 0,
      dataType: 'float32',
      wordOrder: 'lowFirst',
      highLimit: 90,
      offDelaySec: 0,
    },
    { name: 'Last register', table, address: 9 },
    { name: 'Unmapped register', table, address: 10 },
  ];
  await installation.applySite({
    connectors: [{ name: 'Boiler house', protocol: 'modbus', host: HOST, port: peer.port, points }],
  });

  device.stdin.write('93.7\n');

  await expect(phone.getRow('Boiler above 90')).toBeVisible();
  await expect(phone.getRow('Sensor fault: Unmapped register')).toBeVisible();
  await expect(phone.getRow('Last register')).toBeHidden();
  await phone.getRow('Boiler above 90').click();
  await expect(phone.getText(/^93\.7$/)).toBeVisible();
  device.stdin.write('71\n');
  await expect(phone.getText('back to normal before anyone answered')).toBeVisible();
});

test('Alertmanager: an alert fires and resolves', async ({
  installation,
  openPhone,
  peer,
}, testInfo) => {
  const configPath = testInfo.outputPath('alertmanager.yml');
  const webhook = {
    url: `${installation.primary.url}/webhooks/alertmanager`,
    http_config: { authorization: { credentials: credentials.apiKey } },
  };
  await writeFile(
    configPath,
    stringify({
      route: { receiver: 'klaxa', group_wait: '0s', group_interval: '1s' },
      receivers: [{ name: 'klaxa', webhook_configs: [webhook] }],
    }),
  );
  await peer.start('prometheus-alertmanager', [
    `--config.file=${configPath}`,
    `--storage.path=${testInfo.outputPath('data')}`,
    `--web.listen-address=${HOST}:${peer.port}`,
    '--cluster.listen-address=',
  ]);
  async function postAlert(times: { startsAt: string; endsAt?: string }) {
    const labels = { alertname: 'DiskFull', severity: 'warning', instance: 'pacs-1' };
    const response = await fetch(`http://${HOST}:${peer.port}/api/v2/alerts`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify([{ labels, annotations: { summary: 'Archive disk full' }, ...times }]),
    });
    expect(response.status).toBe(200);
  }
  const phone = await openPhone('j.weber');
  const startsAt = new Date().toISOString();

  await postAlert({ startsAt });
  await expect(phone.getRow('Archive disk full')).toContainText('pacs-1');

  await postAlert({ startsAt, endsAt: new Date().toISOString() });
  await expect(phone.getText('No active alarms')).toBeVisible();
});
