import { z } from 'zod';
import type { Queryable } from '../db/database.js';
import { createBatchLookup } from '../lib/batcher.js';
import { groupBy } from '../lib/collections.js';
import { defineTopic } from '../realtime/topics.js';
import type { ServerContext, SyncRecords, SyncRequest } from '../serverModule.js';
import { createTaskView } from './taskRecord.js';
import { findTaskDeliveries, findTasksToSync } from './taskRepository.js';

export const taskTopic = defineTopic('task', z.object({ taskId: z.string(), isNew: z.boolean() }));

/** Sends committed task changes to this server's sockets. */
export function startTaskDelivery({ bus, connections, deliveryDb }: ServerContext): void {
  bus.subscribe(taskTopic, async notices => {
    if (connections.isEmpty) return;
    const taskIds = notices.map(notice => notice.taskId);
    const newIds = new Set(notices.filter(notice => notice.isNew).map(notice => notice.taskId));
    const timestamp = new Date().toISOString();
    for (const { task: record, readers } of await findTaskDeliveries(deliveryDb, taskIds)) {
      const type = newIds.has(record.id) ? 'task.new' : 'task.update';
      for (const reader of readers) {
        for (const connection of connections.listByUser(reader.userId)) {
          const task = createTaskView(record, reader);
          connection.send({ type, id: task.id, state: task.state, timestamp, task });
        }
      }
    }
  });
}

/** Synchronises sockets in batches, with one query for each batch. */
export function createTaskSync(db: Queryable): (request: SyncRequest) => Promise<SyncRecords> {
  const findRows = createBatchLookup(async (requests: SyncRequest[]) => {
    const rows = await findTasksToSync(
      db,
      requests.map(({ session, taskVersions }) => ({
        userId: session.userId,
        listedIds: Object.keys(taskVersions),
      })),
    );
    const rowsByIndex = groupBy(rows, row => row.requestIndex);
    return new Map(requests.map((request, index) => [request, rowsByIndex.get(index)]));
  });

  return async request => {
    const { taskVersions } = request;
    const rows = (await findRows(request)) ?? [];
    const existingIds = new Set(rows.map(row => row.task.id));
    return {
      tasks: rows
        .filter(({ task }) => task.version !== taskVersions[task.id])
        .map(({ task, reader }) => createTaskView(task, reader)),
      discardIds: Object.keys(taskVersions).filter(id => !existingIds.has(id)),
    };
  };
}
