import type { Installation } from '../../dev/installation';
import type { ApiSchemas } from '../../src/shared/api';
import type { Phone } from './Phone';

export { createTask, SAMPLE_TASKS } from '../../dev/seed/sampleTasks';

export function getTask(installation: Installation, taskId: string) {
  return installation.request<ApiSchemas['TaskWithTimeline']>('GET', `/tasks/${taskId}`);
}

export async function openTask(phone: Phone, title: string) {
  await phone.getTab(/^Tasks/).click();
  await phone.getRow(title).click();
}

export async function takePhoto(phone: Phone) {
  await phone.press('Add photo');
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Take photo' }).click();
  await phone.page.getByRole('switch', { name: 'Torch' }).waitFor();
  await phone.page.getByLabel('Take photo').click();
  await phone.press('Use photo');
}
