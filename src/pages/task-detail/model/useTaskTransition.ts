import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TaskView } from '../../../entities/task';
import { transitionTask, type TransitionRequest } from '../../../features/transition-task';
import { verifyIdentity } from '../../../features/verify-pin';
import { useAppDispatch } from '../../../shared/store';
import { showBanner, useSaveGuard } from '../../../shared/ui';

/** Returns a function that opens PIN Verify where needed, and resolves to whether it queued. */
export function useTaskTransition({ systemId, id, title }: TaskView) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const guardSave = useSaveGuard();
  const isRunningRef = useRef(false);
  const verifyUser = () => dispatch(verifyIdentity({ systemId, subject: title }));

  return async (request: Omit<TransitionRequest, 'verifyUser'>): Promise<boolean> => {
    // A second tap can come before the first action is stored and changes the buttons.
    if (isRunningRef.current) return false;
    isRunningRef.current = true;
    const outcome = await guardSave(
      dispatch(transitionTask({ systemId, id }, { ...request, verifyUser })),
    );
    isRunningRef.current = false;
    if (outcome === 'notAllowed') {
      showBanner({
        icon: 'wrench',
        title: t('refusals.cause.invalidTransition'),
        description: title,
      });
    }
    return outcome === 'queued';
  };
}
