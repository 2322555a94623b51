import { STAND_IN_PIN } from '../../test/stand-in/handleHttpRequest';
import { StandInSystem } from '../../test/stand-in/StandInSystem';
import { expect } from '@playwright/test';
import { test as base } from './fixtures';
import type { Phone } from './Phone';

/** Adds `clinic`, a standalone system on the stand-in server. */
export const test = base.extend<{ clinic: StandInSystem }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern
  clinic: async ({}, provide) => {
    const clinic = await StandInSystem.start({ name: 'Lakeside Clinic', hasStandby: false });
    await provide(clinic);
    await clinic.stop();
  },
});

export async function openServers(phone: Phone) {
  await phone.press(/ · (Wi-Fi|Mobile data)$|^Offline$/);
  await expect(phone.getText('Connection log')).toBeVisible();
}

/** Signs in to `system` from the Servers screen. */
export async function addSystem(phone: Phone, system: StandInSystem) {
  await phone.press('Add');
  await phone.getRow('Another system').click();
  await phone.submitSignIn({ address: system.primary.url, pin: STAND_IN_PIN });
  await expect(phone.getRow(system.primary.url)).toContainText('Connected');
}
