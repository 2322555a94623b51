import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider, useSelector } from 'react-redux';
import { selectSettings } from '../entities/settings';
import { THEMES } from '../shared/config';
import { ServicesContext } from '../shared/store';
import { ThemeContext } from '../shared/ui';
import type { RootState, Runtime } from './runtime';

function SelectedThemeProvider({ children }: { children: ReactNode }) {
  const systemThemeId = useColorScheme() === 'dark' ? 'dark' : 'light';
  const themeSetting = useSelector((state: RootState) => selectSettings(state).theme);
  const theme = THEMES[themeSetting === 'system' ? systemThemeId : themeSetting];
  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      <GestureHandlerRootView style={[styles.root, { backgroundColor: theme.background }]}>
        <SafeAreaProvider>{children}</SafeAreaProvider>
      </GestureHandlerRootView>
    </ThemeContext>
  );
}

export function AppProviders({ runtime, children }: { runtime: Runtime; children: ReactNode }) {
  return (
    <StoreProvider store={runtime.store}>
      <ServicesContext value={runtime.services}>
        <I18nextProvider i18n={runtime.services.i18n}>
          <SelectedThemeProvider>{children}</SelectedThemeProvider>
        </I18nextProvider>
      </ServicesContext>
    </StoreProvider>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
