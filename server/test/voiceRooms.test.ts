import { createHmac, randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createSchemaParser } from '../src/api/apiDocument.js';
import type { Schemas } from '../src/api/types.js';
import { createTestSystem, type TestSystem, type TestUser } from './support/testSystem.js';

type JoinRequest = Schemas['VoiceJoinRequest'];

const parseRoom = createSchemaParser('VoiceRoom');
const parseIceConfiguration = createSchemaParser('IceConfiguration');
const RESPONDER = { groupNames: ['security'] };
const CHANNEL: JoinRequest = { kind: 'channel', subjectId: 'security' };
const TURN = { urls: ['turn:turn.hospital.example:3478'], secret: 'a-secret-of-16-characters' };

function requestJoin(system: TestSystem, user: TestUser, body: JoinRequest, id = randomUUID()) {
  return system.request(user.token).put(`/voice/participants/${id}`).send(body);
}

async function joinRoom(system: TestSystem, user: TestUser, body: JoinRequest) {
  const id = randomUUID();
  const response = await requestJoin(system, user, body, id).expect(200);
  return { id, path: `/voice/participants/${id}`, room: parseRoom(response.body) };
}

async function raiseFire(system: TestSystem, fields: Partial<Schemas['AlarmInput']> = {}) {
  const alarm = await system.raiseAlarm({ type: 'fire', priority: 1, ...fields });
  return { kind: 'conference', subjectId: alarm.id } as const;
}

async function createRoomOfTwo(request?: JoinRequest) {
  const system = await createTestSystem();
  const first = await system.addConnectedUser(RESPONDER);
  const second = await system.addConnectedUser(RESPONDER, await system.startServer());
  const body = request ?? (await raiseFire(system));
  return {
    system,
    body,
    first: { ...first, participant: await joinRoom(system, first, body) },
    second: { ...second, participant: await joinRoom(system, second, body) },
  };
}

function createSignal(senderId: string, recipientId: string) {
  return { type: 'voice.signal', senderId, recipientId, generation: 1, sdp: 'v=0', candidates: [] };
}

describe('TURN credentials', () => {
  it('signs a username that expires in 24 h with the site secret', async () => {
    const system = await createTestSystem({ site: { voice: { turn: TURN } } });
    const user = await system.addSignedInUser();

    const response = await system.request(user.token).get('/voice/ice-configuration').expect(200);

    const { username = '', credential } = parseIceConfiguration(response.body).iceServers[0] ?? {};
    const [expirySec, userId] = username.split(':');
    expect(userId).toBe(user.id);
    expect(Math.round((Number(expirySec) - Date.now() / 1000) / 3600)).toBe(24);
    expect(credential).toBe(createHmac('sha1', TURN.secret).update(username).digest('base64'));
  });

  it('lists no ICE server for a site without TURN', async () => {
    const system = await createTestSystem();
    const user = await system.addSignedInUser();

    const response = await system.request(user.token).get('/voice/ice-configuration');

    expect(response.body).toEqual({ iceServers: [], iceTransportPolicy: 'all' });
  });
});

describe('fire conference', () => {
  it('returns the room with the acknowledgement', async () => {
    const system = await createTestSystem();
    const { client } = await system.addConnectedUser(RESPONDER);

    const result = await client.respond('ack', (await raiseFire(system)).subjectId);

    expect(result.alarm?.conferenceRoom).toBe('policy:fire');
  });

  it('returns 404 to a user who is not a recipient', async () => {
    const { system, body } = await createRoomOfTwo();
    const outsider = await system.addSignedInUser({ groupNames: ['ward'] });

    expect((await requestJoin(system, outsider, body)).status).toBe(404);
  });

  it('shares a room between the alarms of one policy, unless the source names one', async () => {
    const { system, first } = await createRoomOfTwo();
    const third = await system.addSignedInUser(RESPONDER);

    const shared = await joinRoom(system, third, await raiseFire(system));
    const named = await joinRoom(system, third, await raiseFire(system, { conferenceRoom: 'B' }));

    expect(shared.room.id).toBe(first.participant.room.id);
    expect(named.room.participants).toHaveLength(1);
  });

  it('keeps the room of a cleared alarm until its last participant leaves', async () => {
    const { system, body, first, second } = await createRoomOfTwo();
    await system.request(system.apiKey).post(`/alarms/${body.subjectId}/clear`).expect(200);
    await system.request(first.token).delete(first.participant.path).expect(204);

    const rejoined = await joinRoom(system, first, body);
    await system.request(first.token).delete(rejoined.path).expect(204);
    await system.request(second.token).delete(second.participant.path).expect(204);

    expect(rejoined.room.participants).toHaveLength(2);
    expect((await requestJoin(system, first, body)).body).toMatchObject({
      code: 'conferenceEnded',
    });
  });

  it('relays a signal to a participant on the other server', async () => {
    const { first, second } = await createRoomOfTwo();
    const signal = createSignal(first.participant.id, second.participant.id);

    first.client.send(signal);

    expect(await second.client.waitForFrame('voice.signal')).toEqual(signal);
  });

  it("drops a signal whose senderId is not the session's", async () => {
    const { system, first, second } = await createRoomOfTwo();
    const outsider = await system.addConnectedUser();

    outsider.client.send(createSignal(first.participant.id, second.participant.id));
    outsider.client.send({ type: 'ping', sequence: 1 });
    await outsider.client.waitForFrame('pong');
    await system.flushDelivery();

    expect(second.client.getFrames('voice.signal')).toEqual([]);
  });

  it('removes a participant whose presence has expired', async () => {
    const { system, first, second } = await createRoomOfTwo();
    const participantId = second.participant.id;

    await system.db.query('UPDATE voice_participants SET expires_at = now() WHERE id = $1', [
      participantId,
    ]);
    const { room } = await first.client.waitForFrame(
      'voice.room',
      frame => frame.room.version > second.participant.room.version,
    );
    second.client.send({ type: 'voice.presence', participantId, isMicrophoneOn: false });

    expect(room.participants.map(({ id }) => id)).toEqual([first.participant.id]);
    expect(await second.client.waitForFrame('voice.removed')).toMatchObject({ participantId });
  });
});

