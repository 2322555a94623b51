import { describe, expect, it } from 'vitest';
import { CloseCode } from '../src/realtime/connections.js';
import { sendHeartbeat } from '../src/realtime/heartbeat.js';
import { createTestSystem, type TestSystem } from './support/testSystem.js';

/** The next COMMIT after an insert into `tableName` fails as a timeout on the NOTIFY lock does. */
async function failNextCommit({ db }: TestSystem, tableName: string): Promise<void> {
  await db.query(`
    CREATE SEQUENCE commit_attempts;
    CREATE FUNCTION fail_first_commit() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      IF nextval('commit_attempts') = 1 THEN RAISE lock_not_available; END IF;
      RETURN NULL;
    END $$;
    CREATE CONSTRAINT TRIGGER fail_first_commit AFTER INSERT ON ${tableName}
      INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION fail_first_commit()`);
}

describe('a lock timeout during COMMIT', () => {
  it('does not fail the intake of an alarm or duplicate it', async () => {
    const system = await createTestSystem();
    await failNextCommit(system, 'alarms');

    const { id } = await system.raiseAlarm();

    expect((await system.db.query('SELECT id FROM alarms')).rows).toEqual([{ id }]);
  });

  it('does not fail the heartbeat', async () => {
    const system = await createTestSystem();
    const { client } = await system.addConnectedUser();
    await failNextCommit(system, 'bus_messages');

    await sendHeartbeat(system.server.context);

    expect(await client.waitForFrame('heartbeat')).toMatchObject({ licenceValid: true });
  });
});

describe('a restore under a running server', () => {
  it('closes the sockets at the next heartbeat', async () => {
    const system = await createTestSystem();
    const { client } = await system.addConnectedUser();
    // Like pg_restore --clean, this gives the table a new OID.
    await system.db.query(`
      ALTER TABLE alarms RENAME TO replaced_alarms;
      CREATE TABLE alarms (LIKE replaced_alarms INCLUDING ALL)`);

    await expect(sendHeartbeat(system.server.context)).rejects.toThrow();

    expect(await client.closed).toBe(CloseCode.tryAgainLater);
  });
});
