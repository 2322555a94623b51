import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import type { ParentState } from '../../../entities/baby-monitor';
import {
  selectVoiceSession,
  voiceRoomLeft,
  type VoiceState,
  type VoiceStatus,
} from '../../../entities/voice-room';
import { listenIn, selectParentProblem, unpairFromListener } from '../../../features/baby-phone';
import type { ApiSchemas } from '../../../shared/api';
import { useAppDispatch } from '../../../shared/store';
import {
  Button,
  ErrorText,
  Gutter,
  ListRow,
  Notice,
  StatusLine,
  useConfirmation,
} from '../../../shared/ui';
import { LevelMeter } from './LevelMeter';
import { ModeLayout } from './ModeLayout';

function ListenInStatus({ status: { failure, isSuspended, peers } }: { status: VoiceStatus }) {
  const { t } = useTranslation();
  if (failure === 'microphoneDenied') {
    return <ErrorText message={t('babyPhone.failure.microphoneDenied')} />;
  }
  if (failure) return <ErrorText message={t('babyPhone.parent.listenInFailed')} />;
  if (isSuspended) return <StatusLine tone="warning" label={t('voice.status.suspended')} />;
  return Object.values(peers).some(peer => peer.state === 'connected') ? (
    <StatusLine tone="success" label={t('babyPhone.parent.listeningIn')} />
  ) : (
    <StatusLine tone="warning" label={t('babyPhone.parent.listenInConnecting')} />
  );
}

function ReadingRows({ reading }: { reading: ApiSchemas['BabyReading'] }) {
  const { t } = useTranslation();
  const { batteryPercent: percent, isCharging, thresholdDb } = reading;
  const batteryKey = isCharging ? 'batteryCharging' : 'batteryLevel';
  return (
    <>
      {percent !== undefined && (
        <ListRow
          icon="battery"
          title={t('babyPhone.parent.battery')}
          value={t(`babyPhone.parent.${batteryKey}`, { percent })}
        />
      )}
      <ListRow
        icon="alarmBell"
        title={t('babyPhone.threshold')}
        value={t('babyPhone.thresholdValue', { level: thresholdDb })}
      />
    </>
  );
}

function UnpairRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();

  async function confirmUnpair() {
    const isConfirmed = await requestConfirmation({
      title: t('babyPhone.parent.unpairTitle'),
      message: t('babyPhone.parent.unpairDescription'),
      confirmLabel: t('babyPhone.parent.unpair'),
      isDestructive: true,
    });
    if (isConfirmed) await dispatch(unpairFromListener());
  }

  return (
    <ListRow
      icon="close"
      tone="danger"
      title={t('babyPhone.parent.unpair')}
      onPress={confirmUnpair}
    />
  );
}

function ParentActions({ parent, canListenIn }: { parent: ParentState; canListenIn: boolean }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const session = useSelector((state: VoiceState) => selectVoiceSession(state, 'babyPhone'));

  if (parent.monitor.state === 'stopped') {
    return (
      <Button label={t('babyPhone.parent.done')} onPress={() => dispatch(unpairFromListener())} />
    );
  }
  return (
    <>
      {session && <ListenInStatus status={session.status} />}
      {session && !session.status.failure ? (
        <Button
          label={t('babyPhone.parent.stopListeningIn')}
          onPress={() => dispatch(voiceRoomLeft('babyPhone'))}
        />
      ) : (
        <Button
          icon="speaker"
          label={t('babyPhone.parent.listenIn')}
          isDisabled={!canListenIn}
          onPress={() => dispatch(listenIn(parent))}
        />
      )}
    </>
  );
}

export function ParentMode({ parent }: { parent: ParentState }) {
  const { t } = useTranslation();
  const problem = useSelector(selectParentProblem);
  const { reading, location, state } = parent.monitor;
  return (
    <ModeLayout footer={<ParentActions parent={parent} canListenIn={!problem} />}>
      {problem ? (
        <Notice
          tone="danger"
          icon={problem === 'microphoneStopped' ? 'micOff' : 'offline'}
          title={t(`babyPhone.parent.${problem}`)}
          description={t(`babyPhone.parent.${problem}Description`)}
        />
      ) : (
        <Gutter>
          <StatusLine tone="success" label={t('babyPhone.parent.connected')} />
        </Gutter>
      )}
      <LevelMeter
        levelsDb={problem ? [] : parent.levelsDb}
        thresholdDb={reading?.thresholdDb}
        location={location}
      />
      <View>
        {reading && !problem && <ReadingRows reading={reading} />}
        {state !== 'stopped' && <UnpairRow />}
      </View>
    </ModeLayout>
  );
}
