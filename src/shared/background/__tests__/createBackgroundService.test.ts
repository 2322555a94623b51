import { createFakeAppLifecycle } from '../../../../dev/fakes/phone';
import { createBackgroundService } from '..';

function createService() {
  const host = { start: jest.fn(), stop: jest.fn() };
  const appLifecycle = createFakeAppLifecycle();
  return { host, appLifecycle, service: createBackgroundService(host, appLifecycle) };
}

it('keeps a capability until its last request is released', () => {
  const { host, service } = createService();
  const releaseFirst = service.acquire('location');
  service.acquire('location');

  releaseFirst();
  releaseFirst();

  expect(host.start).toHaveBeenLastCalledWith(['location'], undefined);
  expect(host.stop).not.toHaveBeenCalled();
});

it('drops a released capability and keeps running for other requests', () => {
  const { host, service } = createService();
  service.acquire();

  service.acquire('microphone')();

  expect(host.start).toHaveBeenLastCalledWith([], undefined);
});

it('requests its capabilities again in the foreground', () => {
  const { host, service, appLifecycle } = createService();
  service.acquire('microphone');
  host.start.mockClear();

  appLifecycle.setForeground(true);

  expect(host.start).toHaveBeenCalledWith(['microphone'], undefined);
});

it('does not start for a status change alone', () => {
  const { host, service } = createService();

  service.setStatus({ title: 'Off duty', text: '' });

  expect(host.start).not.toHaveBeenCalled();
});
