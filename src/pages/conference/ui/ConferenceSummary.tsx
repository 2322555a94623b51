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
    <Gutter gap={SPACING.xs}>
      <View style={styles.row}>
        {priority !== undefined && <PriorityTag priority={priority} />}
        <Typography variant="metaBold" style={styles.type}>
          {t('alarms.type.fire')}
        </Typography>
        <Typography role="timer" variant="small" tone="secondary">
          {duration}
        </Typography>
      </View>
      {target.title ? <Typography variant="bodyMedium">{target.title}</Typography> : null}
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
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  type: { flex: 1, textTransform: 'uppercase' },
});
