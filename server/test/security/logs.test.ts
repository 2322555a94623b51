import { expect, it } from 'vitest';
import { createEnrolmentCode } from '../../src/auth/enrolment.js';
import { runTransaction } from '../../src/db/database.js';
import { createLogger } from '../../src/logger.js';
import { storeSipAccounts } from '../../src/telephony/sipAccounts.js';
import { createTestSystem, testAlarmInput } from '../support/testSystem.js';
import { appFrames, operations } from './apiModel.js';
import { CONFIDENTIAL_TEXT, createOwnerRecords, ownerSite } from './ownerRecords.js';
import { createFrame, sendOperation } from './sendSamples.js';

const SIP_PASSWORD = 'sip-password-of-the-owner';
const TURN_SECRET = 'turn-secret-of-the-site';
const WRONG_PIN = '864209';

function createRecordingLogger() {
  const lines: string[] = [];
  const logger = createLogger('trace', { write: line => lines.push(line) });
  return { logger, getText: () => lines.join('') };
}

it('logs no secret and no alarm text at the level trace, in any operation, frame or failure', async () => {
  const { logger, getText } = createRecordingLogger();
  const pbx = { webSocketUrls: ['wss://pbx.example'], domain: 'pbx.example' };
  const voice = { turn: { urls: ['turn:turn.example'], secret: TURN_SECRET } };
  const site = { ...ownerSite, voice, telephony: { pbx, dialPlan: { country: 'DE' } } };
  const system = await createTestSystem({ logger, site });
  const { owner } = await createOwnerRecords(system);
  const account = { username: owner.username, password: SIP_PASSWORD, sipUsername: '4100' };
  await runTransaction(system.db, transaction =>
    storeSipAccounts(transaction, [{ rowNumber: 1, value: account }]),
  );
  const { ha1 } = (await system.request(owner.token).get('/telephony/settings')).body.sipAccount;
  const { code } = await createEnrolmentCode(system.db, owner.id, 1);
  const source = system.request(system.apiKey);

  const signIn = { username: WRONG_PIN, pin: WRONG_PIN, deviceId: 'A', enrolmentCode: code };
  await system.request().post('/auth/login').send(signIn).expect(401);
  await source.post('/alarms').type('json').send(`{"message": ${CONFIDENTIAL_TEXT}`).expect(400);
  await system.request(owner.token).get('/alarms').query({ query: CONFIDENTIAL_TEXT });
  // A violated constraint quotes the whole row in the error's detail.
  await system.db.query('ALTER TABLE alarms ADD CHECK (level < 5)');
  await source
    .post('/alarms')
    .send({ ...testAlarmInput, level: 5, message: CONFIDENTIAL_TEXT })
    .expect(500);
  for (const { schema } of appFrames) {
    const frame = createFrame(schema);
    if (frame.actionId) await owner.client.sendAction(frame);
    else owner.client.send(frame);
  }
  for (const operation of operations.filter(({ path }) => path !== '/auth/logout')) {
    for (const agent of [source, system.request(owner.token)])
      await sendOperation(agent, operation);
  }

  expect(getText()).toContain('Request failed');
  const secrets = [owner.token, system.apiKey, SIP_PASSWORD, ha1, TURN_SECRET, code];
  for (const secret of [...secrets, 'Quillfeather']) expect(getText()).not.toContain(secret);
  expect(getText()).not.toMatch(new RegExp(`\\b${WRONG_PIN}\\b(?<!"pid":\\d+)`));
});

it('omits the message of an error that quotes its input', async () => {
  const { logger, getText } = createRecordingLogger();
  const { db } = await createTestSystem();
  const logFailure = (error: unknown) => logger.error({ err: error }, 'Failed');

  await db.query('SELECT $1::uuid', [CONFIDENTIAL_TEXT]).catch(logFailure);
  await Promise.resolve(CONFIDENTIAL_TEXT).then(JSON.parse).catch(logFailure);

  expect(getText()).toMatch(/22P02[^]*SyntaxError/);
  expect(getText()).not.toContain('Patient');
});
