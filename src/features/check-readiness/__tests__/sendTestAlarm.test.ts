import { createApiAlarm } from '../../../../test/apiFactories';
import { startSignallingPhone, type SignallingPhone } from '../../../../test/startSignallingPhone';
import { waitUntil } from '../../../../test/waitUntil';
import { sendTestAlarm } from '../model/sendTestAlarm';

let phone: SignallingPhone;
beforeEach(async () => {
  phone = await startSignallingPhone();
});
afterEach(() => phone.stop());

it('measures the time until the alarm arrives through a socket', async () => {
  phone.system.routes.set('POST /test-alarms', () => {
    phone.device.clock.advance(250);
    return { body: phone.system.raiseAlarm() };
  });

  const result = await phone.runtime.dispatch(sendTestAlarm(phone.system.id));

  expect(result).toEqual({ status: 'delivered', durationMs: 250 });
});

it('does not count the HTTP response as delivery', async () => {
  phone.system.routes.set('POST /test-alarms', () => ({ body: createApiAlarm() }));
  const onResult = jest.fn();

  void phone.runtime.dispatch(sendTestAlarm(phone.system.id)).then(onResult);
  await waitUntil(async () => {
    await phone.advanceClock(100);
    return onResult.mock.calls.length > 0;
  });

  expect(onResult).toHaveBeenCalledWith({ status: 'notDelivered' });
});

it('reports notSent if no server answers', async () => {
  await phone.system.stop();

  expect(await phone.runtime.dispatch(sendTestAlarm(phone.system.id))).toEqual({
    status: 'notSent',
  });
});
