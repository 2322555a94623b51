import {
  runForEachSystem,
  selectForcedSignOuts,
  selectIsOnDuty,
  selectIsOnline,
  systemSignedIn,
  systemSignedOut,
} from '../../../entities/system';
import { combineUnsubscribes, type Unsubscribe } from '../../../shared/lib';
import { runWhile, watchAction, type ProcessThunk } from '../../../shared/store';
import { raiseWarning } from './raiseWarning';
import type { DeliveryState } from './types';

/** Longer than a hand-over between networks or a failover takes. */
export const OUTAGE_WARNING_DELAY_MS = 30_000;

const getOutageNotificationId = (systemId: string) => `outage:${systemId}`;

function startOutageWarning(systemId: string, systemName: string): ProcessThunk<DeliveryState> {
  return (dispatch, _getState, { device, i18n }) => {
    let withdrawWarning: Unsubscribe | undefined;
    const cancelTimer = device.clock.setTimer(OUTAGE_WARNING_DELAY_MS, () => {
      withdrawWarning = dispatch(
        raiseWarning(() => ({
          id: getOutageNotificationId(systemId),
          title: i18n.t('annunciation.outage.title'),
          body: i18n.t('annunciation.outage.body', { system: systemName }),
          route: { name: 'Tabs', params: { screen: 'Alarms' } },
        })),
      );
    });
    return combineUnsubscribes(cancelTimer, () => withdrawWarning?.());
  };
}

/** Warns once for each outage of a system in which the user is on duty. */
export function startOutageWarnings(): ProcessThunk<DeliveryState> {
  return runForEachSystem<DeliveryState>(({ id, profile }) => (dispatch, _getState, { device }) => {
    // An earlier process may have ended during an outage.
    device.notifications
      .cancel(getOutageNotificationId(id))
      .catch(device.crashReporter.reportError);
    const selectIsInOutage = (state: DeliveryState) =>
      selectIsOnDuty(state, id) && !selectIsOnline(state, id);
    return dispatch(runWhile(selectIsInOutage, () => startOutageWarning(id, profile.name)));
  });
}

/** Warns when a server ends the session, and until the user has signed in again. */
export function startSignOutWarnings(): ProcessThunk<DeliveryState> {
  return (dispatch, getState, { i18n }) => {
    const withdrawalsBySystemId = new Map<string, Unsubscribe>();

    function warnIfForced(systemId: string) {
      const signOut = selectForcedSignOuts(getState()).find(({ system }) => system.id === systemId);
      if (!signOut) return;
      const withdrawWarning = dispatch(
        raiseWarning(() => ({
          id: `signedOut:${systemId}`,
          title: i18n.t('annunciation.signedOut.title'),
          body: i18n.t('annunciation.signedOut.body', { system: signOut.system.profile.name }),
        })),
      );
      withdrawalsBySystemId.set(systemId, withdrawWarning);
    }

    return combineUnsubscribes(
      dispatch(watchAction(systemSignedOut, ({ payload }) => warnIfForced(payload.systemId))),
      dispatch(
        watchAction(systemSignedIn, ({ payload }) => withdrawalsBySystemId.get(payload.id)?.()),
      ),
    );
  };
}
