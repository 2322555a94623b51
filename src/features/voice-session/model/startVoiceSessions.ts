import { selectIsOnline, type ConnectionsState } from '../../../entities/system';
import {
  selectVoiceSession,
  VOICE_ROOM_KINDS,
  voiceControlsChanged,
  voiceStatusChanged,
  type RoomTarget,
  type VoiceState,
  type VoiceStatus,
} from '../../../entities/voice-room';
import { combineUnsubscribes } from '../../../shared/lib';
import {
  ensurePermission,
  runForValue,
  watchState,
  type ProcessThunk,
} from '../../../shared/store';
import { VoiceSession } from './VoiceSession';

type State = VoiceState & ConnectionsState;

function runVoiceSession(target: RoomTarget): ProcessThunk<State> {
  return (dispatch, getState, services) => {
    const { kind, systemId } = target;
    const selectSession = (state: State) => {
      const session = selectVoiceSession(state, kind);
      return session?.target === target ? session : undefined;
    };
    const initialControls = selectSession(getState())?.controls;
    if (!initialControls) throw new Error(`No voice session has the kind ${kind}`);

    let isStopped = false;
    function reportStatus(changes: Partial<VoiceStatus>) {
      if (!isStopped) dispatch(voiceStatusChanged({ kind, changes }));
    }
    function endPress() {
      dispatch(voiceControlsChanged({ kind, changes: { isPressed: false } }));
    }
    const session = new VoiceSession(services, target, initialControls, reportStatus);

    async function startSession() {
      const isGranted = await dispatch(ensurePermission('microphone'));
      if (!isGranted) reportStatus({ failure: 'microphoneDenied' });
      else if (!isStopped) await session.start();
    }
    startSession().catch(services.device.crashReporter.reportError);

    return combineUnsubscribes(
      dispatch(
        watchState(
          (state: State) => selectSession(state)?.controls,
          controls => controls && session.setControls(controls),
        ),
      ),
      dispatch(
        watchState(
          (state: State) => selectSession(state)?.status.bridge,
          bridge => bridge === 'failed' && session.reportBridgeUnreachable(),
        ),
      ),
      dispatch(
        watchState(
          (state: State) => selectIsOnline(state, systemId),
          isOnline => !isOnline && session.handleConnectionLoss(),
        ),
      ),
      // The microphone must not open by itself when a call ends.
      dispatch(
        watchState(
          (state: State) => selectSession(state)?.status.isSuspended,
          isSuspended => {
            const changes = { isPressed: false, isMicrophoneLatched: false };
            if (isSuspended) dispatch(voiceControlsChanged({ kind, changes }));
          },
        ),
      ),
      services.device.appLifecycle.subscribe(isInForeground => !isInForeground && endPress()),
      () => {
        isStopped = true;
        session.stop();
      },
    );
  };
}

/** Runs each session that the store holds. */
export function startVoiceSessions(): ProcessThunk<State> {
  return dispatch =>
    combineUnsubscribes(
      ...VOICE_ROOM_KINDS.map(kind =>
        dispatch(
          runForValue((state: State) => selectVoiceSession(state, kind)?.target, runVoiceSession),
        ),
      ),
    );
}
