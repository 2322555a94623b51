import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import {
  selectVoiceSession,
  voiceControlsChanged,
  voiceRoomLeft,
  type VoiceSessionState,
  type VoiceState,
} from '../../../entities/voice-room';
import {
  ParticipantList,
  SessionFailure,
  SessionNotice,
  SpeakerButton,
  TalkButton,
} from '../../../features/voice-controls';
import { useAppDispatch } from '../../../shared/store';
import { Button, ButtonRow, EmptyState, Page, SectionLabel } from '../../../shared/ui';
import { ConferenceSummary } from './ConferenceSummary';

function LeaveButton() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  function leaveConference() {
    navigation.goBack();
    dispatch(voiceRoomLeft('conference'));
  }
  return <Button variant="danger" label={t('voice.leave')} onPress={leaveConference} />;
}

function ConferenceControls({ session }: { session: VoiceSessionState }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isMicrophoneLatched } = session.controls;
  const changes = { isMicrophoneLatched: !isMicrophoneLatched };
  return (
    <>
      <TalkButton session={session} />
      <ButtonRow>
        <Button
          variant="outline"
          label={t(
            isMicrophoneLatched
              ? 'voice.conference.closeMicrophone'
              : 'voice.conference.openMicrophone',
          )}
          isDisabled={!session.status.room && !isMicrophoneLatched}
          onPress={() => dispatch(voiceControlsChanged({ kind: 'conference', changes }))}
        />
        <LeaveButton />
      </ButtonRow>
    </>
  );
}

export function ConferenceScreen() {
  const { t } = useTranslation();
  const session = useSelector((state: VoiceState) => selectVoiceSession(state, 'conference'));
  const title = t('voice.conference.title');

  if (!session) {
    return (
      <Page title={title}>
        <EmptyState icon="people" title={t('voice.conference.left')} />
      </Page>
    );
  }
  const { target, status } = session;
  if (status.failure) {
    return (
      <Page title={title} footer={<LeaveButton />}>
        <ConferenceSummary session={session} />
        <SessionFailure target={target} failure={status.failure} />
      </Page>
    );
  }
  const count = status.room?.participants.length;
  return (
    <Page
      title={title}
      isScrollable
      headerActions={<SpeakerButton session={session} />}
      footer={<ConferenceControls session={session} />}
    >
      <ConferenceSummary session={session} />
      <SessionNotice session={session} />
      {!status.isSuspended && (
        <SectionLabel label={count ? t('voice.participantCount', { count }) : t('voice.joining')} />
      )}
      <ParticipantList status={status} />
    </Page>
  );
}
