import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { actionResultReceived, selectPendingActions } from '../../../entities/pending-action';
import { useAppDispatch, watchAction } from '../../../shared/store';
import { Notice, showBanner } from '../../../shared/ui';

/** Warns while a raised alarm is still in the queue, and confirms it once the server has it. */
export function RaisedAlarmStatus() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const pendingActions = useSelector(selectPendingActions);

  useEffect(
    () =>
      dispatch(
        watchAction(actionResultReceived, ({ payload: { frame, result } }) => {
          if (frame.type !== 'alarm.raise' || result.status !== 'applied') return;
          showBanner({
            icon: 'megaphone',
            title: t('tasks.raise.raised'),
            description: frame.location,
          });
        }),
      ),
    [dispatch, t],
  );

  return pendingActions.map(
    ({ frame }) =>
      frame.type === 'alarm.raise' && (
        <Notice
          key={frame.actionId}
          tone="danger"
          icon="megaphone"
          title={t('tasks.raise.pending', { location: frame.location })}
          description={t('tasks.raise.useAnotherWay')}
        />
      ),
  );
}
