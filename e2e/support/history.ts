import { randomUUID } from 'node:crypto';
import type { Installation } from '../../dev/installation';
import type { ApiSchemas } from '../../src/shared/api';
import { ROUTINE_CALL } from './alarms';
import type { Phone } from './Phone';

export const SEARCH_LABEL = 'Search alarms';

export async function addPastAlarm(
  installation: Installation,
  fields: Partial<ApiSchemas['AlarmInput']>,
  ageInDays = 0,
) {
  const input = { ...ROUTINE_CALL, groupNames: ['Ward 3'], dedupeKey: randomUUID(), ...fields };
  const { id } = await installation.raiseAlarm(input);
  await installation.clearAlarm(id);
  await installation.query(
    'UPDATE alarms SET created_at = created_at - make_interval(days => $2) WHERE id = $1',
    [id, ageInDays],
  );
}

export async function openSetting(phone: Phone, title: string) {
  await phone.getTab('Settings').click();
  await phone.getRow(title).click();
}

export async function importAudioFile(phone: Phone, path: string) {
  const opening = phone.page.waitForEvent('filechooser');
  await phone.getRow('Import audio file').click();
  await (await opening).setFiles(path);
}
