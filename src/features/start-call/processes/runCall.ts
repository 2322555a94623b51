import {
  callAnswered,
  callControlsChanged,
  callEventReceived,
  digitsSent,
  hangUpRequested,
  selectActiveCall,
  type Call,
} from '../../../entities/call';
import type { AudioLease } from '../../../shared/audio';
import type { TelephonyCall } from '../../../shared/device';
import { combineUnsubscribes } from '../../../shared/lib';
import { watchAction, type AppThunk } from '../../../shared/store';
import { sendNextDigitGroup } from '../model/controlCall';
import type { TelephonyState } from './types';

/** Connects the store's current call to the client's, in both directions, until it ends. */
export function runCall(call: Call, telephonyCall: TelephonyCall): AppThunk<TelephonyState, void> {
  return (dispatch, getState, { audio, device }) => {
    let lease: AudioLease | undefined;

    async function connectAudio(): Promise<void> {
      const isSpeakerOn = selectActiveCall(getState())?.isSpeakerOn;
      lease = audio.acquire(call.isConference ? 'conference' : 'call', { isSpeakerOn });
      // The previous holder must release the microphone before WebRTC opens it.
      await lease.activation;
      telephonyCall.connect();
    }

    const unsubscribe = combineUnsubscribes(
      dispatch(watchAction(callAnswered, connectAudio)),
      dispatch(watchAction(hangUpRequested, () => telephonyCall.hangUp())),
      dispatch(watchAction(digitsSent, ({ payload }) => telephonyCall.sendDtmf(payload))),
      dispatch(
        watchAction(callControlsChanged, ({ payload: { isMuted, isHeld, isSpeakerOn } }) => {
          if (isMuted !== undefined) telephonyCall.setMuted(isMuted);
          if (isHeld !== undefined) telephonyCall.setHeld(isHeld);
          if (isSpeakerOn !== undefined) lease?.setSpeaker(isSpeakerOn);
        }),
      ),
      telephonyCall.subscribe(event => {
        if (event.type === 'ended') {
          unsubscribe();
          lease?.release();
        }
        dispatch(callEventReceived({ callId: call.id, event, nowMs: device.clock.getNowMs() }));
        const isConnected = event.type === 'progress' && event.progress === 'connected';
        if (isConnected && selectActiveCall(getState())?.pendingDigits.startsWith(',')) {
          dispatch(sendNextDigitGroup());
        }
      }),
    );

    if (call.direction === 'outgoing') connectAudio().catch(device.crashReporter.reportError);
  };
}
