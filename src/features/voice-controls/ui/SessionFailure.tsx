import { useTranslation } from 'react-i18next';
import { voiceRoomJoined, type RoomTarget, type VoiceFailure } from '../../../entities/voice-room';
import { useAppDispatch, usePermission, type PermissionControl } from '../../../shared/store';
import { EmptyState } from '../../../shared/ui';

export function MicrophoneBlocked({ permission }: { permission: PermissionControl }) {
  const { t } = useTranslation();
  const isBlocked = permission.status === 'blocked';
  return (
    <EmptyState
      icon="micOff"
      title={t('voice.failure.microphoneDenied')}
      description={t('voice.failure.microphoneDeniedDescription')}
      action={{
        label: t(isBlocked ? 'common.openSettings' : 'voice.failure.allowMicrophone'),
        onPress: permission.requestAccess,
      }}
    />
  );
}

export function SessionFailure({ target, failure }: { target: RoomTarget; failure: VoiceFailure }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const permission = usePermission('microphone');
  const retry = { label: t('common.retry'), onPress: () => dispatch(voiceRoomJoined(target)) };

  if (failure === 'refused') {
    const description = t('voice.failure.refusedDescription');
    return (
      <EmptyState icon="people" title={t('voice.failure.refused')} description={description} />
    );
  }
  if (failure === 'microphoneDenied' && permission.status !== 'granted') {
    return <MicrophoneBlocked permission={permission} />;
  }
  return (
    <EmptyState
      icon="micOff"
      title={t('voice.failure.microphoneUnavailable')}
      description={
        failure === 'microphoneUnavailable'
          ? t('voice.failure.microphoneUnavailableDescription')
          : undefined
      }
      action={retry}
    />
  );
}
