import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  describeResponders,
  getRemainingEscalationMs,
  isAwaitingResponse,
  type AlarmView,
} from '../../../entities/alarm';
import { useServerClockValue } from '../../../entities/system';
import { formatTimer } from '../../../shared/lib';
import { Icon, Typography, type IconName } from '../../../shared/ui';

function describeAwaitedResponse(t: TFunction, alarm: AlarmView, serverNowMs: number): string {
  const isEscalated = alarm.state === 'escalated';
  if (!alarm.escalation)
    return t(isEscalated ? 'alarms.state.escalated' : 'alarms.inbox.needsAnswer');
  const time = formatTimer(getRemainingEscalationMs(alarm.escalation, serverNowMs));
  return t(isEscalated ? 'alarms.inbox.escalatedAgainIn' : 'alarms.escalatesIn', { time });
}

function describeOutcome(t: TFunction, alarm: AlarmView): { icon?: IconName; text: string } {
  if (alarm.isPendingSync) {
    return {
      icon: 'clock',
      text: `${t(`alarms.state.${alarm.state}`)} · ${t('common.pendingSync')}`,
    };
  }
  const responders = describeResponders(t, alarm);
  if (responders) return { icon: 'check', text: responders };
  if (alarm.state === 'rejected') return { icon: 'close', text: t('alarms.state.rejected') };
  return { text: t('alarms.inbox.information') };
}

function Countdown({ alarm }: { alarm: AlarmView }) {
  const { t } = useTranslation();
  const text = useServerClockValue(alarm.systemId, nowMs =>
    describeAwaitedResponse(t, alarm, nowMs),
  );
  return (
    <Typography variant="metaBold" style={styles.text}>
      {text}
    </Typography>
  );
}

/** The last line of an inbox row: the escalation countdown, or who is responding. */
export function AlarmRowStatus({ alarm }: { alarm: AlarmView }) {
  const { t } = useTranslation();
  if (isAwaitingResponse(alarm)) return <Countdown alarm={alarm} />;

  const { icon, text } = describeOutcome(t, alarm);
  return (
    <>
      {icon && <Icon name={icon} size={16} tone="secondary" />}
      <Typography variant="meta" tone="secondary" style={styles.text}>
        {text}
      </Typography>
    </>
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
