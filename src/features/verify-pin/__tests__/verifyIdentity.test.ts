import { combineSlices, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { createFakeClock } from '../../../../dev/fakes/clock';
import { createTestDevice } from '../../../../test/createTestDevice';
import { migrateDatabase } from '../../../shared/db';
import { createI18n } from '../../../shared/i18n';
import { getRemainingLockMs, loadPinLock } from '../model/pinLock';
import {
  pinSlice,
  selectPinLock,
  selectVerificationRequest,
  verificationEnded,
} from '../model/pinSlice';
import { writePinVerifier } from '../model/pinVerifier';
import { submitBiometrics, submitPin, verifyIdentity } from '../model/verifyIdentity';

const REQUEST = { systemId: 'system-1' };
const CORRECT_PIN = '0471';

async function createDevice() {
  const device = await createTestDevice({ clock: createFakeClock() });
  await migrateDatabase(device.database);
  await writePinVerifier(device.secureStore, REQUEST.systemId, CORRECT_PIN);
  return device;
}

async function startApp(device) {
  const listeners = createListenerMiddleware();
  const extraArgument = { device, listeners, i18n: await createI18n() };
  const store = configureStore({
    reducer: combineSlices(pinSlice),
    middleware: getDefaults =>
      getDefaults({ thunk: { extraArgument } }).prepend(listeners.middleware),
  });
  await store.dispatch(loadPinLock());
  const outcome = store.dispatch(verifyIdentity(REQUEST));
  return {
    store,
    outcome,
    getLockMs: () =>
      getRemainingLockMs(selectPinLock(store.getState()), device.clock.getMonotonicMs()),
    async submitWrongPins(count) {
      for (let index = 0; index < count; index++) await store.dispatch(submitPin('9999'));
    },
  };
}

it('resolves to "pin" for the correct PIN', async () => {
  const { store, outcome } = await startApp(await createDevice());

  await store.dispatch(submitPin(CORRECT_PIN));

  await expect(outcome).resolves.toBe('pin');
});

it('refuses the PIN without its leading zero', async () => {
  const { store } = await startApp(await createDevice());

  await store.dispatch(submitPin('471'));

  expect(selectPinLock(store.getState()).failureCount).toBe(1);
});

it('resolves to "biometric" after a biometric match', async () => {
  const device = await createDevice();
  device.biometrics.setOutcome('match');
  const { store, outcome } = await startApp(device);

  await store.dispatch(submitBiometrics());

  await expect(outcome).resolves.toBe('biometric');
});

it('cancels an open request when another one is made', async () => {
  const { store, outcome } = await startApp(await createDevice());

  store.dispatch(verifyIdentity(REQUEST));

  await expect(outcome).resolves.toBeUndefined();
});

it('ignores the correct PIN for 60 s after three failures', async () => {
  const device = await createDevice();
  const { store, submitWrongPins } = await startApp(device);
  await submitWrongPins(3);

  device.clock.advance(59_999);
  await store.dispatch(submitPin(CORRECT_PIN));

  expect(selectVerificationRequest(store.getState())).toEqual(REQUEST);
});

it('accepts the correct PIN once the lock has expired', async () => {
  const device = await createDevice();
  const { store, outcome, submitWrongPins } = await startApp(device);
  await submitWrongPins(3);

  device.clock.advance(60_000);
  await store.dispatch(submitPin(CORRECT_PIN));

  await expect(outcome).resolves.toBe('pin');
});

it('counts failures across a closed sheet', async () => {
  const { store, submitWrongPins, getLockMs } = await startApp(await createDevice());
  await submitWrongPins(2);

  store.dispatch(verificationEnded(undefined));
  store.dispatch(verifyIdentity(REQUEST));
  await submitWrongPins(1);

  expect(getLockMs()).toBe(60_000);
});

it('keeps the remaining lock across a restart', async () => {
  const device = await createDevice();
  await (await startApp(device)).submitWrongPins(3);

  device.clock.advance(20_000);
  const { getLockMs } = await startApp(device);

  expect(getLockMs()).toBe(40_000);
});

it('keeps the lock when the wall clock is set forward', async () => {
  const device = await createDevice();
  const { submitWrongPins, getLockMs } = await startApp(device);
  await submitWrongPins(3);

  device.clock.shiftWallClock(3_600_000);

  expect(getLockMs()).toBe(60_000);
});
