import { selectAlarm, type Alarm, type AlarmViewsState } from '../../../entities/alarm';
import {
  actionResultReceived,
  selectPendingActions,
  type ActionResult,
  type PendingActionsState,
} from '../../../entities/pending-action';
import {
  getServerNowMs,
  selectConnectionStatus,
  type ConnectionsState,
  type SystemsState,
} from '../../../entities/system';
import {
  conferenceOfferChanged,
  selectConferenceOffer,
  selectVoiceSession,
  voiceRoomJoined,
  type RoomTarget,
  type VoiceState,
} from '../../../entities/voice-room';
import type { DeviceServices } from '../../../shared/device';
import { combineUnsubscribes } from '../../../shared/lib';
import { routeRequested } from '../../../shared/navigation';
import {
  runForValue,
  watchAction,
  watchState,
  type AppThunk,
  type ProcessThunk,
} from '../../../shared/store';

/** After a slower confirmation, the user may no longer be looking at the phone. */
const MAX_AUTOMATIC_JOIN_DELAY_MS = 10_000;
const OFFER_NOTIFICATION_ID = 'conference-offer';

type State = VoiceState & PendingActionsState & AlarmViewsState & ConnectionsState & SystemsState;
type ConferenceAlarm = Pick<Alarm, 'systemId' | 'id' | 'location' | 'conferenceRoom'>;

function createTarget({ systemId, id, location, conferenceRoom }: ConferenceAlarm): RoomTarget {
  return { systemId, kind: 'conference', subjectId: id, title: location, conferenceRoom };
}

/** Whether the user is in the room of `target`, through this alarm or another one. */
function selectIsInRoom(state: VoiceState, target: RoomTarget): boolean {
  const session = selectVoiceSession(state, 'conference');
  return (
    session?.target.systemId === target.systemId &&
    session.target.conferenceRoom === target.conferenceRoom &&
    !session.status.failure
  );
}

export function selectIsInConference(state: VoiceState, alarm: ConferenceAlarm): boolean {
  return selectIsInRoom(state, createTarget(alarm));
}

/** Joins the room unless the user is in it already, and opens the Conference screen. */
export function openConference(target: RoomTarget): AppThunk<VoiceState, void> {
  return (dispatch, getState) => {
    if (!selectIsInRoom(getState(), target)) dispatch(voiceRoomJoined(target));
    dispatch(routeRequested({ name: 'Conference', params: undefined }));
  };
}

export function joinConference(alarm: ConferenceAlarm): AppThunk<VoiceState, void> {
  return openConference(createTarget(alarm));
}

/** Android's lock-screen activity is in the foreground, but has no conference controls. */
function isAppVisible({ appLifecycle, lockScreen }: DeviceServices): boolean {
  return appLifecycle.isInForeground() && !lockScreen.isKeyguardLocked();
}

function runOfferNotification(offer: RoomTarget): ProcessThunk {
  return (_dispatch, _getState, { device, i18n }) => {
    const { crashReporter, notifications } = device;
    if (!isAppVisible(device)) {
      notifications
        .post({
          id: OFFER_NOTIFICATION_ID,
          channel: 'warning',
          title: i18n.t('voice.conference.offer'),
          body: offer.title,
          route: { name: 'AlarmDetail', params: { systemId: offer.systemId, id: offer.subjectId } },
        })
        .catch(crashReporter.reportError);
    }
    return () => void notifications.cancel(OFFER_NOTIFICATION_ID).catch(crashReporter.reportError);
  };
}

function selectIsOfferObsolete(state: State): boolean {
  const offer = selectConferenceOffer(state);
  if (!offer) return false;
  return (selectAlarm(state, offer.systemId, offer.subjectId)?.state ?? 'cleared') === 'cleared';
}

/** Joins the conference when the server confirms a fire acknowledgement, or else offers it. */
export function startConferenceJoining(): ProcessThunk<State> {
  return (dispatch, getState, { device }) => {
    const offlineActionIds = new Set<string>();

    function markOfflineActions() {
      for (const { systemId, frame } of selectPendingActions(getState())) {
        const isOffline = selectConnectionStatus(getState(), systemId).state === 'offline';
        if (isOffline && frame.type === 'ack') offlineActionIds.add(frame.actionId);
      }
    }

    function handleResult({ systemId, frame, result: { status, alarm } }: ActionResult) {
      const wasOffline = offlineActionIds.delete(frame.actionId);
      if (frame.type !== 'ack' || status !== 'applied') return;
      if (alarm?.type !== 'fire' || !alarm.conferenceRoom || alarm.state === 'cleared') return;

      const target = createTarget({ ...alarm, systemId });
      if (selectIsInRoom(getState(), target)) return;
      const session = selectVoiceSession(getState(), 'conference');
      const delayMs = dispatch(getServerNowMs(systemId)) - Date.parse(frame.occurredAt);
      const isExpected =
        !wasOffline &&
        delayMs <= MAX_AUTOMATIC_JOIN_DELAY_MS &&
        isAppVisible(device) &&
        (!session || session.status.failure !== undefined);
      if (isExpected) dispatch(openConference(target));
      else dispatch(conferenceOfferChanged(target));
    }

    return combineUnsubscribes(
      dispatch(watchState(selectPendingActions, markOfflineActions)),
      dispatch(
        watchState((state: State) => state.connections.statusBySystemId, markOfflineActions),
      ),
      dispatch(watchAction(actionResultReceived, ({ payload }) => handleResult(payload))),
      dispatch(
        watchState(selectIsOfferObsolete, isObsolete => {
          if (isObsolete) dispatch(conferenceOfferChanged(undefined));
        }),
      ),
      dispatch(runForValue(selectConferenceOffer, runOfferNotification)),
    );
  };
}
