import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectAlarm, type AlarmViewsState } from '../../../entities/alarm';
import { useServerClockValue } from '../../../entities/system';
import type { VoiceSessionState } from '../../../entities/voice-room';
import { SPACING } from '../../../shared/config';
import { formatTimer } from '../../../shared/lib';
import { Gutter, PriorityTag, StatusLine, Typography } from '../../../shared/ui';

export function ConferenceSummary({ session: { target, status } }: { session: VoiceSessionState }) {
  const { t } = useTranslation();
  const { room, bridge } = status;
  const priority = useSelector(
    (state: AlarmViewsState) => selectAlarm(state, target.systemId, target.subjectId)?.priority,
  );
  const duration = useServerClockValue(
    target.systemId,
    nowMs => room && formatTimer(nowMs - Date.parse(room.createdAt), 2),
  );
  return (
    <Gutter>
      <View style={styles.row}>
        {priority !== undefined && <PriorityTag priority={priority} />}
        <Typography variant="small" style={styles.location}>
          {[t('alarms.type.fire'), target.title].filter(Boolean).join(' · ')}
        </Typography>
        <Typography variant="small" tone="secondary">
          {duration}
        </Typography>
      </View>
      {room?.bridgeExtension !== undefined &&
        (bridge === 'connected' ? (
          <StatusLine tone="success" label={t('voice.conference.bridgeConnected')} />
        ) : (
          <StatusLine tone="warning" label={t('voice.conference.bridgeConnecting')} />
        ))}
    </Gutter>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  location: { flex: 1 },
});
