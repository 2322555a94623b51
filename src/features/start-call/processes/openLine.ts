import { lineChanged, selectActiveCall } from '../../../entities/call';
import { selectIsOnline, watchSiteData, type AlarmSystem } from '../../../entities/system';
import type { ApiSchemas } from '../../../shared/api';
import type {
  Caller,
  IceConfiguration,
  TelephonyCall,
  TelephonyClient,
} from '../../../shared/device';
import { combineUnsubscribes } from '../../../shared/lib';
import { watchState, type AppThunk } from '../../../shared/store';
import { readTelephonySettings, writeTelephonySettings } from './storage';
import type { TelephonyState } from './types';

/** A call on the site's Wi-Fi needs no TURN server, so a slow answer must not delay it. */
const ICE_REQUEST_TIMEOUT_MS = 2000;

export interface OpenLine {
  getClient(): TelephonyClient | undefined;
  close(): void;
}

/**
 * Keeps the user's line on one system's PBX. It starts from the stored settings, so that calls work
 * while the Klaxa servers are down.
 */
export function openLine(
  { id: systemId, user }: AlarmSystem,
  onIncomingCall: (call: TelephonyCall, caller: Caller) => void,
): AppThunk<TelephonyState, OpenLine> {
  return (dispatch, getState, { api, device }) => {
    const owner = { systemId, userId: user.id };
    let settings: ApiSchemas['TelephonySettings'] | undefined;
    let iceConfiguration: IceConfiguration = { iceServers: [], iceTransportPolicy: 'all' };
    let client: TelephonyClient | undefined;
    let clientAccountJson: string | undefined;
    let isClosed = false;

    async function getIceConfiguration(): Promise<IceConfiguration> {
      if (selectIsOnline(getState(), systemId)) {
        iceConfiguration = await api
          .request(systemId, 'get', '/voice/ice-configuration', {
            timeoutMs: ICE_REQUEST_TIMEOUT_MS,
          })
          .catch(() => iceConfiguration);
      }
      return iceConfiguration;
    }

    /** A changed account waits for the end of a call, which replacing the client would cut. */
    function updateClient(): void {
      const accountJson = JSON.stringify(settings?.sipAccount ?? null);
      const isInCall = selectActiveCall(getState())?.systemId === systemId;
      if (!settings || accountJson === clientAccountJson || isInCall || isClosed) return;
      clientAccountJson = accountJson;
      client?.stop();
      client = device.createTelephonyClient({
        account: settings.sipAccount,
        getIceConfiguration,
        onIncomingCall,
        onStatusChange: status => dispatch(lineChanged({ systemId, changes: { status } })),
      });
    }

    function applySettings(nextSettings: ApiSchemas['TelephonySettings']): void {
      if (JSON.stringify(nextSettings.dialPlan) !== JSON.stringify(settings?.dialPlan)) {
        dispatch(lineChanged({ systemId, changes: { dialPlan: nextSettings.dialPlan } }));
      }
      settings = nextSettings;
      updateClient();
    }

    async function restoreSettings(): Promise<void> {
      const storedSettings = await readTelephonySettings(device, owner);
      if (storedSettings && !settings && !isClosed) applySettings(storedSettings);
    }

    async function refreshSettings(): Promise<void> {
      if (user.isGuest) return;
      const nextSettings = await api.request(systemId, 'get', '/telephony/settings');
      if (isClosed) return;
      applySettings(nextSettings);
      await writeTelephonySettings(device, owner, nextSettings);
    }

    dispatch(
      lineChanged({ systemId, changes: { status: user.isGuest ? 'notConfigured' : 'connecting' } }),
    );
    restoreSettings().catch(device.crashReporter.reportError);
    const unsubscribe = combineUnsubscribes(
      dispatch(watchSiteData(systemId, refreshSettings)),
      dispatch(watchState((state: TelephonyState) => !selectActiveCall(state), updateClient)),
    );
    return {
      getClient: () => client,
      close() {
        isClosed = true;
        unsubscribe();
        client?.stop();
      },
    };
  };
}
