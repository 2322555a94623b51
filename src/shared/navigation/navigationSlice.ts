import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RouteTarget } from './routes';

interface NavigationState {
  currentRouteName?: string;
  /** The `section` parameter of the current route. */
  currentSection?: string;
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
    sectionChanged(state, action: PayloadAction<string | undefined>) {
      state.currentSection = action.payload;
    },
  },
  selectors: {
    selectCurrentRouteName: state => state.currentRouteName,
    selectCurrentSection: state => state.currentSection,
    selectRequestedRoute: state => state.requestedRoute,
  },
});

export const { routeChanged, routeRequested, routeRequestHandled, sectionChanged } =
  navigationSlice.actions;
export const { selectCurrentRouteName, selectCurrentSection, selectRequestedRoute } =
  navigationSlice.selectors;
