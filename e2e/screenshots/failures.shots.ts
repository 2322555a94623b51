import { randomUUID } from 'node:crypto';
import { LOCATION_SCENARIOS } from '../../dev/fakes/fakeLocation';
import {
  captureScreen,
  expect,
  ROUTINE_CALL,
  test,
  waitUntilBannerHidden,
  type Phone,
} from '../support';
import { setLocation, startMonitoring } from '../support/loneWorker';
import { createTask, openTask, SAMPLE_TASKS, takePhoto } from '../support/tasks';
import { joinChannel } from '../support/voice';

function openUnknownRecord(phone: Phone, name: 'AlarmDetail' | 'TaskDetail') {
  return phone.page.evaluate(
    ([name, id]) => {
      const { store } = window.klaxa.runtime;
      const [systemId] = Object.keys(store.getState().connections.statusBySystemId);
      const payload = { name, params: { systemId, id } };
      store.dispatch({ type: 'navigation/routeRequested', payload });
    },
    [name, randomUUID()],
  );
}

test('history that loads slowly or fails', async ({ openPhone }) => {
  const phone = await openPhone('m.keller');
  const isHistoryUrl = (url: URL) => url.pathname === '/alarms';
  // A route that is never answered keeps the request pending.
  await phone.page.route(isHistoryUrl, () => {});
  await phone.press('History');
  await captureScreen(phone, 'history-loading');
  await phone.press('Back');

  await phone.page.route(isHistoryUrl, route => route.abort());
  await phone.press('History');
  await expect(phone.getText('History could not be loaded')).toBeVisible();
  await captureScreen(phone, 'history-failed');
});

test('unknown records', async ({ openPhone }) => {
  const phone = await openPhone('m.keller');
  await openUnknownRecord(phone, 'AlarmDetail');
  await expect(phone.getText("This alarm can't be shown")).toBeVisible();
  await captureScreen(phone, 'alarm-missing');
  await openUnknownRecord(phone, 'TaskDetail');
  await expect(phone.getText("This task isn't available")).toBeVisible();
  await captureScreen(phone, 'task-missing');
});

test('a refused action', async ({ installation, openPhone, connectColleague }) => {
  const [phone, ben] = await Promise.all([openPhone('m.keller'), connectColleague('b.okafor')]);
  const task = await createTask(installation, SAMPLE_TASKS.fridge);
  await openTask(phone, task.title);
  await phone.setOffline(true);
  await phone.press('Accept');
  await ben.sendAction({ type: 'task.transition', taskId: task.id, state: 'accepted' });
  await phone.setOffline(false);
  await expect(phone.page.getByRole('alertdialog')).toBeVisible();
  await captureScreen(phone, 'task-refused');
});

test('a screen that cannot render', async ({ installation, openPhone }) => {
  const phone = await openPhone('m.keller');
  const { id, message } = await installation.raiseAlarm(ROUTINE_CALL);
  await installation.query(
    `UPDATE alarms SET details = '{"plant": {"instructions": [1]}}' WHERE id = $1`,
    [id],
  );
  await phone.getRow(message).click();
  await phone.press('Acknowledge');
  await expect(phone.getButton('Try again')).toBeVisible();
  await captureScreen(phone, 'screen-error');
});

test('a camera that fails', async ({ installation, openPhone }) => {
  const phone = await openPhone('m.keller');
  await openTask(phone, (await createTask(installation, SAMPLE_TASKS.fridge)).title);
  await phone.page.evaluate(() => {
    window.createImageBitmap = () => Promise.reject(new Error('The capture failed'));
  });
  await phone.press('Add photo');
  await phone.press('Take photo');
  await phone.page.getByRole('switch', { name: 'Torch' }).waitFor();
  await phone.page.getByLabel('Take photo').click();
  await expect(phone.getText("The camera isn't working")).toBeVisible();
  await waitUntilBannerHidden(phone);
  await captureScreen(phone, 'camera-failed');
});

test('a photo that cannot be loaded', async ({ installation, openPhone }) => {
  const [mia, ben] = [await openPhone('m.keller'), await openPhone('b.okafor')];
  await ben.page.route('**/attachments/**', route => route.abort());
  const { title } = await createTask(installation, SAMPLE_TASKS.fridge);
  await openTask(mia, title);
  await takePhoto(mia);
  await openTask(ben, title);
  await ben.press(/^Photo 1 of 1/);
  await expect(ben.getText("This photo can't be loaded")).toBeVisible();
  await waitUntilBannerHidden(ben);
  await captureScreen(ben, 'photo-unavailable');
});

test('a refused room', async ({ openPhone }) => {
  const phone = await openPhone('m.keller');
  await phone.page.route('**/voice/participants/*', route =>
    route.fulfill({
      status: 404,
      headers: { 'access-control-allow-origin': '*' },
      json: { title: 'Not Found', status: 404, code: 'notFound' },
    }),
  );
  await joinChannel(phone, 'Fire team');
  await expect(phone.getText("You can't join this room")).toBeVisible();
  await captureScreen(phone, 'talk-refused');
});

test('a map that cannot be loaded', async ({ openPhone }) => {
  const phone = await openPhone('j.weber');
  await phone.page.route('**/map/index.html', route => route.abort());
  await setLocation(phone, LOCATION_SCENARIOS.boilerRoom);
  await startMonitoring(phone);
  const retryButton = phone.getButton('Try again');
  await captureScreen(phone, 'map-failed', retryButton);
});

test('a sign-in that gets no answer', async ({ installation, openPhone }) => {
  const phone = await openPhone();
  await phone.page.route(`${installation.primary.url}/**`, () => {});
  await phone.submitSignIn({ username: 'm.keller' });
  await expect(phone.getButton('Sign in')).toHaveAttribute('aria-busy', 'true');
  await captureScreen(phone, 'sign-in-busy');
});
