import { AppState, type AppStateStatus } from 'react-native';
import type { AppLifecycle } from '../shared/device';

// iOS reports `inactive` while a system prompt covers the app, which is still on screen.
function isVisibleState(state: AppStateStatus): boolean {
  return state === 'active' || state === 'inactive';
}

export function createAppLifecycle(): AppLifecycle {
  return {
    isInForeground: () => isVisibleState(AppState.currentState),
    subscribe: listener => {
      const subscription = AppState.addEventListener('change', state => {
        if (state !== 'inactive') listener(isVisibleState(state));
      });
      return () => subscription.remove();
    },
  };
}
