import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, it } from 'vitest';
import { startTestSystem } from './support/testSystem.js';

const { system, stop } = await startTestSystem();
afterAll(stop);

describe('hello', () => {
  it('closes with 4401 for an unknown token', async () => {
    const client = await system.openSocket();
    client.sendHello('unknown');
    expect(await client.closed).toBe(4401);
  });

  it('closes with 4401 for an API key', async () => {
    const client = await system.openSocket();
    client.sendHello(system.apiKey);
    expect(await client.closed).toBe(4401);
  });

  it('closes with 4426 for another protocol version', async () => {
    const client = await system.openSocket();
    client.send({ type: 'hello', protocolVersion: 2 });
    expect(await client.closed).toBe(4426);
  });

  it.each(['not-a-uuid', `urn:uuid:${randomUUID()}`])(
    'closes with 4400 for the id %s',
    async id => {
      const { token } = await system.addSignedInUser();
      const client = await system.openSocket();
      client.sendHello(token, { alarmVersions: { [id]: 1 } });
      expect(await client.closed).toBe(4400);
      expect(client.getFrames('error')[0]?.detail).toContain('alarmVersions');
    },
  );

  it('closes with 4408 if no hello arrives', async () => {
    const client = await system.openSocket();
    client.send({ type: 'ping', sequence: 1 });
    expect(await client.waitForFrame('error')).toMatchObject({ code: 'helloRequired' });
    expect(await client.closed).toBe(4408);
  });
});

describe('frames', () => {
  it.each(['{', 'null', '[]', '{"type":1}', '{"type":"ping"}', '['.repeat(100_000)])(
    'answers malformed frame %# with an error and keeps the socket',
    async text => {
      const { client } = await system.addConnectedUser();
      client.socket.send(text);
      client.send({ type: 'ping', sequence: 7 });
      expect(await client.waitForFrame('error')).toMatchObject({ code: 'invalidFrame' });
      expect(await client.waitForFrame('pong')).toMatchObject({ sequence: 7 });
    },
  );

  it('ignores unknown frame types and fields', async () => {
    const { client } = await system.addConnectedUser();
    client.send({ type: 'future' });
    client.send({ type: 'ping', sequence: 1, future: true });
    await client.waitForFrame('pong');
    expect(client.getFrames('error')).toEqual([]);
  });

  it('refuses a malformed action by its actionId, so that the queue continues', async () => {
    const { client } = await system.addConnectedUser();
    const frame = { alarmId: randomUUID(), signalRound: 1, comment: 'x'.repeat(1001) };
    const result = await client.sendAction({ type: 'reject', ...frame });
    expect(result).toMatchObject({ status: 'refused', code: 'invalidFrame' });
    expect(result.detail).toMatch(/comment.*1000/);
  });

  it('processes a burst of frames in order', async () => {
    const { client } = await system.addConnectedUser();
    const sequences = Array.from({ length: 500 }, (_, index) => index);
    for (const sequence of sequences) client.send({ type: 'ping', sequence });
    await expect.poll(() => client.getFrames('pong').map(pong => pong.sequence)).toEqual(sequences);
  });

  it('closes with 1009 for a frame above 1 MB', async () => {
    const { client } = await system.addConnectedUser();
    client.send({ type: 'ping', sequence: 1, padding: 'x'.repeat(1024 * 1024) });
    expect(await client.closed).toBe(1009);
  });

  it('closes a socket that stops reading', async () => {
    const { id, client } = await system.addConnectedUser();
    const { connections } = system.server.context;
    const data = Buffer.from(JSON.stringify({ type: 'error', code: '', detail: 'x'.repeat(1e6) }));
    client.socket.pause();
    for (let count = 0; count < 50; count++) connections.listByUser(id)[0]?.sendEncoded(data);
    await expect.poll(() => connections.listByUser(id)).toHaveLength(0);
  });
});
