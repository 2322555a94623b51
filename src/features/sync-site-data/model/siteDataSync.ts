import {
  selectSiteData,
  siteDataReceived,
  type SiteData,
  type SiteDataState,
} from '../../../entities/site-data';
import {
  runForEachSystem,
  selectSystem,
  selectSystems,
  watchSiteData,
  type ConnectionsState,
  type SystemsState,
} from '../../../entities/system';
import { systemSignedOut } from '../../../shared/api';
import { deleteStoredValue, readStoredValue, writeStoredValue } from '../../../shared/db';
import { combineUnsubscribes } from '../../../shared/lib';
import { watchAction, type AppThunk, type ProcessThunk } from '../../../shared/store';

type State = SiteDataState & SystemsState & ConnectionsState;

const getStorageKey = (systemId: string) => `siteData:${systemId}`;

export function loadSiteData(): AppThunk<State> {
  return async (dispatch, getState, { device }) => {
    for (const { id: systemId } of selectSystems(getState())) {
      const data = await readStoredValue<SiteData>(device.database, getStorageKey(systemId));
      if (data) dispatch(siteDataReceived({ systemId, data }));
    }
  };
}

/** Downloads the site's data unless the cached copy is current. A failed request keeps the cache. */
function refreshSiteData(systemId: string): AppThunk<State> {
  return async (dispatch, getState, { api, device }) => {
    const getSiteVersion = () => selectSystem(getState(), systemId)?.profile.siteVersion;
    const siteVersion = getSiteVersion();
    if (selectSystem(getState(), systemId)?.user.isGuest) return;
    const cachedVersion = selectSiteData(getState(), systemId)?.siteVersion;
    if (siteVersion === undefined || siteVersion === cachedVersion) return;
    const [loneWorker, map] = await Promise.all([
      api.request(systemId, 'get', '/lone-worker/settings'),
      api.request(systemId, 'get', '/site-map', { isLowPriority: true }),
    ]);
    if (getSiteVersion() !== siteVersion) return;
    const data = { siteVersion, loneWorker, map };
    dispatch(siteDataReceived({ systemId, data }));
    await writeStoredValue(device.database, getStorageKey(systemId), data);
  };
}

export function startSiteDataSync(): ProcessThunk<State> {
  return (dispatch, _getState, { device }) =>
    combineUnsubscribes(
      dispatch(
        runForEachSystem<State>(({ id }) => watchSiteData(id, () => dispatch(refreshSiteData(id)))),
      ),
      dispatch(
        watchAction(systemSignedOut, ({ payload }) =>
          deleteStoredValue(device.database, getStorageKey(payload.systemId)),
        ),
      ),
    );
}
