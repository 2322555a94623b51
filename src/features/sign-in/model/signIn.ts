import { v4 as createUuid } from 'uuid';
import { loadPendingActions } from '../../../entities/pending-action';
import {
  getTokenKey,
  selectForcedSignOuts,
  selectIsSignedIn,
  selectSystem,
  systemSignedIn,
  type AlarmSystem,
  type SystemsState,
} from '../../../entities/system';
import {
  ApiError,
  isCleartextUrl,
  normaliseServerAddress,
  probeServer,
  readResponseBody,
  sendHttpRequest,
  type ApiSchemas,
  type Diagnosis,
  type ProbeResult,
} from '../../../shared/api';
import { readStoredValue, writeStoredValue } from '../../../shared/db';
import type { SqlDatabase } from '../../../shared/device';
import type { AppThunk } from '../../../shared/store';
import { signInInputSchema, type SignInInput } from './signInInput';

const SIGN_IN_TIMEOUT_MS = 10_000;
const WIFI_PROBE_TIMEOUT_MS = 4000;
const DEVICE_ID_KEY = 'deviceId';

export type SignInFailure =
  | Diagnosis
  | 'invalidAddress'
  | 'unconfirmedCleartext'
  | 'wrongCredentials'
  | 'licenceInvalid'
  | 'deviceLimitReached'
  | 'enrolmentRequired'
  | 'enrolmentCodeInvalid'
  | 'throttled'
  | 'alreadySignedIn'
  | 'sameUser'
  | 'serverError';

export type SignInOutcome =
  | { status: 'signedIn'; systemId: string; userId: string }
  | { status: SignInFailure; retryAfterSec?: number };

/** The session that a sign-in replaces. It keeps receiving alarms until the new one is granted. */
export interface SessionReplacement {
  system: AlarmSystem;
  endSession(): Promise<unknown>;
}

type SignInResponse = ApiSchemas['SignInSuccess'] | ApiSchemas['SignInLicenceRefusal'];

async function getDeviceId(database: SqlDatabase): Promise<string> {
  const storedId = await readStoredValue<string>(database, DEVICE_ID_KEY);
  if (storedId) return storedId;
  const deviceId = createUuid();
  await writeStoredValue(database, DEVICE_ID_KEY, deviceId);
  return deviceId;
}

function classifyError({ code, status, problem }: ApiError): SignInOutcome {
  if (code === 'enrolmentRequired' || code === 'enrolmentCodeInvalid') return { status: code };
  if (code === 'deviceLimitReached') return { status: 'deviceLimitReached' };
  if (status === 401) return { status: 'wrongCredentials' };
  if (status === 429) return { status: 'throttled', retryAfterSec: problem?.retryAfterSec };
  return { status: problem ? 'serverError' : 'unreachable' };
}

/** Probes `baseUrl`, first over a Wi-Fi that Android avoids because it has no internet. */
function findServer(
  baseUrl: string,
  deadlineMs: number,
): AppThunk<SystemsState, Promise<ProbeResult>> {
  return async (_dispatch, getState, { device }) => {
    const { clock, network } = device;
    // A change of route could disconnect a system that is already signed in.
    if (network.getState().wifiRoute && !selectIsSignedIn(getState())) {
      network.setWifiBinding(true);
      const result = await probeServer(device, baseUrl, { timeoutMs: WIFI_PROBE_TIMEOUT_MS });
      if (result.isKlaxaServer) return result;
      network.setWifiBinding(false);
    }
    return probeServer(device, baseUrl, { timeoutMs: deadlineMs - clock.getMonotonicMs() });
  };
}

function startSession(
  signInUrl: string,
  { token, user, system: profile }: ApiSchemas['SignInSuccess'],
  replacedSystem?: AlarmSystem,
): AppThunk<SystemsState, Promise<SignInOutcome>> {
  return async (dispatch, getState, { device }) => {
    const owner = { systemId: profile.id, userId: user.id };
    await device.secureStore.writeSecret(getTokenKey(profile.id), token);
    await dispatch(loadPendingActions(owner));

    const previousSystem =
      replacedSystem ??
      selectForcedSignOuts(getState()).find(({ system }) => system.id === profile.id)?.system;
    const confirmedUrls = new Set(previousSystem?.confirmedCleartextUrls);
    if (isCleartextUrl(signInUrl)) confirmedUrls.add(signInUrl);
    dispatch(
      systemSignedIn({
        id: profile.id,
        profile,
        user,
        signInUrl,
        serverEdits: previousSystem?.serverEdits ?? {},
        confirmedCleartextUrls: [...confirmedUrls],
        preferredUrls: previousSystem?.preferredUrls ?? {},
        clockOffsetMs: previousSystem?.clockOffsetMs ?? 0,
      }),
    );
    return { status: 'signedIn', ...owner };
  };
}

/** Signs in to one more system. Rejects only if the phone cannot store the session. */
export function signIn(
  input: SignInInput,
  replacement?: SessionReplacement,
): AppThunk<SystemsState, Promise<SignInOutcome>> {
  return async (dispatch, getState, { device }) => {
    const { clock, deviceInfo } = device;
    const baseUrl = normaliseServerAddress(input.address);
    if (!baseUrl) return { status: 'invalidAddress' };
    const fields = signInInputSchema.safeParse(input).data;
    if (!fields) return { status: 'wrongCredentials' };
    const replacedSystem = replacement?.system;
    // Ending the replaced session would also revoke a new one of the same user on this device.
    if (fields.username.normalize('NFKC').toLowerCase() === replacedSystem?.user.username)
      return { status: 'sameUser' };
    const isCleartextConfirmed =
      input.isCleartextConfirmed || replacedSystem?.confirmedCleartextUrls.includes(baseUrl);
    if (isCleartextUrl(baseUrl) && !isCleartextConfirmed) {
      return { status: 'unconfirmedCleartext' };
    }

    // The probe comes first, so that the PIN goes only to a Klaxa server.
    const deadlineMs = clock.getMonotonicMs() + SIGN_IN_TIMEOUT_MS;
    const probe = await dispatch(findServer(baseUrl, deadlineMs));
    if (!probe.isKlaxaServer) return { status: probe.diagnosis };
    if (replacedSystem && probe.systemId !== replacedSystem.id) return { status: 'notKlaxaServer' };
    if (!replacedSystem && selectSystem(getState(), probe.systemId))
      return { status: 'alreadySignedIn' };

    const request: ApiSchemas['SignInRequest'] = {
      username: fields.username,
      pin: fields.pin,
      enrolmentCode: fields.enrolmentCode || undefined,
      deviceId: await getDeviceId(device.database),
      deviceName: deviceInfo.getModelName(),
      appVersion: deviceInfo.getAppVersion(),
    };
    try {
      const response = await sendHttpRequest<SignInResponse>(clock, {
        method: 'post',
        url: `${baseUrl}/auth/login`,
        data: request,
        timeoutMs: deadlineMs - clock.getMonotonicMs(),
      });
      const body = readResponseBody(response);
      if (!body.licenceValid) return { status: 'licenceInvalid' };
      await replacement?.endSession();
      return await dispatch(startSession(baseUrl, body, replacedSystem));
    } catch (error) {
      if (error instanceof ApiError) return classifyError(error);
      throw error;
    }
  };
}
