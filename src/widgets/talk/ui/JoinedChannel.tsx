import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  FLOOR_LIMIT_MS,
  voiceRoomLeft,
  type VoiceSessionState,
  type VoiceStatus,
} from '../../../entities/voice-room';
import {
  ParticipantList,
  SessionFailure,
  SessionNotice,
  SpeakerButton,
  TalkButton,
} from '../../../features/voice-controls';
import { SPACING } from '../../../shared/config';
import { formatTimer } from '../../../shared/lib';
import { useAppDispatch, useClockValue, useDevice } from '../../../shared/store';
import {
  Button,
  EdgedScrollView,
  LimitedFontScale,
  PageFooter,
  SectionLabel,
  StatusLine,
  Typography,
} from '../../../shared/ui';

function RemainingTime() {
  const { t } = useTranslation();
  const { clock } = useDevice();
  const [deadlineMs] = useState(() => clock.getNowMs() + FLOOR_LIMIT_MS);
  const time = useClockValue(nowMs => formatTimer(Math.min(FLOOR_LIMIT_MS, deadlineMs - nowMs)));
  return <StatusLine tone="success" label={t('voice.talk.remaining', { time })} />;
}

function FloorStatus({ status: { floor, room, participantId } }: { status: VoiceStatus }) {
  const { t } = useTranslation();
  if (!room) return null;
  if (floor === 'granted') return <RemainingTime />;
  const speaker = room.participants.find(({ id }) => id === room.floorParticipantId);
  if (speaker && speaker.id !== participantId) {
    const label = t('voice.talk.speaker', { name: speaker.user.name });
    return <StatusLine tone="warning" label={label} />;
  }
  if (floor === 'expired') return <StatusLine tone="warning" label={t('voice.talk.expired')} />;
  if (floor === 'unreachable') return <StatusLine tone="danger" label={t('voice.talk.notSent')} />;
  return <StatusLine tone="secondary" isHollow label={t('voice.talk.free')} />;
}

export function JoinedChannel({ session }: { session: VoiceSessionState }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { target, status } = session;
  const count = status.room?.participants.length;
  return (
    <>
      <View style={styles.header}>
        <View style={styles.title}>
          <Typography role="heading" variant="headline" numberOfLines={2}>
            {target.title}
          </Typography>
          <LimitedFontScale>
            <FloorStatus status={status} />
          </LimitedFontScale>
        </View>
        {!status.failure && <SpeakerButton session={session} />}
      </View>
      {status.failure ? (
        <SessionFailure target={target} failure={status.failure} />
      ) : (
        <EdgedScrollView>
          <SessionNotice session={session} />
          {!status.isSuspended && (
            <SectionLabel
              label={count ? t('voice.talk.listenerCount', { count }) : t('voice.joining')}
            />
          )}
          <ParticipantList status={status} />
        </EdgedScrollView>
      )}
      <PageFooter>
        {!status.failure && <TalkButton session={session} />}
        <Button
          variant="danger"
          label={t('voice.leave')}
          onPress={() => dispatch(voiceRoomLeft('channel'))}
        />
      </PageFooter>
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: SPACING.sm,
    paddingLeft: SPACING.gutter,
    paddingRight: SPACING.sm,
  },
  title: { flex: 1 },
});
