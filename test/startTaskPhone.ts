import { randomUUID } from 'node:crypto';
import { combineSlices } from '@reduxjs/toolkit';
import { createFakeClock } from '../dev/fakes/clock';
import { OFFLINE_STATE, WIFI_STATE } from '../dev/fakes/phone';
import { startRuntime } from '../src/app/runtime/startRuntime';
import { alarmsSlice } from '../src/entities/alarm';
import { draftsSlice, loadDrafts, startSavingDrafts } from '../src/entities/draft';
import { pendingActionsSlice } from '../src/entities/pending-action';
import { connectionsSlice, selectIsOnline, systemsSlice } from '../src/entities/system';
import { selectTask, tasksSlice } from '../src/entities/task';
import {
  loadTemplates,
  selectTemplates,
  startSavingTemplates,
  templatesSlice,
} from '../src/entities/template';
import {
  loadUploads,
  startSavingUploads,
  uploadProgressSlice,
  uploadsSlice,
} from '../src/entities/upload';
import { startUploadQueue } from '../src/features/add-photos';
import { startTaskNotifications } from '../src/features/notify-tasks';
import { recordRefusalsSlice, startRefusalReports } from '../src/features/report-refusals';
import { restoreSessions, startRecordSync } from '../src/features/sync-records';
import { startTemplateSync } from '../src/features/sync-templates';
import type { ApiSchemas } from '../src/shared/api';
import { advanceClock } from './advanceClock';
import { createTestDevice } from './createTestDevice';
import { signInToStandIn, StandInSystem } from './stand-in';
import { waitUntil } from './waitUntil';

type ApiTask = ApiSchemas['Task'];

const PARTS = {
  reducer: combineSlices(
    alarmsSlice,
    connectionsSlice,
    draftsSlice,
    pendingActionsSlice,
    recordRefusalsSlice,
    systemsSlice,
    tasksSlice,
    templatesSlice,
    uploadProgressSlice,
    uploadsSlice,
  ),
  loaders: [loadDrafts, loadTemplates, loadUploads, restoreSessions],
  processes: [
    startSavingDrafts,
    startSavingTemplates,
    startSavingUploads,
    startRefusalReports,
    startTemplateSync,
    startUploadQueue,
    startTaskNotifications,
    startRecordSync,
  ],
};

const TEMPLATES: ApiSchemas['Templates'] = {
  taskTemplates: [
    {
      id: 'room',
      title: 'Prepare room',
      description: '',
      groupNames: ['Ward 3'],
      requiresPin: false,
    },
  ],
  alarmTemplates: [],
};

export function createApiTask(overrides: Partial<ApiTask> = {}): ApiTask {
  const createdAt = new Date().toISOString();
  return {
    id: randomUUID(),
    version: 1,
    title: 'Replace seal',
    description: '',
    location: 'Pharmacy',
    state: 'open',
    groupNames: ['Ward 3'],
    source: 'Task system',
    requiresPin: false,
    notifyManager: false,
    isRecipient: true,
    isOverdue: false,
    isRejectedByAll: false,
    offerRound: 1,
    commentCount: 0,
    photoCount: 0,
    createdAt,
    updatedAt: createdAt,
    ...overrides,
  };
}

export type TaskPhone = Awaited<ReturnType<typeof startTaskPhone>>;

/** The task, draft and upload processes of a signed-in phone, on a manual clock. */
export async function startTaskPhone({ basePath = '' } = {}) {
  const clock = createFakeClock();
  const device = await createTestDevice({ clock });
  const system = await StandInSystem.start({ clock, hasStandby: false });
  system.primary.basePath = basePath;
  system.profile.servers = [{ name: 'Primary', role: 'primary', url: system.primary.url }];
  system.routes.set('GET /templates', () => ({ body: TEMPLATES }));

  const phone = {
    device,
    system,
    runtime: await startRuntime(device, PARTS),
    getState: () => phone.runtime.store.getState(),
    getTask: ({ id }: { id: string }) => selectTask(phone.getState(), system.id, id),
    advanceClock: (durationMs: number) => advanceClock(clock, durationMs),
    /** Creates a task on the server, or changes the one with `fields.id`, and awaits its delivery. */
    async publishTask(fields: Partial<ApiTask> = {}) {
      const previous = system.tasks.get(fields.id ?? '');
      const task = createApiTask({ ...previous, ...fields, version: (previous?.version ?? 0) + 1 });
      const { id, state, version } = task;
      system.tasks.set(id, task);
      system.broadcastFrame({ type: 'task.update', id, state, timestamp: task.updatedAt, task });
      await waitUntil(() => phone.getTask(task)?.version === version);
      return { systemId: system.id, id };
    },
    async setOnline(isOnline: boolean) {
      device.network.setState(isOnline ? WIFI_STATE : OFFLINE_STATE);
      await waitUntil(() => selectIsOnline(phone.getState(), system.id) === isOnline);
    },
    async restart() {
      phone.runtime.stop();
      phone.runtime = await startRuntime(device, PARTS);
    },
    async stop() {
      phone.runtime.stop();
      await system.stop();
    },
  };
  await signInToStandIn(phone.runtime, system);
  await waitUntil(() => selectTemplates(phone.getState(), system.id));
  return phone;
}
