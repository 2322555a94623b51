import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Text } from 'react-native';
import { createFakeDevice } from '../../../dev/fakes/createFakeDevice';
import { createI18n } from '../../shared/i18n';
import { ServicesContext } from '../../shared/store';
import { ErrorBoundary } from '../ErrorBoundary';

const RENDER_ERROR = new Error('Render failed');

async function renderBrokenScreen() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const device = createFakeDevice();
  const screenState = { isBroken: true };
  function Screen() {
    if (screenState.isBroken) throw RENDER_ERROR;
    return <Text>Content</Text>;
  }
  render(
    <ServicesContext value={{ device }}>
      <I18nextProvider i18n={await createI18n()}>
        <ErrorBoundary>
          <Screen />
        </ErrorBoundary>
      </I18nextProvider>
    </ServicesContext>,
  );
  return { device, screenState };
}

it('reports a render error instead of throwing it', async () => {
  const { device } = await renderBrokenScreen();

  expect(device.crashReporter.errors).toEqual([RENDER_ERROR]);
});

it('renders the screen again on "Try again"', async () => {
  const { screenState } = await renderBrokenScreen();
  screenState.isBroken = false;

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Content')).toBeOnTheScreen();
});
