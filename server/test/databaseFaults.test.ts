import { describe, expect, it, onTestFinished } from 'vitest';
import { createDatabase, runTransaction } from '../src/db/database.js';
import { createLogger } from '../src/logger.js';
import { CloseCode } from '../src/realtime/connections.js';
import { sendHeartbeat } from '../src/realtime/heartbeat.js';
import { createTestDatabase } from './support/testDatabase.js';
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

describe('a database address that points to a replica for a time', () => {
  it('leaves no read-only connection in the pool', async () => {
    const { url, drop } = await createTestDatabase();
    const adminDb = createDatabase(url, createLogger('silent'));
    const db = createDatabase(url, createLogger('silent'));
    onTestFinished(async () => {
      await Promise.all([adminDb.end(), db.end()]);
      await drop();
    });
    const name = new URL(url).pathname.slice(1);
    // The setting applies to new connections only, as a change of address does.
    const setReadOnly = (isReadOnly: boolean) =>
      adminDb.query(`ALTER DATABASE ${name} SET default_transaction_read_only = ${isReadOnly}`);
    const createTable = () =>
      runTransaction(db, transaction => transaction.query('CREATE TABLE samples ()'));
    await setReadOnly(true);
    await expect(createTable()).rejects.toThrow('read-only');

    await setReadOnly(false);

    await expect(createTable()).resolves.toMatchObject({ command: 'CREATE' });
  });
});
