import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectAreAllSystemsOnline, selectIsOnDutyInAnySystem } from '../../../entities/system';
import { EmptyState } from '../../../shared/ui';

export function EmptyInbox() {
  const { t } = useTranslation();
  const isOnline = useSelector(selectAreAllSystemsOnline);
  const isOnDuty = useSelector(selectIsOnDutyInAnySystem);
  const connectionKey = isOnline ? 'alarms.inbox.emptyOnline' : 'alarms.inbox.emptyOffline';
  return (
    <EmptyState
      icon="sleepingBell"
      title={t('alarms.inbox.empty')}
      description={t(isOnDuty ? connectionKey : 'alarms.inbox.emptyOffDuty')}
    />
  );
}
