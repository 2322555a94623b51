import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { readStoredValue, writeStoredValue } from '../../../shared/db';
import type { AppThunk } from '../../../shared/store';
import {
  resolveSound,
  type ResolvedSound,
  type SoundCriteria,
  type SoundRule,
} from './resolveSound';

export interface SoundRules {
  userRules: SoundRule[];
  siteRulesBySystemId: Record<string, SoundRule[]>;
}

export interface SoundRulesState {
  soundRules: SoundRules;
}

const STORAGE_KEY = 'soundRules';

const initialState: SoundRules = { userRules: [], siteRulesBySystemId: {} };

export const soundRulesSlice = createSlice({
  name: 'soundRules',
  initialState,
  reducers: {
    soundRulesChanged: (state, action: PayloadAction<Partial<SoundRules>>) => ({
      ...state,
      ...action.payload,
    }),
  },
});

export const selectSoundRules = (state: SoundRulesState) => state.soundRules;

export function selectAlarmSound(
  state: SoundRulesState,
  alarm: SoundCriteria & { systemId: string },
): ResolvedSound {
  const { userRules, siteRulesBySystemId } = selectSoundRules(state);
  return resolveSound(alarm, userRules, siteRulesBySystemId[alarm.systemId] ?? []);
}

export function loadSoundRules(): AppThunk {
  return async (dispatch, _getState, { device }) => {
    const storedRules = await readStoredValue<SoundRules>(device.database, STORAGE_KEY);
    if (!storedRules) return;
    // iOS moves the app's directory in an update, so a stored URI can be stale.
    const { userRules, siteRulesBySystemId } = storedRules;
    for (const rule of [userRules, ...Object.values(siteRulesBySystemId)].flat()) {
      if (rule.file) rule.fileUri = await device.files.findFileUri(rule.file.path);
    }
    dispatch(soundRulesSlice.actions.soundRulesChanged(storedRules));
  };
}

export function updateSoundRules(changes: Partial<SoundRules>): AppThunk<SoundRulesState> {
  return async (dispatch, getState, { device }) => {
    dispatch(soundRulesSlice.actions.soundRulesChanged(changes));
    await writeStoredValue(device.database, STORAGE_KEY, selectSoundRules(getState()));
  };
}
