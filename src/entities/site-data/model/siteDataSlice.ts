import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { systemSignedOut, type ApiSchemas } from '../../../shared/api';

export type LoneWorkerSettings = ApiSchemas['LoneWorkerSettings'];

/** The parts of a site file that the map and lone worker protection need offline. */
export interface SiteData {
  siteVersion: number;
  loneWorker: LoneWorkerSettings;
  map: ApiSchemas['SiteMap'];
}

export interface SiteDataState {
  /** By system id. */
  siteData: Record<string, SiteData>;
}

const DEFAULT_SETTINGS: LoneWorkerSettings = {
  graceSec: 60,
  maxIntervalMin: 60,
  positionRetentionHours: 24,
  accessPoints: [],
};

const initialState: SiteDataState['siteData'] = {};

export const siteDataSlice = createSlice({
  name: 'siteData',
  initialState,
  reducers: {
    siteDataReceived(state, { payload }: PayloadAction<{ systemId: string; data: SiteData }>) {
      state[payload.systemId] = payload.data;
    },
  },
  extraReducers: builder => {
    builder.addCase(systemSignedOut, (state, { payload }) => {
      delete state[payload.systemId];
    });
  },
});

export const { siteDataReceived } = siteDataSlice.actions;

export function selectSiteData(state: SiteDataState, systemId: string): SiteData | undefined {
  return state.siteData[systemId];
}

export function selectLoneWorkerSettings(state: SiteDataState, systemId: string) {
  return selectSiteData(state, systemId)?.loneWorker ?? DEFAULT_SETTINGS;
}
