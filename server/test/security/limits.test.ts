import sharp from 'sharp';
import { afterAll, expect, it, vi } from 'vitest';
import { sendEncodedFrame } from '../../src/realtime/connections.js';
import { startTestSystem, testAlarmInput } from '../support/testSystem.js';
import { SAMPLE_IMAGE } from './sendSamples.js';

const MEGABYTE = 1024 * 1024;

const { system, stop } = await startTestSystem();
afterAll(stop);
const nurse = await system.addConnectedUser({ groupNames: ['ward'] });

function postAlarm(body: object | string) {
  return system.request(system.apiKey).post('/alarms').type('json').send(body);
}

async function postImage(file: Buffer, alarmId?: string) {
  return system
    .request(nurse.token)
    .post('/attachments')
    .field({ parentType: 'alarm', parentId: alarmId ?? (await system.raiseAlarm()).id })
    .attach('file', file, 'photo');
}

it('accepts a JSON body of 1 MB, and names the limit past it', async () => {
  const json = JSON.stringify(testAlarmInput);
  await postAlarm(json.padEnd(MEGABYTE)).expect(201);
  await postAlarm(json.padEnd(MEGABYTE + 1)).expect(413, /body.*1048576/);
});

it('accepts a frame of 1 MB, and closes with 1009 past it', async () => {
  const client = await system.connect(nurse);
  const json = JSON.stringify({ type: 'ping', sequence: 1 });
  client.socket.send(json.padEnd(MEGABYTE));
  await client.waitForFrame('pong');
  client.socket.send(json.padEnd(MEGABYTE + 1));
  expect(await client.closed).toBe(1009);
});

it.each([
  ['message', 2000],
  ['location', 200],
])('accepts an alarm %s of %i characters, and names the limit past it', async (field, limit) => {
  await postAlarm({ ...testAlarmInput, [field]: 'ü'.repeat(limit) }).expect(201);
  const response = await postAlarm({ ...testAlarmInput, [field]: 'ü'.repeat(limit + 1) }).expect(
    400,
  );
  expect(response.body.detail).toMatch(new RegExp(`${field}.*${limit}`));
});

it('accepts a comment of 1,000 characters, and names the limit past it', async () => {
  const comment = {
    type: 'comment.add',
    parentType: 'alarm',
    parentId: (await system.raiseAlarm()).id,
  };
  const atLimit = await nurse.client.sendAction({ ...comment, text: 'ü'.repeat(1000) });
  const pastLimit = await nurse.client.sendAction({ ...comment, text: 'ü'.repeat(1001) });
  expect(atLimit.status).toBe('applied');
  expect(pastLimit).toMatchObject({
    status: 'refused',
    detail: expect.stringMatching(/text.*1000/),
  });
});

it('accepts an image of 10 MB, and names the limit past it', async () => {
  const padImage = (size: number) => Buffer.concat([SAMPLE_IMAGE], size);
  expect((await postImage(padImage(10 * MEGABYTE))).status).toBe(201);
  expect((await postImage(padImage(10 * MEGABYTE + 1))).body.detail).toMatch(/file.*10485760/);
});

it('accepts an image of 50 megapixels, and names the limit past it', async () => {
  const createImage = (height: number) =>
    sharp({ create: { width: 10_000, height, channels: 3, background: 'red' } })
      .jpeg()
      .toBuffer();
  expect((await postImage(await createImage(5000))).status).toBe(201);
  expect((await postImage(await createImage(5001))).body.detail).toMatch(/file.*50000000/);
});

it('accepts 10 images for one item, and names the limit past them', async () => {
  const { id } = await system.raiseAlarm();
  for (let count = 0; count < 10; count++)
    expect((await postImage(SAMPLE_IMAGE, id)).status).toBe(201);
  expect((await postImage(SAMPLE_IMAGE, id)).body).toMatchObject({
    status: 409,
    detail: expect.stringContaining('10'),
  });
});

it('accepts a hello after 9 s, and closes with 4408 after 10 s without one', async () => {
  const startMs = performance.now();
  const [punctualClient, lateClient] = await Promise.all([
    system.openSocket(),
    system.openSocket(),
  ]);
  // This timer and the server's share one event loop, so load cannot change their order.
  setTimeout(() => punctualClient.sendHello(nurse.token), 9000 - (performance.now() - startMs));

  await punctualClient.waitForFrame('sync');
  expect(await lateClient.closed).toBe(4408);
  expect(punctualClient.socket.readyState).toBe(punctualClient.socket.OPEN);
});

it.each([
  [4 * MEGABYTE, 'open'],
  [4 * MEGABYTE + 1, 'closing'],
])('leaves a socket with %i unsent bytes %s', async (unsentByteCount, expectedState) => {
  const { socket } = await system.openSocket();
  vi.spyOn(socket, 'bufferedAmount', 'get').mockReturnValue(unsentByteCount);
  sendEncodedFrame(socket, Buffer.from('{}'));
  expect(socket.readyState === socket.OPEN ? 'open' : 'closing').toBe(expectedState);
});

it("refuses a dedupeKey that would merge with the server's own alarms", async () => {
  await postAlarm({ ...testAlarmInput, dedupeKey: 'klaxa:coverage:ward' }).expect(400, /dedupeKey/);
});
