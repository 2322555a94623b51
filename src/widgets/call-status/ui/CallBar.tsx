import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  describeCallStatus,
  formatCallTimer,
  getPartyName,
  hangUpRequested,
  selectCurrentCall,
  type Call,
} from '../../../entities/call';
import { ALERT_COLOR, SIZES, SPACING } from '../../../shared/config';
import { routeRequested, selectCurrentRouteName } from '../../../shared/navigation';
import { useAppDispatch, useClockValue } from '../../../shared/store';
import { IconButton, StatusStrip, useTheme } from '../../../shared/ui';

function CallStrip({ call }: { call: Call }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const dispatch = useAppDispatch();
  const timer = useClockValue(nowMs => formatCallTimer(call, nowMs));
  return (
    <View style={[styles.bar, { backgroundColor: theme.foreground }]}>
      <View style={styles.strip}>
        <StatusStrip
          icon={call.isMuted ? 'micOff' : 'phone'}
          title={getPartyName(t, call)}
          description={[describeCallStatus(t, call), timer].filter(Boolean).join(' · ')}
          onPress={() => dispatch(routeRequested({ name: 'ActiveCall', params: undefined }))}
        />
      </View>
      {call.phase !== 'ended' && (
        <View style={styles.endButton}>
          <IconButton
            icon="close"
            tone="onAlert"
            label={t(call.phase === 'incoming' ? 'calls.actions.decline' : 'calls.actions.end')}
            onPress={() => dispatch(hangUpRequested())}
          />
        </View>
      )}
    </View>
  );
}

/** The current call, on every screen but its own. */
export function CallBar() {
  const call = useSelector(selectCurrentCall);
  const isCallScreenOpen = useSelector(selectCurrentRouteName) === 'ActiveCall';
  return call && !call.isConference && !isCallScreenOpen ? <CallStrip call={call} /> : null;
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center' },
  strip: { flex: 1 },
  endButton: { marginRight: SPACING.md, borderRadius: SIZES.radius, backgroundColor: ALERT_COLOR },
});
