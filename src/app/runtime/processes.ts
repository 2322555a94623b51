import { loadSettings } from '../../entities/settings';
import { restoreSessions, startRecordSync } from '../../features/sync-records';
import type { AppThunk, ProcessThunk } from '../../shared/store';
import type { RootState } from './rootReducer';

/** Fill the store from the device's storage, in this order, before any process starts. */
export const LOADERS: (() => AppThunk<RootState>)[] = [loadSettings, restoreSessions];

/** Run for the life of the JS runtime, with or without a screen. */
export const PROCESSES: (() => ProcessThunk<RootState>)[] = [startRecordSync];
