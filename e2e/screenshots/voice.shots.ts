import { captureDialog, captureScreen, expect, SAMPLE_ALARMS, test } from '../support';
import { openCallSection } from '../support/calls';
import {
  holdTalkButton,
  joinChannel,
  LOUD_AMPLITUDE,
  openBabyPhone,
  pairParent,
  setMicrophoneTone,
  startListening,
  waitForPeers,
} from '../support/voice';

test('conference and talk', async ({ installation, openPhone }) => {
  const phones = [await openPhone('a.costa'), await openPhone('j.weber')];
  const [ana] = phones;
  const mia = await openPhone('m.keller');
  await setMicrophoneTone(ana, LOUD_AMPLITUDE);

  await mia.getTab('Call').click();
  await mia.getTab('Talk').click();
  for (const phone of phones) await joinChannel(phone, 'Fire team');
  await expect(mia.getText('2 listening')).toBeVisible();
  await captureScreen(mia, 'talk-channels');
  await mia.getRow('Fire team').click();
  await waitForPeers(mia, 2);
  await holdTalkButton(ana);
  await captureScreen(mia, 'talk-channel');
  await ana.page.mouse.up();

  await installation.raiseAlarm(SAMPLE_ALARMS.fire);
  for (const phone of [...phones, mia]) await phone.press('Acknowledge');
  await ana.press('Open mic');
  await expect(mia.getText('Speaking')).toBeVisible();
  await captureScreen(mia, 'conference');
  await captureScreen(ana, 'conference-talking');
  await mia.press('Back');
  await captureScreen(mia, 'talk-on-hold');
  await mia.getTab('Alarms').click();
  await mia.getRow(SAMPLE_ALARMS.fire.message).click();
  await captureScreen(mia, 'conference-strip');
  await mia.press('Conference');
  await mia.setOffline(true);
  await captureScreen(mia, 'conference-offline');
});

test('talk without a server or a microphone', async ({ openPhone }) => {
  const phone = await openPhone('m.keller');
  const channelsUrl = '**/voice/channels';
  await phone.page.route(channelsUrl, () => undefined);
  await openCallSection(phone, 'Talk');
  await captureScreen(phone, 'talk-loading');
  await phone.page.route(channelsUrl, route => route.abort());
  await expect(phone.getText("Channels can't be loaded")).toBeVisible();
  await captureScreen(phone, 'talk-error');
  await phone.page.evaluate(() => {
    window.klaxa.device.permissions.setStatus('microphone', 'blocked');
    window.klaxa.device.appLifecycle.setForeground(true);
  });
  await captureScreen(phone, 'talk-microphone-blocked');
});

test('baby phone', async ({ openPhone }) => {
  const listener = await openPhone('m.keller');
  const parent = await openPhone('b.okafor');
  for (const phone of [listener, parent]) await openBabyPhone(phone);
  await captureScreen(listener, 'baby-phone-setup');
  const code = await startListening(listener);
  await captureScreen(listener, 'baby-phone-code');
  await pairParent(parent, '12');
  await captureScreen(parent, 'baby-phone-code-error');
  await pairParent(parent, code);

  await listener.page.evaluate(() => {
    const amplitudes = [0.0006, 0.001, 0.0004, 0.002, 0.0008, 0.0005, 0.04, 0.004, 0.001, 0.0004];
    let index = 0;
    setInterval(() => {
      window.klaxa.device.microphone.setToneAmplitude(amplitudes[index++ % amplitudes.length]);
    }, 500);
  });
  await parent.page.waitForFunction(
    () => window.klaxa.runtime.store.getState().babyPhone.parent?.levelsDb.length === 24,
    undefined,
    { timeout: 60_000 },
  );
  await captureScreen(listener, 'baby-phone-listen');
  await captureScreen(parent, 'baby-phone-parent');
  await captureDialog(
    listener,
    'baby-phone-stop-dialog',
    listener.getButton('Stop listening').last(),
  );
  await parent.press('Listen in');
  await expect(listener.getText('A parent is listening in')).toBeVisible();
  await captureScreen(listener, 'baby-phone-listened-in');
  await parent.setOffline(true);
  await parent.advanceClock(30_000);
  await captureScreen(parent, 'baby-phone-connection-lost');
});