describe('PBX bridge', () => {
  async function createResponders(count: number, bridgeExtensions: string[]) {
    const system = await createTestSystem({ site: { voice: { bridgeExtensions } } });
    const responder = await system.addConnectedUser(RESPONDER);
    for (let index = 1; index < count; index++) await system.addUser(RESPONDER);
    await system.db.query('UPDATE users SET is_on_duty = true');
    return { system, responder };
  }

  it.each([
    { count: 8, extensions: ['8900'], expectedExtension: undefined },
    { count: 9, extensions: ['8900'], expectedExtension: '8900' },
    { count: 9, extensions: [], expectedExtension: undefined },
  ])(
    'selects $expectedExtension of $extensions for $count recipients',
    async ({ count, extensions, expectedExtension }) => {
      const { system, responder } = await createResponders(count, extensions);

      const { room } = await joinRoom(system, responder, await raiseFire(system));

      expect(room.bridgeExtension).toBe(expectedExtension);
    },
  );

  it('uses the mesh when every bridge is taken', async () => {
    const { system, responder } = await createResponders(9, ['8900']);
    await joinRoom(system, responder, await raiseFire(system));

    const other = await joinRoom(
      system,
      responder,
      await raiseFire(system, { conferenceRoom: 'B' }),
    );

    expect(other.room.bridgeExtension).toBeUndefined();
  });

  it('moves the room to the mesh when a participant cannot reach the bridge', async () => {
    const { system, responder } = await createResponders(9, ['8900']);
    const body = await raiseFire(system);
    const bridged = await joinRoom(system, responder, body);

    const { room } = await joinRoom(system, responder, { ...body, isBridgeUnreachable: true });

    expect([room.id, room.bridgeExtension]).toEqual([bridged.room.id, undefined]);
  });
});

describe('push to talk', () => {
  it("lists the channels of the user's groups with their participant counts", async () => {
    const { system } = await createRoomOfTwo(CHANNEL);
    const user = await system.addSignedInUser({ groupNames: ['ward', 'security'] });

    const response = await system.request(user.token).get('/voice/channels');

    expect(response.body).toEqual({
      items: [
        { name: 'security', participantCount: 2 },
        { name: 'ward', participantCount: 0 },
      ],
    });
  });

  it("returns 404 for another group's channel", async () => {
    const system = await createTestSystem();
    const user = await system.addSignedInUser({ groupNames: ['ward'] });

    expect((await requestJoin(system, user, CHANNEL)).status).toBe(404);
  });

  it('grants one of two simultaneous requests to different servers', async () => {
    const { system, first, second } = await createRoomOfTwo(CHANNEL);

    const responses = await Promise.all(
      [first, second].map(({ token, participant }, index) =>
        system.request(token, system.servers[index]).put(`${participant.path}/floor`),
      ),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it.each([
    ['60 s', `UPDATE voice_rooms SET floor_expires_at = floor_expires_at - interval '60 s'`],
    ['12 s of silence', `UPDATE voice_participants SET last_seen_at = now() - interval '12 s'`],
  ])('frees the floor after %s', async (_cause, statement) => {
    const { system, first, second } = await createRoomOfTwo(CHANNEL);
    await system.request(first.token).put(`${first.participant.path}/floor`).expect(200);

    await system.db.query(statement);
    const response = await system.request(second.token).put(`${second.participant.path}/floor`);

    expect(parseRoom(response.body).floorParticipantId).toBe(second.participant.id);
  });

  it('lets only the holder release the floor', async () => {
    const { system, first, second } = await createRoomOfTwo(CHANNEL);
    const firstFloor = `${first.participant.path}/floor`;
    const secondFloor = `${second.participant.path}/floor`;
    await system.request(first.token).put(firstFloor).expect(200);

    await system.request(second.token).delete(firstFloor).expect(204);
    await system.request(second.token).put(secondFloor).expect(409);
    await system.request(first.token).delete(firstFloor).expect(204);

    expect((await system.request(second.token).put(secondFloor)).status).toBe(200);
  });
});
