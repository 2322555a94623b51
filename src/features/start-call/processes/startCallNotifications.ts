import type { TFunction } from 'i18next';
import {
  callRecorded,
  getCallOutcome,
  getPartyName,
  hangUpRequested,
  selectActiveCall,
  selectUnseenMissedCount,
  type Call,
  type CallRecord,
} from '../../../entities/call';
import type { NotificationRequest, NotificationResponse } from '../../../shared/device';
import { combineUnsubscribes, createSerialQueue } from '../../../shared/lib';
import {
  keepNotificationTranslated,
  watchAction,
  watchState,
  type ProcessThunk,
} from '../../../shared/store';
import { answerCall } from '../model/controlCall';
import type { TelephonyState } from './types';

const CALL_NOTIFICATION_ID = 'call';
const MISSED_CALL_NOTIFICATION_ID = 'missedCall';

function describeCall(t: TFunction, call: Call, hasOwnSound: boolean): NotificationRequest {
  const common = {
    id: CALL_NOTIFICATION_ID,
    title: getPartyName(t, call),
    route: { name: 'ActiveCall', params: undefined },
    isOngoing: true,
  } as const;
  if (call.phase !== 'incoming') {
    const actions = [{ id: 'hangUp', title: t('calls.actions.end') }];
    return { ...common, channel: 'status', body: t('calls.notification.inProgress'), actions };
  }
  return {
    ...common,
    channel: 'call',
    body: t('calls.phase.incoming'),
    sound: hasOwnSound ? 'ringtone' : undefined,
    actions: [
      { id: 'hangUp', title: t('calls.actions.decline') },
      { id: 'answer', title: t('calls.actions.answer'), opensApp: true },
    ],
  };
}

function describeMissedCall(t: TFunction, record: CallRecord, count: number): NotificationRequest {
  return {
    id: MISSED_CALL_NOTIFICATION_ID,
    channel: 'status',
    title: t('calls.notification.missed', { count }),
    body: getPartyName(t, record),
    route: { name: 'Tabs', params: { screen: 'Call', params: { section: 'recent' } } },
  };
}

/** Lets the user answer and end a call from outside the app, and tells them of missed calls. */
export function startCallNotifications(): ProcessThunk<TelephonyState> {
  return (dispatch, getState, { device, i18n }) => {
    const { alarmPlayer, appLifecycle, crashReporter, notifications } = device;
    // Serialised, because a cancellation that overtook its post would leave the notification behind.
    const enqueueUpdate = createSerialQueue(crashReporter.reportError);
    let buildMissedCallRequest: (() => NotificationRequest) | undefined;

    function updateCallNotification(): void {
      void enqueueUpdate(() => {
        const call = selectActiveCall(getState());
        if (!call || call.isConference || appLifecycle.isInForeground()) {
          return notifications.cancel(CALL_NOTIFICATION_ID);
        }
        return notifications.post(
          describeCall(i18n.t, call, !alarmPlayer.isReliableInBackground()),
        );
      });
    }

    async function handleResponse({ notificationId, actionId }: NotificationResponse) {
      if (notificationId !== CALL_NOTIFICATION_ID) return;
      if (actionId === 'answer') await dispatch(answerCall());
      if (actionId === 'hangUp') dispatch(hangUpRequested());
    }

    function selectNotificationKey(state: TelephonyState): string | undefined {
      const call = selectActiveCall(state);
      return call && `${call.id}/${call.phase === 'incoming'}`;
    }

    // Removes the notification of a call that the previous process did not finish.
    updateCallNotification();
    return combineUnsubscribes(
      appLifecycle.subscribe(updateCallNotification),
      notifications.subscribe(handleResponse),
      dispatch(watchState(selectNotificationKey, updateCallNotification)),
      dispatch(
        watchAction(callRecorded, async ({ payload: record }) => {
          const count = selectUnseenMissedCount(getState());
          if (getCallOutcome(record) !== 'missed' || count === 0) return;
          buildMissedCallRequest = () => describeMissedCall(i18n.t, record, count);
          await notifications.post(buildMissedCallRequest());
        }),
      ),
      dispatch(keepNotificationTranslated(() => buildMissedCallRequest?.())),
      dispatch(
        watchState(
          (state: TelephonyState) => selectUnseenMissedCount(state) > 0,
          hasUnseenCalls => hasUnseenCalls || notifications.cancel(MISSED_CALL_NOTIFICATION_ID),
        ),
      ),
    );
  };
}
