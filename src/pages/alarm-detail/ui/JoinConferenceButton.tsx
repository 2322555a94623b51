import { useTranslation } from 'react-i18next';
import type { AlarmView } from '../../../entities/alarm';
import { joinConference } from '../../../features/voice-session';
import { useAppDispatch } from '../../../shared/store';
import { Button } from '../../../shared/ui';

export function JoinConferenceButton({ alarm }: { alarm: AlarmView }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Button
      variant={alarm.ownResponse === 'acknowledged' ? 'primary' : 'outline'}
      label={t('voice.conference.join')}
      onPress={() => dispatch(joinConference(alarm))}
    />
  );
}
