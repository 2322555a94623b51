import { getAlarmView } from '../alarms/alarmView.js';
import type { Schemas } from '../api/types.js';
import type { Transaction } from '../db/database.js';
import { Problem } from '../http/problem.js';
import { addSeconds } from './point.js';
import { isShelvable } from './pointAlarm.js';
import { findAlarmPoint, lockPointById } from './pointRepository.js';
import type { PointService } from './pointService.js';
import {
  endShelving,
  findShelvedPointId,
  findShelving,
  insertShelving,
} from './shelvingRepository.js';

interface ShelvingRequest {
  /** Chosen by the app, so that a repeated request has no second effect. */
  id: string;
  userId: string;
}

/** Clears the point's alarm and suppresses new ones for `durationMin`. */
export async function shelvePoint(
  transaction: Transaction,
  points: PointService,
  request: ShelvingRequest & Schemas['ShelvingInput'],
): Promise<void> {
  const { id, userId, alarmId } = request;
  const reason = request.reason.trim();
  if (!reason) throw new Problem(400, 'invalidRequest', 'reason must not be blank');

  const pointId = (await findAlarmPoint(transaction, alarmId))?.id;
  const point = pointId ? await lockPointById(transaction, pointId) : undefined;
  // Read under the point's lock, because its source can raise the priority at any time.
  const alarm = await getAlarmView(transaction, alarmId, userId);
  if (await findShelving(transaction, id)) return;
  if (!point) throw new Problem(409, 'notShelvable', `Alarm ${alarmId} has no connector point`);
  if (!isShelvable(alarm)) {
    const detail = `An alarm of type ${alarm.type} and priority ${alarm.priority} cannot be shelved`;
    throw new Problem(409, 'notShelvable', detail);
  }
  if (alarm.clearedAt) throw new Problem(409, 'alarmCleared', `Alarm ${alarmId} is cleared`);
  if (alarm.requiresPin && !request.verificationMethod) {
    throw new Problem(403, 'verificationRequired', `Alarm ${alarmId} requires verificationMethod`);
  }

  point.shelvedUntil = addSeconds(transaction.now, request.durationMin * 60);
  await endShelving(transaction, point.id, userId);
  await insertShelving(transaction, point, { id, userId, reason });
  await points.clearAlarm(transaction, point, { cause: 'shelved', userId, text: reason });
  await points.reconcileAlarm(transaction, point, 'none');
}

/** Ends a shelving early. A point that is still abnormal raises a new alarm. */
export async function unshelvePoint(
  transaction: Transaction,
  points: PointService,
  { id, userId }: ShelvingRequest,
): Promise<void> {
  const pointId = await findShelvedPointId(transaction, id);
  const point = pointId ? await lockPointById(transaction, pointId) : undefined;
  if (!point) throw new Problem(404, 'notFound', `No shelving has the id ${id}`);
  if ((await findShelving(transaction, id))?.endedAt) return;

  point.shelvedUntil = null;
  await endShelving(transaction, point.id, userId);
  await points.reconcileAlarm(transaction, point, 'none');
}
