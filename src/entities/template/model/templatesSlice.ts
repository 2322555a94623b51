import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { systemSignedOut, type ApiSchemas } from '../../../shared/api';
import { persistSlice } from '../../../shared/store';

export const MAX_LOCATION_LENGTH = 200;

type Templates = ApiSchemas['Templates'];

export interface TemplatesState {
  /** By system id. A system is absent until its templates have loaded once. */
  templates: Record<string, Templates>;
}

const initialState: TemplatesState['templates'] = {};

export const templatesSlice = createSlice({
  name: 'templates',
  initialState,
  reducers: {
    templatesLoaded: (_state, { payload }: PayloadAction<TemplatesState['templates']>) => payload,
    templatesReceived(
      state,
      { payload }: PayloadAction<{ systemId: string; templates: Templates }>,
    ) {
      state[payload.systemId] = payload.templates;
    },
  },
  extraReducers: builder => {
    builder.addCase(systemSignedOut, (state, { payload }) => {
      delete state[payload.systemId];
    });
  },
});

export const { templatesReceived } = templatesSlice.actions;

export const { loadSlice: loadTemplates, startSavingSlice: startSavingTemplates } = persistSlice(
  templatesSlice.name,
  templatesSlice.actions.templatesLoaded,
);

export function selectTemplates(state: TemplatesState, systemId: string): Templates | undefined {
  return state.templates[systemId];
}

export function selectCanRaiseAlarm(state: TemplatesState): boolean {
  return Object.values(state.templates).some(({ alarmTemplates }) => alarmTemplates.length > 0);
}
