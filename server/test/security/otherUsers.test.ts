import { randomUUID } from 'node:crypto';
import { afterAll, expect, it } from 'vitest';
import { startTestSystem } from '../support/testSystem.js';
import {
  appFrames,
  countEnumVariants,
  operations,
  type SampleOptions,
  type Schema,
} from './apiModel.js';
import {
  CONFIDENTIAL_TEXT,
  createOwnerRecords,
  ownerSite,
  readRecordRows,
  type OwnerRecord,
} from './ownerRecords.js';
import { createFrame, sendOperation } from './sendSamples.js';

/** The app invents these ids for the caller's own records, so they never name another's. */
const CALLER_CHOSEN_FIELDS = ['missedCheckInId'];

const { system, stop } = await startTestSystem({ site: ownerSite });
afterAll(stop);
const { owner, records } = await createOwnerRecords(system);

function getRecordId(fieldName: string, record: OwnerRecord): string {
  if (CALLER_CHOSEN_FIELDS.includes(fieldName)) return randomUUID();
  return ([record, ...records].find(({ kind }) => fieldName === `${kind}Id`) ?? record).id;
}

/** Every record, with every enum value, with and without the optional fields. */
function listVariants(schema: Schema): SampleOptions[] {
  return records.flatMap(record =>
    Array.from({ length: countEnumVariants(schema) }).flatMap((_, enumIndex) =>
      [false, true].map(hasOptionalFields => ({
        enumIndex,
        hasOptionalFields,
        getRecordId: (fieldName: string) => getRecordId(fieldName, record),
      })),
    ),
  );
}

const sessionOperations = operations.filter(item => item.credentialKinds.includes('sessionToken'));

it('reaches the records with these samples when the owner sends them', async () => {
  const readPaths = new Set<string>();
  for (const operation of sessionOperations.filter(({ method }) => method === 'get')) {
    for (const variant of listVariants(operation.inputSchema)) {
      const response = await sendOperation(system.request(owner.token), operation, variant);
      if (response.ok) readPaths.add(operation.path);
    }
  }
  const recordPaths = sessionOperations.filter(
    item => item.method === 'get' && item.path.includes('{'),
  );
  expect([...readPaths]).toEqual(expect.arrayContaining(recordPaths.map(({ path }) => path)));
});

it.each(sessionOperations.map(operation => [operation.title, operation] as const))(
  "%s neither reveals nor changes another user's records",
  async (_title, operation) => {
    const outsider = await system.addSignedInUser({ groupNames: ['security'] });
    const expectedRows = await readRecordRows(system, records);

    for (const variant of listVariants(operation.inputSchema)) {
      const response = await sendOperation(system.request(outsider.token), operation, variant);
      expect(response.status, response.text).toBeLessThan(500);
      expect(response.text ?? '').not.toMatch(/"detail":"\/(body|params|query)/);
      expect(response.text ?? '').not.toContain(CONFIDENTIAL_TEXT);
      if (operation.path.includes('{')) expect([204, 403, 404, 409]).toContain(response.status);
    }

    expect(await readRecordRows(system, records)).toEqual(expectedRows);
  },
);

it.each(appFrames.map(({ type, schema }) => [type, schema] as const))(
  "frame %s neither reveals nor changes another user's records",
  async (_type, schema) => {
    const { client } = await system.addConnectedUser({ groupNames: ['security'] });
    const expectedRows = await readRecordRows(system, records);

    for (const variant of listVariants(schema)) {
      const frame = createFrame(schema, variant);
      if (frame.actionId) await client.sendAction(frame);
      else client.send(frame);
    }
    client.send({ type: 'ping', sequence: -1 });
    await client.waitForFrame('pong', ({ sequence }) => sequence === -1);
    await system.flushDelivery();

    expect(JSON.stringify(client.frames)).not.toContain('invalidFrame');
    expect(JSON.stringify(client.frames)).not.toContain(CONFIDENTIAL_TEXT);
    expect(owner.client.getFrames('voice.signal')).toEqual([]);
    expect(await readRecordRows(system, records)).toEqual(expectedRows);
  },
);

it("discards another user's records that hello lists", async () => {
  const versions = Object.fromEntries(records.map(({ id }) => [id, 0]));
  const hello = { alarmVersions: versions, taskVersions: versions };

  const client = await system.connect(await system.addSignedInUser(), { hello });

  const [sync] = client.getFrames('sync');
  expect(sync).toMatchObject({ alarms: [], tasks: [] });
  expect(new Set(sync?.discardIds)).toEqual(new Set(Object.keys(versions)));
});
