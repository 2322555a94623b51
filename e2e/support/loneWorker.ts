import { expect } from '@playwright/test';
import type { LocationScenario } from '../../dev/fakes/fakeLocation';
import type { Installation } from '../../dev/installation';
import type { Phone } from './Phone';

export async function setLocation({ page }: Phone, scenario: LocationScenario) {
  await page.evaluate(value => window.klaxa.device.location.setScenario(value), scenario);
}

/** Starts a 5 minute timer, and waits until the server has confirmed it. */
export async function startMonitoring(phone: Phone) {
  await phone.getTab('Safety').click();
  await phone.getRow('Check in every').click();
  await phone.page.getByRole('radio', { name: '5 min', exact: true }).click();
  await phone.page.getByRole('switch', { name: 'Monitoring' }).click();
  await expect(phone.getText('The server has your timer')).toBeVisible();
}

export async function pressSos(phone: Phone) {
  await phone.getButton('SOS').hover();
  await phone.page.mouse.down();
  await expect(phone.getText(/^Keep holding/)).toBeVisible();
}

export async function sendSos(phone: Phone) {
  await pressSos(phone);
  await expect(phone.getText('Your SOS is active')).toBeVisible();
  await phone.page.mouse.up();
}

export function advanceServerTimers(installation: Installation, durationSec: number) {
  return installation.query(
    'UPDATE lone_worker_timers SET deadline_at = deadline_at - make_interval(secs => $1)',
    [durationSec],
  );
}

export function getMapFrame({ page }: Phone) {
  return page.locator('iframe').filter({ visible: true }).last().contentFrame();
}
