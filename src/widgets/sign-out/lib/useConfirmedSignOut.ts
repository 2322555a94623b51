import { useTranslation } from 'react-i18next';
import type { AlarmSystem } from '../../../entities/system';
import { getSignOutObstacle, LONE_WORKER_ROUTE } from '../../../features/protect-lone-worker';
import { getCoverageWarning } from '../../../features/set-duty';
import { getSignOutImpact, signOut } from '../../../features/sign-out';
import { offerTaskRelease } from '../../../features/transition-task';
import { routeRequested } from '../../../shared/navigation';
import { useAppDispatch, useServices } from '../../../shared/store';
import { useConfirmation, type ConfirmationOptions } from '../../../shared/ui';

type ConfirmationText = Required<Pick<ConfirmationOptions, 'title' | 'message' | 'confirmLabel'>>;

/** Returns a function that says what a sign-out would lose, and resolves to the user's decision. */
export function useSignOutConfirmation() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { realtime } = useServices();
  const requestConfirmation = useConfirmation();

  return async (system: AlarmSystem, text: ConfirmationText): Promise<boolean> => {
    const obstacle = dispatch(getSignOutObstacle(system.id));
    if (obstacle === 'monitoring' || obstacle === 'emergency') {
      const isOpenRequested = await requestConfirmation({
        title: t('loneWorker.signOut.title'),
        message: t(`loneWorker.signOut.${obstacle}`),
        confirmLabel: t('loneWorker.signOut.open'),
      });
      if (isOpenRequested) dispatch(routeRequested(LONE_WORKER_ROUTE));
      return false;
    }

    const { lostActionCount, withdrawalCount, isServerUninformed } = await dispatch(
      getSignOutImpact(system),
    );
    const sentences = [
      await dispatch(getCoverageWarning(system.id)),
      text.message,
      lostActionCount > 0 && t('connection.signOut.lostActions', { count: lostActionCount }),
      withdrawalCount > 0 && t('alarms.duty.confirmWithdrawal', { count: withdrawalCount }),
      obstacle === 'unconfirmed' && t('loneWorker.signOut.unconfirmed'),
      isServerUninformed && t('connection.signOut.offline'),
    ];
    const isConfirmed = await requestConfirmation({
      ...text,
      message: sentences.filter(Boolean).join('\n\n'),
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    // Signing out deletes the queue, so the releases must reach the server first.
    if (!isServerUninformed && (await dispatch(offerTaskRelease(system.id, requestConfirmation)))) {
      await realtime.waitUntilIdle(system.id);
    }
    return true;
  };
}

/** Returns a function that signs out if the user confirms. */
export function useConfirmedSignOut(): (system: AlarmSystem) => Promise<void> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirmSignOut = useSignOutConfirmation();

  return async system => {
    const isConfirmed = await confirmSignOut(system, {
      title: t('connection.signOut.title', { system: system.profile.name }),
      message: t('connection.signOut.message'),
      confirmLabel: t('connection.signOut.confirm'),
    });
    if (isConfirmed) await dispatch(signOut(system.id));
  };
}
