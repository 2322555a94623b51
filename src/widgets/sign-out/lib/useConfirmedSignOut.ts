import { useTranslation } from 'react-i18next';
import type { AlarmSystem } from '../../../entities/system';
import { getSignOutObstacle, LONE_WORKER_ROUTE } from '../../../features/protect-lone-worker';
import { getCoverageWarning } from '../../../features/set-duty';
import { getSignOutImpact, signOut } from '../../../features/sign-out';
import { offerTaskRelease } from '../../../features/transition-task';
import { routeRequested } from '../../../shared/navigation';
import { useAppDispatch, useServices } from '../../../shared/store';
import { useConfirmation } from '../../../shared/ui';

/** Returns a function that says what a sign-out would lose, and signs out if the user confirms. */
export function useConfirmedSignOut(): (system: AlarmSystem) => Promise<void> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { realtime } = useServices();
  const requestConfirmation = useConfirmation();

  return async system => {
    const obstacle = dispatch(getSignOutObstacle(system.id));
    if (obstacle === 'monitoring' || obstacle === 'emergency') {
      const isOpenRequested = await requestConfirmation({
        title: t('loneWorker.signOut.title'),
        message: t(`loneWorker.signOut.${obstacle}`),
        confirmLabel: t('loneWorker.signOut.open'),
      });
      if (isOpenRequested) dispatch(routeRequested(LONE_WORKER_ROUTE));
      return;
    }

    const { lostActionCount, withdrawalCount, isServerUninformed } = await dispatch(
      getSignOutImpact(system),
    );
    const sentences = [
      await dispatch(getCoverageWarning(system.id)),
      t('connection.signOut.message'),
      lostActionCount > 0 && t('connection.signOut.lostActions', { count: lostActionCount }),
      withdrawalCount > 0 && t('alarms.duty.confirmWithdrawal', { count: withdrawalCount }),
      obstacle === 'unconfirmed' && t('loneWorker.signOut.unconfirmed'),
      isServerUninformed && t('connection.signOut.offline'),
    ];
    const isConfirmed = await requestConfirmation({
      title: t('connection.signOut.title', { system: system.profile.name }),
      message: sentences.filter(Boolean).join('\n\n'),
      confirmLabel: t('connection.signOut.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // Signing out deletes the queue, so the releases must reach the server first.
    if (!isServerUninformed && (await dispatch(offerTaskRelease(system.id, requestConfirmation)))) {
      await realtime.waitUntilIdle(system.id);
    }
    await dispatch(signOut(system.id));
  };
}
