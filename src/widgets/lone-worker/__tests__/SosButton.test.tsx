import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Provider } from 'react-redux';
import { SosButton } from '..';
import { startWorkerPhone, type WorkerPhone } from '../../../../test/startWorkerPhone';
import { waitUntil } from '../../../../test/waitUntil';
import { selectEmergency } from '../../../features/protect-lone-worker';
import { ServicesContext } from '../../../shared/store';

let phone: WorkerPhone;

const getButton = () => screen.getByRole('button', { name: 'SOS' });

async function holdButton(durationMs: number) {
  fireEvent(getButton(), 'pressIn');
  await act(() => phone.advanceClock(durationMs));
}

beforeEach(async () => {
  phone = await startWorkerPhone();
  const { store, services } = phone.runtime;
  render(
    <Provider store={store}>
      <ServicesContext value={services}>
        <I18nextProvider i18n={services.i18n}>
          <SosButton />
        </I18nextProvider>
      </ServicesContext>
    </Provider>,
  );
});

afterEach(() => phone.stop());

it('sends nothing when it is released at 2.9 s, twice in a row', async () => {
  for (let holdCount = 0; holdCount < 2; holdCount++) {
    await holdButton(2900);
    expect(screen.getByText('Keep holding: 1')).toBeTruthy();
    fireEvent(getButton(), 'pressOut');
  }

  await act(() => phone.advanceClock(5000));

  expect(screen.getByText('Hold for 3 seconds')).toBeTruthy();
  expect(selectEmergency(phone.getState())).toBeUndefined();
});

it('sends one SOS at 3 s, without a release, and gives haptic feedback', async () => {
  await holdButton(3000);

  await waitUntil(() => selectEmergency(phone.getState())?.status === 'received');
  expect(phone.listActions('emergency')).toHaveLength(1);
  expect(phone.device.haptics.playedPatterns).toEqual([...Array(6).fill('impact'), 'warning']);
});

it('sends an SOS through its accessibility action', async () => {
  fireEvent(getButton(), 'accessibilityAction', { nativeEvent: { actionName: 'sendSos' } });

  await waitUntil(() => selectEmergency(phone.getState()));
  expect(selectEmergency(phone.getState())?.cause).toBe('sos');
});
