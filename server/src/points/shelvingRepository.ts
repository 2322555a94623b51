import { formatSqlTimestamp } from '../alarms/alarmRepository.js';
import type { Schemas } from '../api/types.js';
import { USER_SUMMARY_JSON } from '../auth/users.js';
import { queryRows, type Queryable } from '../db/database.js';
import type { Point } from './point.js';

const MAX_ENDED_SHELVING_COUNT = 50;

async function selectShelvings(db: Queryable, clauses: string, values: unknown[]) {
  const rows = await queryRows<{ shelving: Schemas['Shelving'] }>(
    db,
    `SELECT json_strip_nulls(json_build_object(
       'id', shelvings.id,
       'pointName', description ->> 'name',
       'location', description ->> 'location',
       'source', source,
       'condition', condition,
       'reason', reason,
       'shelvedBy', (SELECT ${USER_SUMMARY_JSON} FROM users WHERE users.id = user_id),
       'shelvedAt', ${formatSqlTimestamp('shelved_at')},
       'shelvedUntil', ${formatSqlTimestamp('shelvings.shelved_until')},
       'endedAt', ${formatSqlTimestamp('ended_at')},
       'endedBy', (SELECT ${USER_SUMMARY_JSON} FROM users WHERE users.id = ended_by))) AS shelving
     FROM shelvings JOIN points ON points.id = point_id ${clauses}`,
    values,
  );
  return rows.map(row => row.shelving);
}

export async function findShelving(
  db: Queryable,
  id: string,
): Promise<Schemas['Shelving'] | undefined> {
  return (await selectShelvings(db, 'WHERE shelvings.id = $1', [id]))[0];
}

export async function listShelvings(db: Queryable): Promise<Schemas['ShelvingList']> {
  return {
    active: await selectShelvings(
      db,
      'WHERE ended_at IS NULL ORDER BY shelvings.shelved_until',
      [],
    ),
    ended: await selectShelvings(db, 'WHERE ended_at IS NOT NULL ORDER BY ended_at DESC LIMIT $1', [
      MAX_ENDED_SHELVING_COUNT,
    ]),
  };
}

export async function findShelvedPointId(db: Queryable, id: string): Promise<string | undefined> {
  const [row] = await queryRows<{ pointId: string }>(
    db,
    'SELECT point_id AS "pointId" FROM shelvings WHERE id = $1',
    [id],
  );
  return row?.pointId;
}

export async function insertShelving(
  db: Queryable,
  point: Point,
  { id, userId, reason }: { id: string; userId: string; reason: string },
): Promise<void> {
  await db.query(
    'INSERT INTO shelvings (id, point_id, user_id, reason, shelved_until) VALUES ($1, $2, $3, $4, $5)',
    [id, point.id, userId, reason, point.shelvedUntil],
  );
}

/** Without `userId`, the shelving expired. */
export async function endShelving(db: Queryable, pointId: string, userId?: string): Promise<void> {
  await db.query(
    'UPDATE shelvings SET ended_at = now(), ended_by = $2 WHERE point_id = $1 AND ended_at IS NULL',
    [pointId, userId],
  );
}
