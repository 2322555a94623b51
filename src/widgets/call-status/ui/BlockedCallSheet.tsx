import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { blockedCallDismissed, selectBlockedCall, type BlockedCall } from '../../../entities/call';
import { replaceActiveCall, startMobileCall } from '../../../features/start-call';
import { formatPublicNumber } from '../../../shared/dial-plan';
import { useAppDispatch, useDevice } from '../../../shared/store';
import { Button, Gutter, Sheet } from '../../../shared/ui';

const LINE_FAULTS: BlockedCall['reason'][] = ['notConfigured', 'unreachable', 'refused'];

function describeBlockedCall(t: TFunction, { reason, request, mobileNumber }: BlockedCall): string {
  const cause = t(`calls.blocked.${reason}`, { number: request.number });
  if (!LINE_FAULTS.includes(reason)) return cause;
  const alternative = mobileNumber
    ? t('calls.blocked.mobileAvailable', { number: formatPublicNumber(mobileNumber) })
    : t('calls.blocked.internalOnly', { number: request.number });
  return `${cause}\n\n${alternative}`;
}

/** Says why a call did not start, and offers what can be done instead. */
export function BlockedCallSheet() {
  const { t } = useTranslation();
  const { permissions, crashReporter } = useDevice();
  const dispatch = useAppDispatch();
  const blockedCall = useSelector(selectBlockedCall);
  if (!blockedCall) return null;

  const { reason, request, mobileNumber } = blockedCall;
  const closeSheet = () => dispatch(blockedCallDismissed());
  function openSettings() {
    closeSheet();
    permissions.openSettings().catch(crashReporter.reportError);
  }

  return (
    <Sheet
      key={reason}
      title={t('calls.blocked.title')}
      description={describeBlockedCall(t, blockedCall)}
      onClose={closeSheet}
    >
      <Gutter>
        {mobileNumber ? (
          <Button
            icon="phone"
            label={t('calls.actions.callByMobile')}
            onPress={() => dispatch(startMobileCall(request))}
          />
        ) : null}
        {reason === 'microphoneDenied' && (
          <Button label={t('common.openSettings')} onPress={openSettings} />
        )}
        {reason === 'callInProgress' && (
          <Button
            label={t('calls.blocked.replaceCall')}
            onPress={() => dispatch(replaceActiveCall(request))}
          />
        )}
        <Button variant="outline" label={t('common.close')} onPress={closeSheet} />
      </Gutter>
    </Sheet>
  );
}
