import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { DeviceEventEmitter, Dimensions, Pressable } from 'react-native';
import { CollapsibleActions } from '..';
import { createI18n } from '../../i18n';

async function renderActions(height: number, fontScale: number) {
  Dimensions.set({ window: { width: 390, height, scale: 1, fontScale } });
  const mainButton = <Pressable role="button" aria-label="Acknowledge" />;
  render(
    <I18nextProvider i18n={await createI18n()}>
      <CollapsibleActions mainButton={mainButton}>
        {mainButton}
        <Pressable role="button" aria-label="Reject" />
      </CollapsibleActions>
    </I18nextProvider>,
  );
}

const hasButton = (name: string) => screen.queryByRole('button', { name }) !== null;

describe('CollapsibleActions', () => {
  it('shows every button in a tall window', async () => {
    await renderActions(844, 1);

    expect(['Acknowledge', 'Reject', 'More actions'].map(hasButton)).toEqual([true, true, false]);
  });

  it.each([
    [568, 1],
    [844, 2],
  ])('shows only the main button at height %d and font scale %d', async (height, fontScale) => {
    await renderActions(height, fontScale);

    expect(['Acknowledge', 'Reject'].map(hasButton)).toEqual([true, false]);
  });

  it('shows the other buttons once expanded', async () => {
    await renderActions(568, 1);

    fireEvent.press(screen.getByRole('button', { name: 'More actions', expanded: false }));

    expect(['Acknowledge', 'Reject'].map(hasButton)).toEqual([true, true]);
  });

  it('hides the buttons only while the keyboard is open', async () => {
    await renderActions(844, 1);

    act(() => DeviceEventEmitter.emit('keyboardDidShow', {}));
    expect(hasButton('Acknowledge')).toBe(false);

    act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));
    expect(hasButton('Acknowledge')).toBe(true);
  });
});
