import { useTranslation } from 'react-i18next';
import {
  getParticipantActivity,
  type VoiceParticipant,
  type VoiceStatus,
} from '../../../entities/voice-room';
import { Gutter, Icon, ListRow, RowDisc, Typography, useTheme } from '../../../shared/ui';

function ParticipantRow(props: { participant: VoiceParticipant; status: VoiceStatus }) {
  const { participant, status } = props;
  const { t } = useTranslation();
  const theme = useTheme();
  const isSelf = participant.id === status.participantId;
  const activity = getParticipantActivity(participant, status);
  const isHighlighted = activity === 'speaking' || (isSelf && activity === 'microphoneOn');
  const idleText = isSelf ? t('voice.activity.microphoneOff') : participant.department;

  return (
    <ListRow
      leading={
        <RowDisc
          name={participant.user.name}
          fillColor={isHighlighted ? theme.foreground : undefined}
          contentColor={isHighlighted ? theme.background : undefined}
        />
      }
      title={isSelf ? t('voice.you') : participant.user.name}
      subtitle={(activity === 'listening' && idleText) || t(`voice.activity.${activity}`)}
      trailing={
        <>
          {activity === 'speaking' && <Icon name="waveform" />}
          {activity === 'microphoneOn' && <Icon name="mic" />}
          {activity === 'reconnecting' && <Icon name="reload" tone="warning" />}
          {activity === 'listening' && isSelf && <Icon name="micOff" tone="secondary" />}
        </>
      }
    />
  );
}

/** The others in the order of joining, and then the user. */
export function ParticipantList({ status }: { status: VoiceStatus }) {
  const { t } = useTranslation();
  const participants = status.room?.participants ?? [];
  const others = participants.filter(({ id }) => id !== status.participantId);
  const self = participants.filter(({ id }) => id === status.participantId);
  return (
    <>
      {[...others, ...self].map(participant => (
        <ParticipantRow key={participant.id} participant={participant} status={status} />
      ))}
      {participants.length === 1 && (
        <Gutter>
          <Typography variant="small" tone="secondary">
            {t('voice.alone')}
          </Typography>
        </Gutter>
      )}
    </>
  );
}
