import { useTranslation } from 'react-i18next';
import type { VoiceSessionState } from '../../../entities/voice-room';
import { Notice } from '../../../shared/ui';

function getUnreachableKey({ target, status }: VoiceSessionState) {
  if (!status.room) return 'voice.status.unreachableJoining';
  return target.kind === 'channel'
    ? 'voice.status.unreachableChannel'
    : 'voice.status.unreachableDescription';
}

/** Explains a session that is on hold or has no server. */
export function SessionNotice({ session }: { session: VoiceSessionState }) {
  const { t } = useTranslation();
  if (session.status.isSuspended) {
    return (
      <Notice
        icon="pause"
        title={t('voice.status.suspended')}
        description={t('voice.status.suspendedDescription')}
      />
    );
  }
  if (session.status.isServerReachable) return null;
  return (
    <Notice
      icon="offline"
      title={t('voice.status.unreachable')}
      description={t(getUnreachableKey(session))}
    />
  );
}
