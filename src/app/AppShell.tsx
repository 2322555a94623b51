import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { PinVerifySheet } from '../features/verify-pin';
import { BannerLayer, ConfirmationProvider, LimitedFontScale, SheetLayer } from '../shared/ui';
import { useAlarmResponse, useFloodAcknowledgement } from '../widgets/alarm-actions';
import { BlockedCallSheet, CallBar } from '../widgets/call-status';
import { OffDutyStrips } from '../widgets/duty-status';
import { IncomingAlarmLayer } from '../widgets/incoming-alarm';
import { RecordRefusalDialog } from '../widgets/refusal-dialog';
import { VoiceActivityStrips } from '../widgets/voice-activity';
import { GraceAlarmLayer, LoneWorkerStrip } from '../widgets/lone-worker';
import { ErrorBoundary } from './ErrorBoundary';
import { NavigationProvider } from './navigation/NavigationProvider';
import { RootNavigator } from './navigation/RootNavigator';

/** Stacks the app's layers from back to front: screens, sheets, dialogs, overlays, PIN Verify, banners. */
export function AppShell() {
  const respondToAlarm = useAlarmResponse();
  const acknowledgeFlood = useFloodAcknowledgement();
  return (
    <NavigationProvider>
      <SheetLayer>
        <GraceAlarmLayer>
          <IncomingAlarmLayer onRespond={respondToAlarm} onAcknowledgeFlood={acknowledgeFlood}>
            <ErrorBoundary>
              <ConfirmationProvider>
                <SheetLayer>
                  <KeyboardAvoidingView behavior="padding" style={styles.fill}>
                    <SafeAreaView edges={['top', 'left', 'right']} style={styles.fill}>
                      <LimitedFontScale>
                        <OffDutyStrips />
                        <LoneWorkerStrip />
                        <VoiceActivityStrips />
                        <CallBar />
                      </LimitedFontScale>
                      <RootNavigator />
                    </SafeAreaView>
                  </KeyboardAvoidingView>
                  <BlockedCallSheet />
                </SheetLayer>
                <RecordRefusalDialog />
              </ConfirmationProvider>
            </ErrorBoundary>
          </IncomingAlarmLayer>
        </GraceAlarmLayer>
        <PinVerifySheet />
      </SheetLayer>
      <BannerLayer />
    </NavigationProvider>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
