import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RouteTarget } from './routes';

interface NavigationState {
  currentRouteName?: string;
  /** Held until a navigator is mounted, so that a request made at a cold start is not lost. */
  requestedRoute?: RouteTarget;
}

const initialState: NavigationState = {};

export const navigationSlice = createSlice({
  name: 'navigation',
  initialState,
  reducers: {
    routeRequested: (state, action: PayloadAction<RouteTarget>) => ({
      ...state,
      requestedRoute: action.payload,
    }),
    routeRequestHandled(state) {
      state.requestedRoute = undefined;
    },
    routeChanged(state, action: PayloadAction<string | undefined>) {
      state.currentRouteName = action.payload;
    },
  },
  selectors: {
    selectCurrentRouteName: state => state.currentRouteName,
    selectRequestedRoute: state => state.requestedRoute,
  },
});

export const { routeChanged, routeRequested, routeRequestHandled } = navigationSlice.actions;
export const { selectCurrentRouteName, selectRequestedRoute } = navigationSlice.selectors;
