import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import {
  refusalDismissed,
  selectResponseRefusals,
  type ResponseRefusal,
} from '../../../features/respond-to-alarm';
import { useAppDispatch } from '../../../shared/store';
import { useConfirmation } from '../../../shared/ui';
import { ACTION_LABEL_KEYS } from '../model/availableActions';

const EXPLAINED_CODES = [
  'alarmNotFound',
  'alarmCleared',
  'verificationRequired',
  'notResponder',
  'resolveNotAllowed',
  'commentRequired',
] as const;

/** Tells the user about each response that the server refused, with the text that they wrote. */
export function RefusalDialog() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const [refusal] = useSelector(selectResponseRefusals);

  const showRefusal = useEffectEvent(async ({ frame, code, alarmMessage }: ResponseRefusal) => {
    const cause = EXPLAINED_CODES.find(candidate => candidate === code) ?? 'other';
    const paragraphs = [
      alarmMessage,
      t(`alarms.refusal.cause.${cause}`),
      frame.comment && t('alarms.refusal.yourText', { text: frame.comment }),
    ];
    await requestConfirmation({
      title: t('alarms.refusal.title', { action: t(ACTION_LABEL_KEYS[frame.type]) }),
      message: paragraphs.filter(Boolean).join('\n\n'),
      confirmLabel: t('alarms.refusal.dismiss'),
      cancelLabel: null,
    });
    dispatch(refusalDismissed(frame.actionId));
  });
  useEffect(() => {
    if (refusal) void showRefusal(refusal);
  }, [refusal]);

  return null;
}
