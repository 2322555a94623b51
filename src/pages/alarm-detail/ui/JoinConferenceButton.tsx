import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import type { AlarmView } from '../../../entities/alarm';
import type { VoiceState } from '../../../entities/voice-room';
import { joinConference, selectIsInConference } from '../../../features/voice-session';
import { useAppDispatch } from '../../../shared/store';
import { Button } from '../../../shared/ui';

export function JoinConferenceButton({ alarm }: { alarm: AlarmView }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isInConference = useSelector((state: VoiceState) => selectIsInConference(state, alarm));
  return (
    <Button
      variant={alarm.ownResponse === 'acknowledged' ? 'primary' : 'outline'}
      label={t(isInConference ? 'voice.conference.title' : 'voice.conference.join')}
      onPress={() => dispatch(joinConference(alarm))}
    />
  );
}
