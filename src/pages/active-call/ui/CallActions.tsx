import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  endedCallDismissed,
  getNextDigitGroup,
  hangUpRequested,
  hasCallFailed,
  type Call,
} from '../../../entities/call';
import {
  answerCall,
  getRedialRequest,
  sendNextDigitGroup,
  startCall,
  startMobileCall,
} from '../../../features/start-call';
import { SPACING } from '../../../shared/config';
import { useAppDispatch } from '../../../shared/store';
import { Button, ButtonRow } from '../../../shared/ui';

function IncomingActions() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  // Answer is above, so that a second press on it cannot land on End call.
  return (
    <>
      <Button
        icon="phone"
        label={t('calls.actions.answer')}
        onPress={() => dispatch(answerCall())}
      />
      <Button
        variant="alert"
        label={t('calls.actions.decline')}
        onPress={() => dispatch(hangUpRequested())}
      />
    </>
  );
}

function EndedActions({ call }: { call: Call }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const request = { ...getRedialRequest(call), alarmId: call.alarm?.id };
  const canRetry = hasCallFailed(call) && call.number !== '';
  return (
    <>
      {canRetry && (
        <ButtonRow>
          {call.mobileNumber && call.endReason === 'noConnection' ? (
            <Button
              label={t('calls.actions.callByMobile')}
              onPress={() => dispatch(startMobileCall(request))}
            />
          ) : null}
          <Button
            icon="phone"
            label={t('calls.actions.callAgain')}
            onPress={() => dispatch(startCall(request))}
          />
        </ButtonRow>
      )}
      <Button
        variant="outline"
        label={t('common.close')}
        onPress={() => dispatch(endedCallDismissed())}
      />
    </>
  );
}

function OngoingActions({ call }: { call: Call }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const digits = getNextDigitGroup(call.pendingDigits).replace(/[,;]/g, '');
  return (
    <>
      {call.phase === 'connected' && digits !== '' && (
        <Button
          variant="outline"
          label={t('calls.actions.sendDigits', { digits })}
          onPress={() => dispatch(sendNextDigitGroup())}
        />
      )}
      <Button
        variant="alert"
        label={t('calls.actions.end')}
        onPress={() => dispatch(hangUpRequested())}
      />
    </>
  );
}

export function CallActions({ call }: { call: Call }) {
  return (
    <View style={styles.actions}>
      {call.phase === 'incoming' && <IncomingActions />}
      {call.phase === 'ended' && <EndedActions call={call} />}
      {call.phase !== 'incoming' && call.phase !== 'ended' && <OngoingActions call={call} />}
    </View>
  );
}

const styles = StyleSheet.create({ actions: { gap: SPACING.sm } });
