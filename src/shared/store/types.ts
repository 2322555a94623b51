import type { Action, ListenerMiddlewareInstance } from '@reduxjs/toolkit';
import type { i18n } from 'i18next';
import type { ApiClient, Realtime } from '../api';
import type { AudioManager } from '../audio';
import type { DeviceServices } from '../device';
import type { Unsubscribe } from '../lib';

/** The long-lived objects that `app/runtime` creates and every thunk receives. */
export interface AppServices {
  api: ApiClient;
  audio: AudioManager;
  device: DeviceServices;
  i18n: i18n;
  listeners: ListenerMiddlewareInstance;
  realtime: Realtime;
}

/** `State` is the part of the store that the thunk reads. */
export type AppThunk<State = unknown, Result = Promise<void>> = (
  dispatch: AppDispatch,
  getState: () => State,
  services: AppServices,
) => Result;

/** Starts a process that runs with no screen mounted, and returns the function that stops it. */
export type ProcessThunk<State = unknown> = AppThunk<State, Unsubscribe>;

export interface AppDispatch {
  <State, Result>(thunk: AppThunk<State, Result>): Result;
  <DispatchedAction extends Action>(action: DispatchedAction): DispatchedAction;
}
