import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import type { ListenerState } from '../../../entities/baby-monitor';
import { selectSettings } from '../../../entities/settings';
import { selectIsOnline, type ConnectionsState } from '../../../entities/system';
import { stopListening } from '../../../features/baby-phone';
import { useAppDispatch } from '../../../shared/store';
import { Button, Gutter, ListRow, Notice, StatusLine, useConfirmation } from '../../../shared/ui';
import { LevelMeter } from './LevelMeter';
import { ModeLayout } from './ModeLayout';
import { PairingCode } from './PairingCode';
import { ThresholdSlider } from './ThresholdSlider';

function ListenerStatus({ listener: { systemId, monitor } }: { listener: ListenerState }) {
  const { t } = useTranslation();
  const isOnline = useSelector((state: ConnectionsState) => selectIsOnline(state, systemId));
  const count = monitor.parents.length;
  if (!isOnline) return <StatusLine tone="danger" label={t('babyPhone.listener.statusOffline')} />;
  if (!count) return <StatusLine tone="warning" label={t('babyPhone.listener.statusUnpaired')} />;
  return <StatusLine tone="success" label={t('babyPhone.listener.status', { count })} />;
}

export function ListenMode({ listener }: { listener: ListenerState }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const { babyThresholdDb } = useSelector(selectSettings);
  const { systemId, monitor, levelsDb, isMicrophoneActive } = listener;
  const parentCount = monitor.parents.length;
  // A code works once, so it is shown only until the number of parents changes.
  const [parentCountAtRequest, setParentCountAtRequest] = useState(0);
  const isPairing = parentCount === 0 || parentCount === parentCountAtRequest;
  const names = monitor.parents.flatMap(parent => (parent.isListening ? parent.name : []));

  async function confirmStop() {
    const isConfirmed =
      parentCount === 0 ||
      (await requestConfirmation({
        title: t('babyPhone.listener.stopTitle'),
        message: t('babyPhone.listener.stopDescription'),
        confirmLabel: t('babyPhone.listener.stop'),
        isDestructive: true,
      }));
    if (isConfirmed) await dispatch(stopListening());
  }

  return (
    <ModeLayout
      footer={
        <Button variant="outline" label={t('babyPhone.listener.stop')} onPress={confirmStop} />
      }
    >
      <Gutter>
        <ListenerStatus listener={listener} />
      </Gutter>
      {!isMicrophoneActive && (
        <Notice
          tone="danger"
          icon="micOff"
          title={t('babyPhone.listener.microphoneStopped')}
          description={t('babyPhone.listener.microphoneStoppedDescription')}
        />
      )}
      {names.length > 0 && (
        <Notice
          tone="foreground"
          icon="waveform"
          title={t('babyPhone.listener.activeListenedIn')}
          description={names.join(', ')}
        />
      )}
      {isPairing && <PairingCode systemId={systemId} />}
      <LevelMeter
        levelsDb={isMicrophoneActive ? levelsDb : []}
        thresholdDb={babyThresholdDb}
        location={monitor.location}
      />
      <ThresholdSlider thresholdDb={babyThresholdDb} />
      {!isPairing && (
        <ListRow
          icon="userPlus"
          title={t('babyPhone.listener.showCode')}
          hasChevron
          onPress={() => setParentCountAtRequest(parentCount)}
        />
      )}
    </ModeLayout>
  );
}
