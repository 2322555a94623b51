import { expect, getTimelineEntries, ROUTINE_CALL, test } from './support';

const { message } = ROUTINE_CALL;

async function acknowledgeFromInbox(phone) {
  await phone.getRow(message).click();
  await phone.press('Acknowledge');
  await phone.press('Back');
}

async function expectOneSyncedAcknowledgement(installation, phone, alarm) {
  await expect(phone.getRow(message)).toContainText('You');
  await expect(phone.getRow(message)).not.toContainText('pending sync');
  expect(await getTimelineEntries(installation, alarm.id, 'acknowledged')).toHaveLength(1);
}

test('acceptance check 8: an offline acknowledgement is pending and then syncs once', async ({
  installation,
  openPhone,
}) => {
  const phone = await openPhone('m.keller');
  const alarm = await installation.raiseAlarm(ROUTINE_CALL);
  await expect(phone.getRow(message)).toBeVisible();
  await phone.setOffline(true);

  await acknowledgeFromInbox(phone);
  await expect(phone.getRow(message)).toContainText('pending sync');
  await phone.setOffline(false);

  await expectOneSyncedAcknowledgement(installation, phone, alarm);
});

test('acceptance check 8: the acknowledgement survives a restart while offline', async ({
  installation,
  openPhone,
}) => {
  const phone = await openPhone('m.keller');
  const alarm = await installation.raiseAlarm(ROUTINE_CALL);
  await expect(phone.getRow(message)).toBeVisible();
  await phone.setOffline(true);
  await acknowledgeFromInbox(phone);

  await phone.startApp();
  await expect(phone.getText("Offline: alarms can't arrive")).toBeVisible();
  await expect(phone.getRow(message)).toContainText('pending sync');
  await phone.setOffline(false);

  await expectOneSyncedAcknowledgement(installation, phone, alarm);
});

test('acceptance check 8: a lost result frame causes no duplicate', async ({
  context,
  installation,
  openPhone,
}) => {
  let resultCount = 0;
  await context.routeWebSocket('**/realtime', appSocket => {
    appSocket.connectToServer().onMessage(text => {
      const isFirstResult =
        JSON.parse(String(text)).type === 'action.result' && ++resultCount === 1;
      if (!isFirstResult) appSocket.send(text);
    });
  });
  const phone = await openPhone('m.keller');
  const alarm = await installation.raiseAlarm(ROUTINE_CALL);

  await acknowledgeFromInbox(phone);

  await expect.poll(() => resultCount).toBeGreaterThan(1);
  await expectOneSyncedAcknowledgement(installation, phone, alarm);
});

async function waitForBothServers(phone) {
  await phone.page.waitForFunction(() => {
    const [status] = Object.values(
      window.klaxa.runtime.store.getState().connections.statusBySystemId,
    );
    return status.servers.filter(server => server.state === 'connected').length === 2;
  });
}

test('acceptance check 9: with the primary killed, the standby is used and alarms arrive', async ({
  installation,
  openPhone,
}) => {
  const phone = await openPhone('m.keller');
  await waitForBothServers(phone);

  await installation.primary.kill();
  await installation.raiseAlarm(ROUTINE_CALL);

  await expect(phone.getRow(message)).toBeVisible();
  await expect(phone.getText('Standby · Wi-Fi')).toBeVisible();
});

test('acceptance check 9: with the primary frozen, an alarm arrives before the failover', async ({
  installation,
  openPhone,
}) => {
  const phone = await openPhone('m.keller');
  await waitForBothServers(phone);

  installation.primary.freeze();
  await installation.raiseAlarm(ROUTINE_CALL);

  await expect(phone.getRow(message)).toBeVisible();
  expect(await phone.getText('Primary · Wi-Fi').isVisible()).toBe(true);
  await expect(phone.getText('Standby · Wi-Fi')).toBeVisible();
});
