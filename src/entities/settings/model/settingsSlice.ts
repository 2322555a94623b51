import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SignalVolume } from '../../../shared/audio';
import type { ThemeId } from '../../../shared/config';
import { readStoredValue, writeStoredValue } from '../../../shared/db';
import type { Language } from '../../../shared/i18n';
import type { AppThunk } from '../../../shared/store';

/** Preferences of this phone. They stay when the user signs out. */
export interface Settings {
  language: Language | 'system';
  theme: ThemeId | 'system';
  loudspeaker: boolean;
  /** Applies to priorities 2 to 5. */
  nightVolume: SignalVolume;
  hasSeenReadiness: boolean;
  backgroundLocation: boolean;
  babyThresholdDb: number;
  /** Offered on Sign-in, so that the next user of a shared phone need not type it. */
  lastAddress: string;
}

export interface SettingsRootState {
  settings: Settings;
}

const STORAGE_KEY = 'settings';

const DEFAULT_SETTINGS: Settings = {
  language: 'system',
  theme: 'system',
  loudspeaker: true,
  nightVolume: 'loud',
  hasSeenReadiness: false,
  backgroundLocation: false,
  babyThresholdDb: 60,
  lastAddress: '',
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged: (state, action: PayloadAction<Partial<Settings>>) => ({
      ...state,
      ...action.payload,
    }),
  },
});

export function selectSettings(state: SettingsRootState): Settings {
  return state.settings;
}

export function loadSettings(): AppThunk {
  return async (dispatch, _getState, { device }) => {
    const storedSettings = await readStoredValue<Partial<Settings>>(device.database, STORAGE_KEY);
    dispatch(settingsSlice.actions.settingsChanged(storedSettings ?? {}));
  };
}

export function updateSettings(changes: Partial<Settings>): AppThunk<SettingsRootState> {
  return async (dispatch, getState, { device }) => {
    dispatch(settingsSlice.actions.settingsChanged(changes));
    await writeStoredValue(device.database, STORAGE_KEY, selectSettings(getState()));
  };
}
