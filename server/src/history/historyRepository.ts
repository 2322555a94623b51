import { ALARM_SNAPSHOT_JSON, type AlarmSnapshot } from '../alarms/alarmRepository.js';
import { queryOne, queryRows, type Queryable } from '../db/database.js';

/** The periods that `get_alarm_tokens` indexes. Each is eight times as long as the one before. */
const PERIODS_SEC = [64, 512, 4096, 32_768, 262_144, 2_097_152];

export interface HistoryFilter {
  userId: string;
  words: string[];
  type?: string;
  /** Inclusive. */
  from: Date;
  /** Only alarms that sort before this position match. */
  before: { createdAt: Date; id: string };
  includesActive: boolean;
  limit: number;
}

// `IS TRUE` hides the time range from the index on created_at, which cannot filter by recipient.
const MATCH_CONDITION = `recipient_ids @> ARRAY[$1::uuid]
  AND NOT EXISTS (SELECT FROM unnest($2::text[]) AS word WHERE strpos(search_text, word) = 0)
  AND type = coalesce($3, type)
  AND (created_at >= $4 AND (created_at, id) < ($5, $6)) IS TRUE`;

const TOKENS = 'get_alarm_tokens(search_text, type, created_at)';

async function selectIds(
  db: Queryable,
  { userId, words, type, from, before, limit }: HistoryFilter,
  condition: string,
  conditionValues: unknown[] = [],
): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    db,
    `WITH matches AS MATERIALIZED (
       SELECT id, created_at FROM alarms WHERE ${MATCH_CONDITION} AND ${condition})
     SELECT id FROM matches ORDER BY created_at DESC, id DESC LIMIT $7`,
    [userId, words, type, from, before.createdAt, before.id, limit, ...conditionValues],
  );
  return rows.map(row => row.id);
}

/**
 * A GIN index returns its matches unordered, so one query would read every match of a common word.
 * This searches ever longer time windows, and stops at the first that fills the page.
 */
async function findClearedIds(db: Queryable, filter: HistoryFilter): Promise<string[]> {
  const { newestAt } = await queryOne<{ newestAt: Date | null }>(
    db,
    `SELECT max(created_at) AS "newestAt" FROM alarms
     WHERE cleared_at IS NOT NULL AND created_at <= $1`,
    [filter.before.createdAt],
  );
  if (!newestAt) return [];

  const hasTokens = filter.words.length > 0 || filter.type !== undefined;
  const tokenCondition = hasTokens ? `AND ${TOKENS} @> get_query_tokens($2, $3)` : '';
  const condition = `cleared_at IS NOT NULL ${tokenCondition}`;
  const windowCondition = `${condition}
    AND ${TOKENS} && ARRAY[get_period_token($8, $9), get_period_token($8, $9 - 1)]`;

  for (const periodSec of PERIODS_SEC) {
    const periodIndex = Math.floor(newestAt.getTime() / 1000 / periodSec);
    const startMs = Math.max((periodIndex - 1) * periodSec * 1000, filter.from.getTime());
    const windowFilter = { ...filter, from: new Date(startMs) };
    const ids = await selectIds(db, windowFilter, windowCondition, [periodSec, periodIndex]);
    if (ids.length === filter.limit || startMs === filter.from.getTime()) return ids;
  }
  return selectIds(db, filter, condition);
}

/** The newest matching alarms of a recipient, newest first. */
export async function findAlarmHistory(
  db: Queryable,
  filter: HistoryFilter,
): Promise<AlarmSnapshot[]> {
  // The active ones come first, so that an alarm that is cleared meanwhile is not missed.
  const activeIds = filter.includesActive ? await selectIds(db, filter, 'cleared_at IS NULL') : [];
  const clearedIds = await findClearedIds(db, filter);
  const rows = await queryRows<{ snapshot: AlarmSnapshot }>(
    db,
    `SELECT ${ALARM_SNAPSHOT_JSON} AS snapshot FROM alarms
     WHERE id = ANY ($1) ORDER BY created_at DESC, id DESC LIMIT $2`,
    [[...activeIds, ...clearedIds], filter.limit],
  );
  return rows.map(row => row.snapshot);
}
