import { useTranslation } from 'react-i18next';
import { voiceControlsChanged, type VoiceSessionState } from '../../../entities/voice-room';
import { useAppDispatch } from '../../../shared/store';
import { IconButton } from '../../../shared/ui';

export function SpeakerButton({ session: { target, controls } }: { session: VoiceSessionState }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const changes = { isSpeakerOn: !controls.isSpeakerOn };
  return (
    <IconButton
      icon={controls.isSpeakerOn ? 'speaker' : 'phone'}
      label={t(controls.isSpeakerOn ? 'voice.useEarpiece' : 'voice.useSpeaker')}
      onPress={() => dispatch(voiceControlsChanged({ kind: target.kind, changes }))}
    />
  );
}
