import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectAcknowledgedAlarmCount, type AlarmViewsState } from '../../../entities/alarm';
import {
  selectPendingActionCount,
  type PendingActionsState,
} from '../../../entities/pending-action';
import { selectSystems } from '../../../entities/system';
import { signOut } from '../../../features/sign-out';
import { useAppDispatch } from '../../../shared/store';
import { ListRow, useConfirmation } from '../../../shared/ui';

/** Signs out of every system. The Servers screen signs out of a single one. */
export function SignOutRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const systems = useSelector(selectSystems);
  const acknowledgedCount = useSelector((state: AlarmViewsState) =>
    selectAcknowledgedAlarmCount(state),
  );
  const pendingCount = useSelector((state: PendingActionsState) => selectPendingActionCount(state));

  async function confirmAndSignOut() {
    const consequences = [
      t('settings.signOut.confirmMessage'),
      acknowledgedCount > 0 && t('alarms.duty.confirmWithdrawal', { count: acknowledgedCount }),
      pendingCount > 0 && t('settings.signOut.pendingActions', { count: pendingCount }),
    ];
    const isConfirmed = await requestConfirmation({
      title: t('settings.signOut.confirmTitle'),
      message: consequences.filter(Boolean).join(' '),
      confirmLabel: t('settings.signOut.title'),
      isDestructive: true,
    });
    if (isConfirmed) await Promise.all(systems.map(system => dispatch(signOut(system.id))));
  }

  return (
    <ListRow
      icon="signOut"
      tone="danger"
      title={t('settings.signOut.title')}
      onPress={confirmAndSignOut}
    />
  );
}
