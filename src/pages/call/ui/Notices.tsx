import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectDefaultLineSystemId, selectLine, type CallsRootState } from '../../../entities/call';
import {
  selectContactsAccess,
  selectHasDeviceReadFailed,
  selectHasDirectory,
  selectHasDirectoryFailed,
} from '../../../entities/contact';
import {
  openContactsSettings,
  refreshAllDirectories,
  refreshDeviceContacts,
  requestContactsAccess,
  shareMoreContacts,
} from '../../../features/sync-contacts';
import { useAppDispatch, usePermission } from '../../../shared/store';
import { Notice } from '../../../shared/ui';

/** Warns before the user dials that a call through the PBX would not start. */
export function LineNotice({ systemId }: { systemId?: string }) {
  const { t } = useTranslation();
  const microphone = usePermission('microphone');
  const status = useSelector(
    (state: CallsRootState) =>
      selectLine(state, systemId ?? selectDefaultLineSystemId(state)).status,
  );
  if (microphone.status === 'blocked') {
    return (
      <Notice
        icon="micOff"
        tone="danger"
        title={t('calls.line.microphoneTitle')}
        description={t('calls.line.microphoneHint')}
        onPress={microphone.requestAccess}
      />
    );
  }
  if (status === 'registered' || status === 'connecting') return null;
  return (
    <Notice
      icon="offline"
      title={t(`calls.line.${status}`)}
      description={t('calls.line.mobileHint')}
    />
  );
}

const ACCESS_NOTICES = {
  notAsked: { tone: 'secondary', resolveAccess: requestContactsAccess },
  limited: { tone: 'secondary', resolveAccess: shareMoreContacts },
  denied: { tone: 'warning', resolveAccess: openContactsSettings },
} as const;

export function ContactsAccessNotice() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const access = useSelector(selectContactsAccess);
  if (access === 'unknown' || access === 'granted') return null;
  const { tone, resolveAccess } = ACCESS_NOTICES[access];
  return (
    <Notice
      icon="phoneBook"
      tone={tone}
      title={t(`calls.access.${access}.title`)}
      description={t(`calls.access.${access}.description`)}
      onPress={() => dispatch(resolveAccess())}
    />
  );
}

export function LoadFailureNotices() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasDirectory = useSelector(selectHasDirectory);
  const hasDirectoryFailed = useSelector(selectHasDirectoryFailed);
  const hasDeviceReadFailed = useSelector(selectHasDeviceReadFailed);
  return (
    <>
      {hasDirectoryFailed && (
        <Notice
          icon="reload"
          tone={hasDirectory ? 'secondary' : 'warning'}
          title={t(
            hasDirectory ? 'calls.phoneBook.directoryStale' : 'calls.phoneBook.directoryFailed',
          )}
          description={t(
            hasDirectory ? 'calls.phoneBook.dutyUnknown' : 'calls.phoneBook.tapToRetry',
          )}
          onPress={() => dispatch(refreshAllDirectories())}
        />
      )}
      {hasDeviceReadFailed && (
        <Notice
          icon="reload"
          title={t('calls.phoneBook.deviceFailed')}
          description={t('calls.phoneBook.tapToRetry')}
          onPress={() => dispatch(refreshDeviceContacts())}
        />
      )}
    </>
  );
}
