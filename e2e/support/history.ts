import { expect } from '@playwright/test';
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

/** Adds a past alarm that the phone's user acknowledged. It starts and ends in the inbox. */
export async function addAnsweredAlarm(installation: Installation, phone: Phone) {
  const { id, message } = await installation.raiseAlarm(ROUTINE_CALL);
  await phone.getRow(message).click();
  await phone.press('Acknowledge');
  await expect.poll(async () => (await installation.getAlarm(id)).responderCount).toBe(1);
  await installation.clearAlarm(id);
  await phone.press('Back');
}
