import type { Schemas } from '../api/types.js';
import { queryRows, type Queryable } from '../db/database.js';
import { createBatcher } from '../lib/batcher.js';
import { getUnique, groupBy } from '../lib/collections.js';
import type { SyncRecords, SyncRequest } from '../serverModule.js';
import { ALARM_SNAPSHOT_JSON, type AlarmSnapshot } from './alarmRepository.js';
import { createRecipientView, getOwnResponse, type OwnResponse } from './alarmView.js';

interface Candidate {
  id: string;
  version: number;
  isActive: boolean;
  /** If set, only these sessions receive the alarm. */
  sessionIds: string[] | null;
  /** The recipients among the requesting users. */
  userIds: string[];
}

/** The active and the listed alarms of the requesting users, most urgent first. */
function findCandidates(db: Queryable, requests: SyncRequest[]): Promise<Candidate[]> {
  return queryRows<Candidate>(
    db,
    `SELECT id, version, cleared_at IS NULL AS "isActive", details -> 'sessionIds' AS "sessionIds",
       to_json(ARRAY(SELECT user_id FROM unnest(recipient_ids) AS user_id WHERE user_id = ANY ($1)))
         AS "userIds"
     FROM (
       SELECT * FROM alarms WHERE cleared_at IS NULL AND recipient_ids && $1::uuid[]
       UNION ALL
       SELECT * FROM alarms WHERE id = ANY ($2) AND cleared_at IS NOT NULL
     ) AS alarms
     ORDER BY priority, created_at DESC`,
    [
      getUnique(requests.map(request => request.session.userId)),
      getUnique(requests.flatMap(request => Object.keys(request.alarmVersions))),
    ],
  );
}

/** Compares one user's candidates with the versions that the app holds. */
function compareVersions({ session, alarmVersions }: SyncRequest, userCandidates: Candidate[]) {
  const candidates = userCandidates
    .filter(({ id, isActive }) => isActive || id in alarmVersions)
    .filter(({ sessionIds }) => sessionIds?.includes(session.id) ?? true);
  const existingIds = new Set(candidates.map(({ id }) => id));
  return {
    changedIds: candidates.flatMap(({ id, version }) => (version === alarmVersions[id] ? [] : id)),
    discardIds: Object.keys(alarmVersions).filter(id => !existingIds.has(id)),
  };
}

/** Returns a function that gives a user's view. Users with the same response share one object. */
function createViewCache(snapshot: AlarmSnapshot): (userId: string) => Schemas['Alarm'] {
  const views = new Map<OwnResponse, Schemas['Alarm']>();
  return userId => {
    const ownResponse = getOwnResponse(snapshot, userId);
    const view = views.get(ownResponse) ?? createRecipientView(snapshot, ownResponse);
    views.set(ownResponse, view);
    return view;
  };
}

async function loadViewCaches(db: Queryable, alarmIds: string[]) {
  const statement = `SELECT ${ALARM_SNAPSHOT_JSON} AS snapshot FROM alarms WHERE id = ANY ($1)`;
  const rows =
    alarmIds.length > 0
      ? await queryRows<{ snapshot: AlarmSnapshot }>(db, statement, [alarmIds])
      : [];
  return new Map(rows.map(({ snapshot }) => [snapshot.id, createViewCache(snapshot)]));
}

/** Synchronises sockets in batches, so that an alarm is read once however many of them lack it. */
export function createAlarmSync(db: Queryable): (request: SyncRequest) => Promise<SyncRecords> {
  const submitRequest = createBatcher(async (requests: SyncRequest[]) => {
    const pairs = (await findCandidates(db, requests)).flatMap(candidate =>
      candidate.userIds.map(userId => ({ userId, candidate })),
    );
    const pairsByUser = groupBy(pairs, pair => pair.userId);
    const differences = new Map(
      requests.map(request => {
        const candidates = pairsByUser.get(request.session.userId)?.map(pair => pair.candidate);
        return [request, compareVersions(request, candidates ?? [])];
      }),
    );
    const changedIds = [...differences.values()].flatMap(difference => difference.changedIds);
    return { differences, viewCaches: await loadViewCaches(db, getUnique(changedIds)) };
  });

  return async request => {
    const { differences, viewCaches } = await submitRequest(request);
    const { changedIds = [], discardIds } = differences.get(request) ?? {};
    const { userId } = request.session;
    return { alarms: changedIds.flatMap(id => viewCaches.get(id)?.(userId) ?? []), discardIds };
  };
}
