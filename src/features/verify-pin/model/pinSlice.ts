import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ApiSchemas } from '../../../shared/api';

export interface VerificationRequest {
  systemId: string;
  /** What the user is about to answer, shown under the title. */
  subject?: string;
}

export interface PinLock {
  failureCount: number;
  /** On the monotonic clock, so that changing the phone's time does not end the lock. */
  lockedUntilMs?: number;
}

interface PinState {
  request?: VerificationRequest;
  lock: PinLock;
}

export interface PinRootState {
  pin: PinState;
}

const initialState: PinState = { lock: { failureCount: 0 } };

export const pinSlice = createSlice({
  name: 'pin',
  initialState,
  reducers: {
    verificationRequested(state, action: PayloadAction<VerificationRequest>) {
      state.request = action.payload;
    },
    /** The payload is `undefined` if the user cancelled. */
    verificationEnded(state, _action: PayloadAction<ApiSchemas['VerificationMethod'] | undefined>) {
      state.request = undefined;
    },
    lockChanged(state, action: PayloadAction<PinLock>) {
      state.lock = action.payload;
    },
  },
  selectors: {
    selectVerificationRequest: state => state.request,
    selectPinLock: state => state.lock,
  },
});

export const { lockChanged, verificationEnded, verificationRequested } = pinSlice.actions;
export const { selectPinLock, selectVerificationRequest } = pinSlice.selectors;
