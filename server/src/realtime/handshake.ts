import { createSchemaParser, PROTOCOL_VERSION } from '../api/apiDocument.js';
import type { Schemas } from '../api/types.js';
import { createProfileFrame } from '../auth/profiles.js';
import { findSessions, type Session } from '../auth/sessions.js';
import { USER_PROFILE_JSON } from '../auth/users.js';
import { queryRows, type Queryable } from '../db/database.js';
import { DATABASE_EPOCH_SQL } from '../db/databaseEpoch.js';
import { createBatchLookup } from '../lib/batcher.js';
import { splitIntoChunks } from '../lib/collections.js';
import type { ServerContext, ServerModule, SyncRecords } from '../serverModule.js';
import { CloseCode, type Connection } from './connections.js';

const SYNC_PAGE_SIZE = 200;

type Hello = Schemas['HelloFrame'];
const parseHello = createSchemaParser('HelloFrame');

export class HelloRefusal extends Error {
  constructor(
    readonly closeCode: number,
    reason: string,
  ) {
    super(reason);
  }
}

/** Returns the states of the live sessions, by session id. */
async function findSessionStates(db: Queryable, sessionIds: string[]) {
  const rows = await queryRows<{ id: string; user: Schemas['UserProfile']; databaseEpoch: string }>(
    db,
    `SELECT live_sessions.id, ${USER_PROFILE_JSON} AS user, ${DATABASE_EPOCH_SQL} AS "databaseEpoch"
     FROM live_sessions JOIN users ON users.id = user_id WHERE live_sessions.id = ANY ($1)`,
    [sessionIds],
  );
  return new Map(rows.map(row => [row.id, row]));
}

/** Every phone reconnects at once after an outage, so concurrent handshakes share their queries. */
export function createHandshakeContext(context: ServerContext) {
  const { db } = context;
  return {
    ...context,
    findSession: createBatchLookup((tokens: string[]) => findSessions(db, tokens)),
    findSessionState: createBatchLookup((ids: string[]) => findSessionStates(db, ids)),
  };
}

export type HandshakeContext = ReturnType<typeof createHandshakeContext>;

export async function authenticateHello(
  { findSession, licence }: HandshakeContext,
  frame: Record<string, unknown>,
): Promise<{ hello: Hello; session: Session }> {
  // Before validation, because another protocol version can have another hello schema.
  if (typeof frame.protocolVersion === 'number' && frame.protocolVersion !== PROTOCOL_VERSION) {
    throw new HelloRefusal(
      CloseCode.protocolRefused,
      `protocolVersion must be ${PROTOCOL_VERSION}`,
    );
  }
  const hello = parseHello(frame);
  const session = await findSession(hello.token);
  if (!session) throw new HelloRefusal(CloseCode.sessionRefused, 'Session invalid');
  // A refusal signs the user out, so it never relies on the cached state.
  if (!licence.isValid && !(await licence.refresh())) {
    throw new HelloRefusal(CloseCode.licenceRefused, 'Licence invalid');
  }
  return { hello, session };
}

/** Subscribes the socket, then sends the profile and every record that the app lacks. */
export async function synchroniseConnection(
  context: HandshakeContext,
  modules: ServerModule[],
  connection: Connection,
  hello: Hello,
): Promise<void> {
  const { session } = connection;
  if (!context.bus.isListening) throw new HelloRefusal(CloseCode.tryAgainLater, 'Delivery is down');
  context.connections.add(connection);

  // Checks the session again: a revocation before the subscription did not reach this socket.
  const state = await context.findSessionState(session.id);
  if (!state) throw new HelloRefusal(CloseCode.sessionRefused, 'Session invalid');
  connection.send(createProfileFrame(context, state.user));

  const { databaseEpoch } = state;
  const isSameEpoch = (hello.databaseEpoch ?? databaseEpoch) === databaseEpoch;
  const request = {
    session,
    alarmVersions: normaliseVersions(hello.alarmVersions, isSameEpoch),
    taskVersions: normaliseVersions(hello.taskVersions, isSameEpoch),
  };
  const records = await Promise.all(
    modules.flatMap(module => module.getSyncRecords?.(request) ?? []),
  );
  for (const page of createSyncPages(databaseEpoch, records)) await connection.sendAndFlush(page);
}

function normaliseVersions(versions: Record<string, number>, isSameEpoch: boolean) {
  return Object.fromEntries(
    Object.entries(versions).map(([id, version]) => [id.toLowerCase(), isSameEpoch ? version : 0]),
  );
}

function createSyncPages(databaseEpoch: string, records: SyncRecords[]): Schemas['SyncFrame'][] {
  const alarmPages = splitIntoChunks(
    records.flatMap(record => record.alarms ?? []),
    SYNC_PAGE_SIZE,
  );
  const taskPages = splitIntoChunks(
    records.flatMap(record => record.tasks ?? []),
    SYNC_PAGE_SIZE,
  );
  const pageCount = Math.max(1, alarmPages.length, taskPages.length);
  return Array.from({ length: pageCount }, (_, index) => ({
    type: 'sync',
    databaseEpoch,
    alarms: alarmPages[index] ?? [],
    tasks: taskPages[index] ?? [],
    discardIds: index === 0 ? records.flatMap(record => record.discardIds ?? []) : [],
    isComplete: index === pageCount - 1,
  }));
}
