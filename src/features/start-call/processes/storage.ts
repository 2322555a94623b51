import type { CallHistory } from '../../../entities/call';
import type { ApiSchemas } from '../../../shared/api';
import { deleteStoredValue, readStoredValue, writeStoredValue } from '../../../shared/db';
import type { DeviceServices } from '../../../shared/device';

type Storage = Pick<DeviceServices, 'database' | 'secureStore'>;
type TelephonySettings = ApiSchemas['TelephonySettings'];

interface Owner {
  systemId: string;
  userId: string;
}

const getSettingsKey = ({ systemId, userId }: Owner) => `telephony.${systemId}.${userId}`;
const getHistoryKey = ({ systemId, userId }: Owner) => `callHistory.${systemId}.${userId}`;

// The settings hold the SIP credentials, so they are in the secure store.
export async function readTelephonySettings(
  { secureStore }: Storage,
  owner: Owner,
): Promise<TelephonySettings | undefined> {
  const json = await secureStore.readSecret(getSettingsKey(owner));
  return json === undefined ? undefined : JSON.parse(json);
}

export function writeTelephonySettings(
  storage: Storage,
  owner: Owner,
  settings: TelephonySettings,
) {
  return storage.secureStore.writeSecret(getSettingsKey(owner), JSON.stringify(settings));
}

export async function readCallHistory({ database }: Storage, owner: Owner): Promise<CallHistory> {
  const history = await readStoredValue<CallHistory>(database, getHistoryKey(owner));
  return history ?? { records: [], unseenMissedCount: 0 };
}

export function writeCallHistory({ database }: Storage, owner: Owner, history: CallHistory) {
  return writeStoredValue(database, getHistoryKey(owner), history);
}

export async function deleteTelephonyData({ database, secureStore }: Storage, owner: Owner) {
  await Promise.all([
    secureStore.deleteSecret(getSettingsKey(owner)),
    deleteStoredValue(database, getHistoryKey(owner)),
  ]);
}
