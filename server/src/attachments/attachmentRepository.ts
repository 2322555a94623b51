import type { Schemas } from '../api/types.js';
import { queryOne, queryRows, type Queryable, type Transaction } from '../db/database.js';
import type { EncodedImage } from './images.js';

export type Parent = Pick<Schemas['AttachmentInput'], 'parentType' | 'parentId'>;

function getParentColumns({ parentType, parentId }: Parent) {
  return parentType === 'alarm' ? [parentId, null] : [null, parentId];
}

/** A repeat writes the row again, so that its success also proves a replicated commit. */
export async function insertAttachment(
  transaction: Transaction,
  { id, image, thumbnail, ...parent }: Parent & EncodedImage & { id: string },
): Promise<{ isNew: boolean; parentId: string }> {
  return queryOne(
    transaction,
    `INSERT INTO attachments (id, alarm_id, task_id, image, thumbnail) VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (id) DO UPDATE SET created_at = attachments.created_at
     RETURNING xmax = 0 AS "isNew", coalesce(alarm_id, task_id) AS "parentId"`,
    [id, ...getParentColumns(parent), image, thumbnail],
  );
}

export async function countAttachments(db: Queryable, parent: Parent): Promise<number> {
  const { count } = await queryOne<{ count: number }>(
    db,
    'SELECT count(*)::integer FROM attachments WHERE alarm_id = $1 OR task_id = $2',
    getParentColumns(parent),
  );
  return count;
}

export async function findAttachment(db: Queryable, id: string, variant: Schemas['ImageVariant']) {
  const [attachment] = await queryRows<Parent & { data: Buffer }>(
    db,
    `SELECT CASE WHEN task_id IS NULL THEN 'alarm' ELSE 'task' END AS "parentType",
       coalesce(alarm_id, task_id) AS "parentId",
       CASE WHEN $2 = 'thumbnail' THEN thumbnail ELSE image END AS data
     FROM attachments WHERE id = $1`,
    [id, variant],
  );
  return attachment;
}
