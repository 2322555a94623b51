import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { NotifierRoot } from 'react-native-notifier';
import { SafeAreaView } from 'react-native-safe-area-context';
import { ConfirmationProvider } from '../shared/ui';
import { NavigationProvider } from './navigation/NavigationProvider';
import { RootNavigator } from './navigation/RootNavigator';

/** Stacks the app's layers from back to front: screens, sheets, dialogs, overlays, banners. */
export function AppShell() {
  return (
    <NavigationProvider>
      <ConfirmationProvider>
        <BottomSheetModalProvider>
          <KeyboardAvoidingView behavior="padding" style={styles.fill}>
            <SafeAreaView edges={['top', 'left', 'right']} style={styles.fill}>
              <RootNavigator />
            </SafeAreaView>
          </KeyboardAvoidingView>
        </BottomSheetModalProvider>
      </ConfirmationProvider>
      <NotifierRoot />
    </NavigationProvider>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
