import { test as base, expect } from '@playwright/test';
import { Colleague, type Installation } from '../../dev/installation';
import { Phone } from './Phone';
import { runTestInstallation } from './testInstallation';

interface Fixtures {
  /** Top-level keys that replace those of the development site file. Set with `test.use`. */
  siteSections: object;
  /** Further environment variables for both servers. Set with `test.use`. */
  serverEnvironment: Record<string, string>;
  installation: Installation;
  /** Starts the app on a new phone, and signs in if `username` is given. */
  openPhone(username?: string): Promise<Phone>;
  /** Signs in a reachable user who has no screen. */
  connectColleague(username: string): Promise<Colleague>;
}

export const test = base.extend<Fixtures>({
  siteSections: [{}, { option: true }],
  serverEnvironment: [{}, { option: true }],

  installation: ({ siteSections, serverEnvironment }, provide) =>
    runTestInstallation({ siteSections, serverEnvironment }, provide),

  openPhone: async ({ installation, context }, provide) => {
    const pageErrors: Error[] = [];
    await provide(async username => {
      const page = await context.newPage();
      page.on('pageerror', error => pageErrors.push(error));
      const phone = new Phone(page, installation.primary.url);
      await phone.startApp();
      if (username) await phone.signIn(username);
      return phone;
    });
    expect(pageErrors, 'uncaught errors in the app').toEqual([]);
  },

  connectColleague: async ({ installation }, provide) => {
    const colleagues: Colleague[] = [];
    await provide(async username => {
      const colleague = await Colleague.signIn(installation, username);
      colleagues.push(colleague);
      return colleague;
    });
    colleagues.forEach(colleague => colleague.disconnect());
  },
});
