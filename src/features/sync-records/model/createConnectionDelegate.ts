import {
  connectionEventLogged,
  connectionStatusChanged,
  selectClockOffsetMs,
  selectSystem,
  systemSignedOut,
  systemSynchronised,
  systemUpdated,
} from '../../../entities/system';
import type { ConnectionDelegate } from '../../../shared/api';
import type { AppThunk } from '../../../shared/store';
import { applyFrame } from './applyFrame';
import { selectRecordVersions, type RecordOwner } from './records';
import type { SyncRecordsState } from './types';

/** Smaller changes are measurement noise, and would make countdowns skip. */
const MIN_CLOCK_OFFSET_CHANGE_MS = 1000;

export function createConnectionDelegate({
  systemId,
  userId,
}: RecordOwner): AppThunk<SyncRecordsState, ConnectionDelegate> {
  return (dispatch, getState, { device }) => {
    const getSystem = () => selectSystem(getState(), systemId);
    return {
      getSyncState: () => ({
        databaseEpoch: getSystem()?.databaseEpoch,
        ...selectRecordVersions(getState(), systemId),
      }),
      getPreferredUrl: (role, networkType) => getSystem()?.preferredUrls[`${role}:${networkType}`],
      onUrlSelected(role, networkType, url) {
        const key = `${role}:${networkType}` as const;
        const preferredUrls = getSystem()?.preferredUrls;
        if (preferredUrls?.[key] === url) return;
        dispatch(systemUpdated({ id: systemId, preferredUrls: { ...preferredUrls, [key]: url } }));
      },
      onFrame: frame => dispatch(applyFrame(systemId, frame)),
      onStatus: status => dispatch(connectionStatusChanged({ systemId, status })),
      onSynchronised: () => dispatch(systemSynchronised({ systemId })),
      onEvent: event =>
        dispatch(connectionEventLogged({ systemId, event, occurredAtMs: device.clock.getNowMs() })),
      onClockOffset(clockOffsetMs) {
        const changeMs = Math.abs(clockOffsetMs - selectClockOffsetMs(getState(), systemId));
        if (changeMs >= MIN_CLOCK_OFFSET_CHANGE_MS) {
          dispatch(systemUpdated({ id: systemId, clockOffsetMs }));
        }
      },
      onRefusal: reason => dispatch(systemSignedOut({ systemId, userId, reason })),
    };
  };
}
