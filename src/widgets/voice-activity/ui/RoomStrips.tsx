import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  conferenceOfferChanged,
  getParticipantActivity,
  selectConferenceOffer,
  selectVoiceSession,
  type VoiceState,
  type VoiceStatus,
} from '../../../entities/voice-room';
import { openConference } from '../../../features/voice-session';
import {
  routeRequested,
  selectCurrentRouteName,
  selectCurrentSection,
  TALK_ROUTE,
} from '../../../shared/navigation';
import { useAppDispatch } from '../../../shared/store';
import { IconButton, StatusStrip, useTheme } from '../../../shared/ui';

function describeRoom(t: TFunction, status: VoiceStatus): string {
  if (status.isSuspended) return t('voice.status.suspended');
  if (!status.isServerReachable) return t('voice.status.unreachable');
  if (!status.room) return t('voice.joining');
  const { participants } = status.room;
  const speaker = participants.find(item => getParticipantActivity(item, status) === 'speaking');
  return speaker
    ? t('voice.talk.speaker', { name: speaker.user.name })
    : t('voice.participantCount', { count: participants.length });
}

export function ConferenceOfferStrip() {
  const { t } = useTranslation();
  const theme = useTheme();
  const dispatch = useAppDispatch();
  const offer = useSelector(selectConferenceOffer);
  if (!offer) return null;
  return (
    <View style={[styles.offer, { backgroundColor: theme.foreground }]}>
      <View style={styles.offerText}>
        <StatusStrip
          icon="fire"
          title={t('voice.conference.offer')}
          description={offer.title}
          onPress={() => dispatch(openConference(offer))}
        />
      </View>
      <IconButton
        icon="close"
        tone="background"
        label={t('voice.conference.offerDismiss')}
        onPress={() => dispatch(conferenceOfferChanged(undefined))}
      />
    </View>
  );
}

export function ConferenceStrip() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const session = useSelector((state: VoiceState) => selectVoiceSession(state, 'conference'));
  const isOnScreen = useSelector(selectCurrentRouteName) === 'Conference';
  if (!session || session.status.failure || isOnScreen) return null;
  const { isTransmitting } = session.status;
  return (
    <StatusStrip
      icon={isTransmitting ? 'mic' : 'fire'}
      title={t(
        isTransmitting ? 'voice.conference.activeMicrophoneOpen' : 'voice.conference.active',
      )}
      description={describeRoom(t, session.status)}
      onPress={() => dispatch(openConference(session.target))}
    />
  );
}

export function ChannelStrip() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const session = useSelector((state: VoiceState) => selectVoiceSession(state, 'channel'));
  const isOnScreen = useSelector(selectCurrentSection) === 'talk';
  if (!session || session.status.isSuspended || isOnScreen) return null;
  const { target, status } = session;
  return (
    <StatusStrip
      icon={status.failure ? 'micOff' : 'waveform'}
      title={t('voice.talk.active', { channel: target.title })}
      description={status.failure ? t(`voice.failure.${status.failure}`) : describeRoom(t, status)}
      onPress={() => dispatch(routeRequested(TALK_ROUTE))}
    />
  );
}

const styles = StyleSheet.create({
  offer: { flexDirection: 'row', alignItems: 'center' },
  offerText: { flex: 1 },
});
