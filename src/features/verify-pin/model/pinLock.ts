import { readStoredValue, writeStoredValue } from '../../../shared/db';
import type { AppThunk } from '../../../shared/store';
import { lockChanged, type PinLock } from './pinSlice';

export const MAX_FAILURE_COUNT = 3;
const LOCK_DURATION_MS = 60_000;
const STORAGE_KEY = 'pin-lock';

/** The monotonic clock restarts with the app, so the stored deadline is wall-clock time. */
interface StoredPinLock {
  failureCount: number;
  lockedUntilWallMs: number;
}

export function getRemainingLockMs(lock: PinLock, monotonicMs: number): number {
  return Math.max(0, (lock.lockedUntilMs ?? 0) - monotonicMs);
}

export function addFailure(lock: PinLock, monotonicMs: number): PinLock {
  const failureCount = lock.failureCount + 1;
  return failureCount < MAX_FAILURE_COUNT
    ? { failureCount }
    : { failureCount: 0, lockedUntilMs: monotonicMs + LOCK_DURATION_MS };
}

export function savePinLock(lock: PinLock): AppThunk {
  return async (dispatch, _getState, { device: { clock, database } }) => {
    const remainingMs = getRemainingLockMs(lock, clock.getMonotonicMs());
    const storedLock: StoredPinLock = {
      failureCount: lock.failureCount,
      lockedUntilWallMs: remainingMs > 0 ? clock.getNowMs() + remainingMs : 0,
    };
    await writeStoredValue(database, STORAGE_KEY, storedLock);
    dispatch(lockChanged(lock));
  };
}

export function loadPinLock(): AppThunk {
  return async (dispatch, _getState, { device: { clock, database } }) => {
    const storedLock = await readStoredValue<StoredPinLock>(database, STORAGE_KEY);
    if (!storedLock) return;
    const remainingMs = Math.min(storedLock.lockedUntilWallMs - clock.getNowMs(), LOCK_DURATION_MS);
    const lockedUntilMs = remainingMs > 0 ? clock.getMonotonicMs() + remainingMs : undefined;
    dispatch(lockChanged({ failureCount: storedLock.failureCount, lockedUntilMs }));
  };
}
