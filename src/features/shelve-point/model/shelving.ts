import type { TFunction } from 'i18next';
import { isSafetyCritical, type Alarm } from '../../../entities/alarm';
import { ApiError, type ApiSchemas } from '../../../shared/api';
import type { AppThunk } from '../../../shared/store';

export const SHELVING_DURATIONS_MIN = [30, 60, 240, 480, 1440, 10_080];
export const MAX_SHELVING_REASON_LENGTH = 1000;

export type Shelving = ApiSchemas['Shelving'] & { systemId: string };

export interface ShelvingLists {
  active: Shelving[];
  ended: Shelving[];
}

export function canShelveAlarm(alarm: Alarm): boolean {
  return (
    Boolean(alarm.details?.plant?.pointId) && alarm.state !== 'cleared' && !isSafetyCritical(alarm)
  );
}

/** Not queued like a response: applied hours later, it would silence a point by surprise. */
export function shelvePoint(
  { systemId, id }: Pick<Shelving, 'systemId' | 'id'>,
  body: ApiSchemas['ShelvingInput'],
): AppThunk<unknown, Promise<ApiSchemas['Shelving']>> {
  return (_dispatch, _getState, { api }) =>
    api.request(systemId, 'put', '/shelvings/{id}', { path: { id }, body });
}

export function unshelvePoint({ systemId, id }: Shelving): AppThunk {
  return async (_dispatch, _getState, { api }) => {
    await api.request(systemId, 'delete', '/shelvings/{id}', { path: { id } });
  };
}

export function loadShelvings(systemId: string): AppThunk<unknown, Promise<ShelvingLists>> {
  return async (_dispatch, _getState, { api }) => {
    const { active, ended } = await api.request(systemId, 'get', '/shelvings', {});
    const addSystemId = (shelving: ApiSchemas['Shelving']) => ({ ...shelving, systemId });
    return { active: active.map(addSystemId), ended: ended.map(addSystemId) };
  };
}

export function describeShelvingError(t: TFunction, error: unknown): string {
  if (!(error instanceof ApiError)) return t('building.shelving.error.other');
  if (error.code === 'notShelvable') return t('building.shelving.error.notShelvable');
  if (error.code === 'alarmCleared') return t('refusals.cause.alarmCleared');
  return t(error.isTransient ? 'building.shelving.error.offline' : 'building.shelving.error.other');
}
