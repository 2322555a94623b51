import { createAction } from '@reduxjs/toolkit';
import type { SessionRefusal } from './types';

// These actions are below the entities, so that every slice can handle them in `extraReducers`.

export type SignOutReason = 'user' | SessionRefusal;

/** A system came online, or replaced a connection, and all its records are current. */
export const systemSynchronised = createAction<{ systemId: string }>('system/synchronised');

/** The site file changed, so cached site data is stale. */
export const siteVersionChanged = createAction<{ systemId: string; siteVersion: number }>(
  'system/siteVersionChanged',
);

/** The server's database was restored or promoted. Every stored record version must become 0. */
export const databaseEpochChanged = createAction<{ systemId: string; userId: string }>(
  'system/databaseEpochChanged',
);

/** Delete the user's cached data. Unless `reason` is `user`, keep what they have not sent yet. */
export const systemSignedOut = createAction<{
  systemId: string;
  userId: string;
  reason: SignOutReason;
}>('system/signedOut');
