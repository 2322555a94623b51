import { expect, type Page } from '@playwright/test';
import { OFFLINE_STATE, WIFI_STATE } from '../../dev/fakes/phone';
import { getTestLogin } from '../../dev/installation';
import type { Settings } from '../../src/entities/settings';

/** The app in one browser tab. Inside `page.evaluate`, `klaxa.device` controls its stand-ins. */
export class Phone {
  /** Whether signing in leads straight to the inbox, without the first run's readiness screen. */
  skipsReadiness = true;

  constructor(
    readonly page: Page,
    private readonly serverUrl: string,
  ) {}

  /** Starts the app, or restarts it with its stored data. */
  async startApp() {
    await this.page.goto(`${process.env.E2E_PREVIEW_URL}?app`);
    await this.page.waitForFunction(() => window.klaxa);
  }

  async closeApp() {
    await this.page.goto('about:blank');
  }

  async submitSignIn({ address = this.serverUrl, username = 'm.keller', pin = undefined } = {}) {
    if (this.skipsReadiness) await this.updateSettings({ hasSeenReadiness: true });
    await this.getField('Server address').fill(address);
    await this.getField('Username').fill(username);
    await this.getField('PIN').fill(pin ?? getTestLogin(username.trim().toLowerCase()).pin);
    await this.press('Sign in');
  }

  /** Signs in and waits until the inbox is connected. */
  async signIn(username: string) {
    await this.submitSignIn({ username });
    await expect(this.getTab('Alarms')).toBeVisible();
    await this.waitUntilOnline();
  }

  async waitUntilOnline() {
    await this.page.waitForFunction(() => {
      const statuses = Object.values(
        window.klaxa.runtime.store.getState().connections.statusBySystemId,
      );
      return statuses.length > 0 && statuses.every(status => status.state === 'online');
    });
  }

  /** Waits until a row of `stored_values` contains `text`, which is then available offline. */
  async waitForStoredText(text: string) {
    const sql = 'SELECT key FROM stored_values WHERE instr(json, ?)';
    const listKeys = ({ sql, text }) => window.klaxa.device.database.query(sql, [text]);
    await expect.poll(() => this.page.evaluate(listKeys, { sql, text })).not.toEqual([]);
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getTab(name: string | RegExp) {
    return this.page.getByRole('tab', { name, exact: true });
  }

  getField(label: string) {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true });
  }

  /** Finds text on the visible screen; earlier screens of the stack stay in the DOM. */
  getText(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true });
  }

  /** Finds a list row by a part of its text. */
  getRow(text: string) {
    return this.page.getByRole('button', { name: text });
  }

  /** Presses the frontmost button with this name. */
  async press(name: string | RegExp) {
    await this.getButton(name).last().click();
  }

  async enterPin(pin: string) {
    for (const digit of pin) await this.press(digit);
    await this.press('Confirm');
  }

  async setOffline(isOffline: boolean) {
    await this.page.evaluate(
      state => window.klaxa.device.network.setState(state),
      isOffline ? OFFLINE_STATE : WIFI_STATE,
    );
  }

  async updateSettings(payload: Partial<Settings>) {
    const action = { type: 'settings/settingsChanged', payload };
    await this.page.evaluate(action => window.klaxa.runtime.dispatch(action), action);
  }

  async advanceClock(durationMs: number) {
    await this.page.evaluate(ms => window.klaxa.device.clock.advance(ms), durationMs);
  }
}
