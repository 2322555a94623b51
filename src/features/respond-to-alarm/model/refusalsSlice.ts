import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isAlarmActionFrame } from '../../../entities/alarm';
import { actionResultReceived } from '../../../entities/pending-action';
import { systemSignedOut, type ApiSchemas } from '../../../shared/api';
import { readStoredValue, writeStoredValue } from '../../../shared/db';
import { watchState, type AppThunk, type ProcessThunk } from '../../../shared/store';

/** A response that the server refused. It is stored until the user has read why. */
export interface ResponseRefusal {
  systemId: string;
  frame: ApiSchemas['AlarmActionFrame'];
  code?: string;
  alarmMessage?: string;
}

const STORAGE_KEY = 'response-refusals';

const initialState: ResponseRefusal[] = [];

export const responseRefusalsSlice = createSlice({
  name: 'responseRefusals',
  initialState,
  reducers: {
    refusalsLoaded: (_refusals, action: PayloadAction<ResponseRefusal[]>) => action.payload,
    refusalDismissed: (refusals, { payload: actionId }: PayloadAction<string>) =>
      refusals.filter(({ frame }) => frame.actionId !== actionId),
  },
  extraReducers: builder => {
    builder.addCase(actionResultReceived, (refusals, { payload: { systemId, frame, result } }) => {
      if (result.status !== 'refused' || !isAlarmActionFrame(frame)) return;
      refusals.push({ systemId, frame, code: result.code, alarmMessage: result.alarm?.message });
    });
    builder.addCase(systemSignedOut, (refusals, { payload }) =>
      refusals.filter(({ systemId }) => systemId !== payload.systemId),
    );
  },
  selectors: { selectResponseRefusals: refusals => refusals },
});

export const { refusalDismissed } = responseRefusalsSlice.actions;
export const { selectResponseRefusals } = responseRefusalsSlice.selectors;

export function loadResponseRefusals(): AppThunk {
  return async (dispatch, _getState, { device }) => {
    const refusals = await readStoredValue<ResponseRefusal[]>(device.database, STORAGE_KEY);
    dispatch(responseRefusalsSlice.actions.refusalsLoaded(refusals ?? []));
  };
}

export function startSavingResponseRefusals(): ProcessThunk {
  return (dispatch, _getState, { device }) =>
    dispatch(
      watchState(selectResponseRefusals, refusals =>
        writeStoredValue(device.database, STORAGE_KEY, refusals),
      ),
    );
}
