import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Provider, useSelector } from 'react-redux';
import {
  selectVoiceSession,
  voiceRoomJoined,
  voiceSlice,
  voiceStatusChanged,
  type VoiceState,
  type VoiceStatus,
} from '../../../entities/voice-room';
import { createI18n } from '../../../shared/i18n';
import { TalkButton } from '..';

const selectChannel = (state: VoiceState) => selectVoiceSession(state, 'channel');

function ChannelButton() {
  const session = useSelector(selectChannel);
  return session && <TalkButton session={session} />;
}

async function renderButton() {
  const store = configureStore({ reducer: combineSlices(voiceSlice) });
  const setStatus = (changes: Partial<VoiceStatus>) =>
    act(() => void store.dispatch(voiceStatusChanged({ kind: 'channel', changes })));
  store.dispatch(voiceRoomJoined({ systemId: 'a', kind: 'channel', subjectId: 'b', title: 'b' }));
  render(
    <Provider store={store}>
      <I18nextProvider i18n={await createI18n()}>
        <ChannelButton />
      </I18nextProvider>
    </Provider>,
  );
  setStatus({ room: { id: 'c', version: 1, participants: [], createdAt: '' } });
  return { setStatus, isPressed: () => selectChannel(store.getState())?.controls.isPressed };
}

describe('TalkButton', () => {
  it.each(['accessibilityTap', 'accessibilityAction'])('toggles on the event %s', async event => {
    const { isPressed, setStatus } = await renderButton();

    fireEvent(screen.getByRole('button', { name: 'Hold to talk' }), event);
    expect(isPressed()).toBe(true);

    setStatus({ floor: 'granted', isTransmitting: true });
    fireEvent(screen.getByRole('button', { name: 'Talking' }), event);
    expect(isPressed()).toBe(false);
  });

  it('ends the press when it is unmounted', async () => {
    const { isPressed } = await renderButton();
    fireEvent(screen.getByRole('button'), 'pressIn');
    expect(isPressed()).toBe(true);

    screen.unmount();

    expect(isPressed()).toBe(false);
  });
});
