import { writeFile } from 'node:fs/promises';
import { createFakeClock } from '../../dev/fakes/clock';
import { TestPbx } from '../../dev/pbx/TestPbx';
import { FaultProxy } from '../../test/link/FaultProxy';
import { waitForLineStatus } from './calls';
import { test as baseTest } from './fixtures';
import type { Phone } from './Phone';

interface PbxFixtures {
  pbx: TestPbx;
  /** Between the app and Kamailio's WebSocket. */
  sipProxy: FaultProxy;
  /** Signs in, with a tone as the microphone, and waits for the SIP registration. */
  openSipPhone(username: string): Promise<Phone>;
}

export const test = baseTest.extend<PbxFixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads the fixture's dependencies from it
  pbx: async ({}, provide, testInfo) => {
    const pbx = new TestPbx(testInfo.parallelIndex + 1);
    try {
      await pbx.start();
      await provide(pbx);
      if (testInfo.status !== 'passed')
        await writeFile(testInfo.outputPath('pbx.log'), pbx.getOutput());
    } finally {
      await pbx.stop();
    }
  },
  sipProxy: async ({ pbx }, provide) => {
    const proxy = await FaultProxy.start(pbx.webSocketUrl, createFakeClock({ isRunning: true }));
    await provide(proxy);
    await proxy.stop();
  },
  openSipPhone: async ({ installation, pbx, sipProxy, openPhone }, provide) => {
    await pbx.connectInstallation(installation, [sipProxy.url.replace('http', 'ws')]);
    await provide(async username => {
      const phone = await openPhone(username);
      await phone.page.evaluate(() => window.klaxa.device.microphone.setToneAmplitude(0.3));
      await waitForLineStatus(phone, 'registered');
      return phone;
    });
  },
});
