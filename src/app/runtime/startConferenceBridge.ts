import {
  callControlsChanged,
  endedCallDismissed,
  hangUpRequested,
  selectCurrentCall,
} from '../../entities/call';
import {
  selectVoiceSession,
  voiceStatusChanged,
  type VoiceStatus,
} from '../../entities/voice-room';
import { startCall } from '../../features/start-call';
import { combineUnsubscribes } from '../../shared/lib';
import { runForValue, watchState, type ProcessThunk } from '../../shared/store';
import type { RootState } from './rootReducer';

/** After this time without audio, the conference moves to the mesh. */
const CONNECT_TIMEOUT_MS = 15_000;

const selectConference = (state: RootState) => selectVoiceSession(state, 'conference');

function selectBridgeCall(state: RootState) {
  const call = selectCurrentCall(state);
  return call?.isConference ? call : undefined;
}

function runBridgeCall(number: string): ProcessThunk<RootState> {
  return (dispatch, getState, { device, i18n }) => {
    let isStopped = false;

    function reportBridge(bridge: VoiceStatus['bridge']) {
      if (!isStopped) dispatch(voiceStatusChanged({ kind: 'conference', changes: { bridge } }));
    }

    function applyControls() {
      const session = selectConference(getState());
      if (!session || !selectBridgeCall(getState())) return;
      const { isPressed, isMicrophoneLatched, isSpeakerOn } = session.controls;
      dispatch(callControlsChanged({ isMuted: !isPressed && !isMicrophoneLatched, isSpeakerOn }));
    }

    function endCall() {
      if (!selectBridgeCall(getState())) return;
      dispatch(hangUpRequested());
      dispatch(endedCallDismissed());
    }

    async function dialBridge() {
      const systemId = selectConference(getState())?.target.systemId;
      const name = i18n.t('voice.conference.active');
      const result = await dispatch(startCall({ number, systemId, name, isConference: true }));
      if (isStopped) endCall();
      else if (result === 'started') applyControls();
      else reportBridge('failed');
    }

    const cancelTimeout = device.clock.setTimer(CONNECT_TIMEOUT_MS, () => reportBridge('failed'));
    const unsubscribe = combineUnsubscribes(
      dispatch(watchState((state: RootState) => selectConference(state)?.controls, applyControls)),
      dispatch(
        watchState(
          (state: RootState) => selectBridgeCall(state)?.phase,
          phase => {
            if (phase === 'connected') cancelTimeout();
            if (phase === undefined || phase === 'ended') reportBridge('failed');
            else reportBridge(phase === 'connected' ? 'connected' : 'connecting');
          },
        ),
      ),
    );
    dialBridge().catch(device.crashReporter.reportError);

    return () => {
      isStopped = true;
      cancelTimeout();
      unsubscribe();
      endCall();
    };
  };
}

/** Calls the PBX bridge for as long as the user's conference is held there. */
export function startConferenceBridge(): ProcessThunk<RootState> {
  return runForValue(state => selectConference(state)?.status.room?.bridgeExtension, runBridgeCall);
}
