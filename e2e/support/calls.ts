import { expect } from '@playwright/test';
import type { Phone } from './Phone';

export async function openCallSection(phone: Phone, section: string) {
  await phone.getTab('Call').click();
  await phone.getTab(new RegExp(`^${section}`)).click();
}

export async function dialNumber(phone: Phone, number: string) {
  await openCallSection(phone, 'Keypad');
  await phone.getField('Phone number').fill(number);
  await phone.press('Call');
}

export function getCallControl(phone: Phone, name: string) {
  return phone.page.getByRole('switch', { name });
}

export function getPbxCalls({ page }: Phone) {
  return page.evaluate(() => window.klaxa.device.pbx.getCalls());
}

export function expectCallStatus(phone: Phone, status: string) {
  return expect(
    phone.page.getByText(status, { exact: true }).filter({ visible: true }),
  ).toBeVisible();
}

export function waitForLineStatus({ page }: Phone, expectedStatus: string) {
  return page.waitForFunction(
    status =>
      Object.values(window.klaxa.runtime.store.getState().calls.lineBySystemId)[0]?.status ===
      status,
    expectedStatus,
  );
}
