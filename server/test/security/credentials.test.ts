import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, it } from 'vitest';
import { revokeApiKey, storeApiKey } from '../../src/auth/apiKeys.js';
import { generateSecret } from '../../src/auth/secrets.js';
import { queryRows } from '../../src/db/database.js';
import { startTestSystem } from '../support/testSystem.js';
import { appFrames, operations } from './apiModel.js';
import { createFrame, sendOperation } from './sendSamples.js';

const { system, stop } = await startTestSystem();
afterAll(stop);

async function createToken(invalidatingStatement: string): Promise<string> {
  const { id, token } = await system.addSignedInUser();
  await system.db.query(invalidatingStatement, [id]);
  return token;
}

async function createRevokedKey(): Promise<string> {
  const key = generateSecret();
  await storeApiKey(system.db, 'Revoked', key);
  await revokeApiKey(system.db, 'Revoked');
  return key;
}

const invalidCredentials = Object.entries({
  'an unknown credential': generateSecret(),
  'a revoked API key': await createRevokedKey(),
  'a revoked session': await createToken(
    'UPDATE sessions SET revoked_at = now() WHERE user_id = $1',
  ),
  'an expired session': await createToken(
    'UPDATE sessions SET expires_at = now() WHERE user_id = $1',
  ),
  "a disabled user's session": await createToken(
    'UPDATE users SET disabled_at = now() WHERE id = $1',
  ),
});

const validCredentials = Object.entries({
  apiKey: system.apiKey,
  sessionToken: (await system.addSignedInUser()).token,
});

it('has no other public operation than these', () => {
  const publicOperations = operations.filter(({ credentialKinds }) => credentialKinds.length === 0);
  expect(publicOperations.map(({ title }) => title)).toEqual([
    'GET /health',
    'GET /system',
    'POST /auth/login',
  ]);
});

describe.each(
  operations
    .filter(({ credentialKinds }) => credentialKinds.length > 0)
    .map(item => [item.title, item] as const),
)('%s', (_title, operation) => {
  it.each([['no credential', undefined], ...invalidCredentials])(
    'returns 401 for %s',
    async (_description, credential) => {
      const response = await sendOperation(system.request(credential), operation);
      expect(response.body).toMatchObject({ status: 401, code: 'unauthorized' });
    },
  );

  it.each(validCredentials.filter(([kind]) => !operation.credentialKinds.includes(kind)))(
    'returns 403 for a valid %s',
    async (_kind, credential) => {
      const response = await sendOperation(system.request(credential), operation);
      expect(response.body).toMatchObject({ status: 403, code: 'forbidden' });
    },
  );

  // Express and the validator each match the path, and could disagree.
  it('refuses other spellings of its path without a credential', async () => {
    const upperCasePath = operation.path.replace(/\/[\w-]+/g, segment => segment.toUpperCase());
    for (const path of [upperCasePath, `${operation.path}/`]) {
      const response = await sendOperation(system.request(), { ...operation, path });
      expect([401, 404], path).toContain(response.status);
    }
  });

  if (operation.method === 'get') {
    it('refuses HEAD without a credential', async () => {
      const response = await system
        .request()
        .head(operation.path.replace(/\{\w+\}/g, randomUUID()));
      expect([401, 405]).toContain(response.status);
    });
  }
});

describe.each(appFrames.map(({ type, schema }) => [type, schema] as const))(
  'frame %s',
  (_type, schema) => {
    it('is refused before hello', async () => {
      const client = await system.openSocket();
      client.send(createFrame(schema));
      await client.waitForFrame('error');
      expect(client.frames).toMatchObject([{ code: 'helloRequired' }]);
    });

    it.each([['an API key', system.apiKey], ...invalidCredentials])(
      'is not processed directly after a hello with %s',
      async (_description, credential) => {
        const client = await system.openSocket();
        client.sendHello(credential);
        client.send(createFrame(schema));

        expect(await client.closed).toBe(4401);
        expect(client.frames).toEqual([]);
        expect(await queryRows(system.db, 'SELECT action_id FROM action_results')).toEqual([]);
      },
    );
  },
);
