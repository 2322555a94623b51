import { Router } from 'express';
import { createAlarmView } from '../alarms/alarmView.js';
import type { operations } from '../api/generated/schema.js';
import type { Schemas } from '../api/types.js';
import { getSession } from '../auth/authentication.js';
import { Problem } from '../http/problem.js';
import type { ValidatedRequest } from '../http/route.js';
import { sanitiseText } from '../lib/text.js';
import type { ServerContext, ServerModule } from '../serverModule.js';
import { findAlarmHistory, type HistoryFilter } from './historyRepository.js';
import { getSearchWords } from './searchText.js';

type HistoryQuery = NonNullable<operations['listAlarms']['parameters']['query']>;

const PAGE_SIZE = 50;
const LOWEST_UUID = '00000000-0000-0000-0000-000000000000';
const LATEST_TIME = '9999-01-01T00:00:00Z';

/** The API's date-time format allows a leap second, which `Date` does not. */
function parseTime(name: string, value: string): Date {
  const time = new Date(value);
  if (!Number.isNaN(time.getTime())) return time;
  throw new Problem(400, 'invalidRequest', `${name} must be a valid time, received ${value}`);
}

/** A cursor is the creation time in milliseconds and the id of the previous page's last alarm. */
function getUpperBound({ cursor, to = LATEST_TIME }: HistoryQuery): HistoryFilter['before'] {
  const end = { createdAt: parseTime('to', to), id: LOWEST_UUID };
  if (!cursor) return end;
  const [createdAtMs, id = LOWEST_UUID] = cursor.split('_');
  const createdAt = new Date(Number(createdAtMs));
  return createdAt < end.createdAt ? { createdAt, id } : end;
}

export function createHistoryModule({ db }: ServerContext): ServerModule {
  const router = Router();
  router.get(
    '/alarms',
    async (request: ValidatedRequest<unknown, Record<string, string>, HistoryQuery>, response) => {
      const { userId } = getSession(request);
      const { query = '', type, from, isCleared } = request.query;
      const snapshots = await findAlarmHistory(db, {
        userId,
        words: getSearchWords(sanitiseText(query)),
        type,
        from: from ? parseTime('from', from) : new Date(0),
        before: getUpperBound(request.query),
        includesActive: !isCleared,
        limit: PAGE_SIZE + 1,
      });
      const items = snapshots.slice(0, PAGE_SIZE).map(alarm => createAlarmView(alarm, userId));
      const lastItem = snapshots.length > PAGE_SIZE ? items.at(-1) : undefined;
      const nextCursor = lastItem ? `${Date.parse(lastItem.createdAt)}_${lastItem.id}` : null;
      response.json({ items, nextCursor } satisfies Schemas['AlarmPage']);
    },
  );
  return { router };
}
