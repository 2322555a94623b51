import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isAwaitingResponse, type AlarmView } from '../../../entities/alarm';
import { useDetailState } from '../../../shared/navigation';
import {
  Button,
  ButtonRow,
  CollapsibleActions,
  showBanner,
  useConfirmation,
} from '../../../shared/ui';
import { getAvailableActions } from '../model/availableActions';
import { useAlarmResponse } from '../model/useAlarmResponse';
import { ResponseSheet } from './ResponseSheet';

interface AlarmActionBarProps {
  alarm: AlarmView;
  /** The buttons that belong to the alarm's type, such as Call back. */
  contactButtons: ReactElement[];
}

export function AlarmActionBar({ alarm, contactButtons }: AlarmActionBarProps) {
  const { t } = useTranslation();
  const sendResponse = useAlarmResponse();
  const requestConfirmation = useConfirmation();
  const [sheetType, setSheetType] = useDetailState<'reject' | 'resolve' | undefined>(
    'responseSheetType',
    undefined,
  );
  const [comment, setComment] = useDetailState('responseComment', '');
  const actions = getAvailableActions(alarm);

  async function withdrawResponse() {
    const isConfirmed = await requestConfirmation({
      title: t('alarms.action.withdraw'),
      message: t('alarms.action.withdrawDescription'),
      confirmLabel: t('alarms.action.withdraw'),
      isDestructive: true,
    });
    if (isConfirmed) await sendResponse(alarm, 'withdraw');
  }

  async function requestHelp() {
    const isConfirmed = await requestConfirmation({
      title: t('alarms.action.requestHelp'),
      message: t('alarms.action.requestHelpDescription'),
      confirmLabel: t('alarms.action.requestHelp'),
    });
    if (isConfirmed && (await sendResponse(alarm, 'requestHelp'))) {
      showBanner({ icon: 'people', title: t('alarms.action.helpRequested') });
    }
  }

  const acknowledgeButton = actions.includes('ack') && (
    <Button
      variant={isAwaitingResponse(alarm) ? 'primary' : 'outline'}
      icon="check"
      label={t('alarms.action.acknowledge')}
      onPress={() => sendResponse(alarm, 'ack')}
    />
  );
  const resolveButton = actions.includes('resolve') && (
    <Button label={t('alarms.action.resolve')} onPress={() => setSheetType('resolve')} />
  );
  const helpButton = actions.includes('requestHelp') && (
    <Button variant="outline" label={t('alarms.action.requestHelp')} onPress={requestHelp} />
  );
  const rejectButton = actions.includes('reject') && (
    <Button
      variant="danger"
      label={t('alarms.action.reject')}
      onPress={() => setSheetType('reject')}
    />
  );
  const hasSeveralButtons = actions.length + contactButtons.length > 1;

  // After Acknowledge the layout changes under the finger, so each button that can take its
  // position asks before it acts.
  return (
    <>
      <CollapsibleActions
        mainButton={hasSeveralButtons && (acknowledgeButton || resolveButton || helpButton)}
      >
        {acknowledgeButton}
        {(contactButtons.length > 0 || rejectButton || resolveButton) && (
          <ButtonRow>
            {contactButtons}
            {rejectButton}
            {resolveButton}
          </ButtonRow>
        )}
        {actions.includes('withdraw') && (
          <ButtonRow>
            {helpButton}
            <Button
              variant="danger"
              label={t('alarms.action.withdraw')}
              onPress={withdrawResponse}
            />
          </ButtonRow>
        )}
      </CollapsibleActions>
      {sheetType && alarm.state !== 'cleared' && (
        <ResponseSheet
          alarm={alarm}
          type={sheetType}
          comment={comment}
          onCommentChange={setComment}
          onClose={() => setSheetType(undefined)}
        />
      )}
    </>
  );
}
