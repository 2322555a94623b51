import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import {
  describeRefusal,
  refusalDismissed,
  selectNextRefusal,
} from '../../../features/report-refusals';
import { useAppDispatch } from '../../../shared/store';
import { useConfirmation } from '../../../shared/ui';

/** Tells the user about each action that the server refused. */
export function RecordRefusalDialog() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const refusal = useSelector(selectNextRefusal);

  const showRefusal = useEffectEvent(async () => {
    if (!refusal) return;
    await requestConfirmation({
      ...describeRefusal(t, refusal),
      confirmLabel: t('refusals.dismiss'),
      cancelLabel: null,
    });
    dispatch(refusalDismissed(refusal.id));
  });
  useEffect(() => void showRefusal(), [refusal?.id]);

  return null;
}
