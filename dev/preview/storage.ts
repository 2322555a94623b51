/** Each browser tab is one phone: its data is in sessionStorage, and a reload is an app restart. */
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm.wasm?url';
import type { SecureStore, SqlDatabase } from '../../src/shared/device';
import { createSqlJsDatabase } from '../fakes/storage';

const DATABASE_KEY = 'database';

export async function openPreviewDatabase(): Promise<SqlDatabase> {
  const { Database } = await initSqlJs({ locateFile: () => wasmUrl });
  const snapshot = sessionStorage.getItem(DATABASE_KEY) ?? '';
  const database = new Database(Uint8Array.from(snapshot, character => character.charCodeAt(0)));
  window.addEventListener('pagehide', () => {
    const characters = Array.from(database.export(), byte => String.fromCharCode(byte));
    sessionStorage.setItem(DATABASE_KEY, characters.join(''));
  });
  return createSqlJsDatabase(database);
}

export function createPreviewSecureStore(): SecureStore {
  return {
    readSecret: async key => sessionStorage.getItem(`secret:${key}`) ?? undefined,
    writeSecret: async (key, value) => sessionStorage.setItem(`secret:${key}`, value),
    deleteSecret: async key => sessionStorage.removeItem(`secret:${key}`),
  };
}
