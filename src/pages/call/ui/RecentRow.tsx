import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  formatCallTimer,
  getCallOutcome,
  getPartyName,
  type CallRecord,
} from '../../../entities/call';
import { getRedialRequest, startCall } from '../../../features/start-call';
import { formatTime } from '../../../shared/i18n';
import { useAppDispatch } from '../../../shared/store';
import { IconButton, RowDisc, Typography, useTheme } from '../../../shared/ui';
import { RowWithAction } from './RowWithAction';

export function RecentRow({ record }: { record: CallRecord }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { alarm, direction, systemId } = record;
  const outcome = getCallOutcome(record);
  const isMissed = outcome === 'missed';
  const description = [
    formatTime(record.startedAtMs),
    !isMissed && t(`calls.recent.${direction}`),
    formatCallTimer(record) ?? t(`calls.outcome.${outcome}`),
  ];
  const callAgain = () => void dispatch(startCall(getRedialRequest(record)));

  return (
    <RowWithAction
      leading={
        <RowDisc
          icon={isMissed ? 'missedCall' : `${direction}Call`}
          contentColor={isMissed ? theme.danger : undefined}
        />
      }
      title={getPartyName(t, record)}
      tone={isMissed ? 'danger' : undefined}
      onPress={record.number ? callAgain : undefined}
      action={
        alarm && (
          <IconButton
            icon="alarmBell"
            label={t('calls.actions.openAlarm')}
            onPress={() => navigation.navigate('AlarmDetail', { systemId, id: alarm.id })}
          />
        )
      }
    >
      <Typography variant="meta" tone="secondary">
        {description.filter(Boolean).join(' · ')}
      </Typography>
      {alarm?.label ? (
        <Typography variant="meta" tone="secondary" numberOfLines={2}>
          {alarm.label}
        </Typography>
      ) : null}
    </RowWithAction>
  );
}
