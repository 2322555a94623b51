import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectSettings, updateSettings } from '../../../entities/settings';
import {
  selectConnectionStatus,
  selectSystems,
  type ConnectionsState,
  type SystemsState,
} from '../../../entities/system';
import { countFailedChecks, useReadiness } from '../../../features/check-readiness';
import type { SignalVolume } from '../../../shared/audio';
import { useAppDispatch } from '../../../shared/store';
import { ChoiceRow, ListRow, Sheet, ToggleRow, type IconName } from '../../../shared/ui';

const VOLUME_CHOICES: { volume: SignalVolume; icon: IconName }[] = [
  { volume: 'loud', icon: 'alarmBell' },
  { volume: 'quiet', icon: 'sleepingBell' },
  { volume: 'vibrate', icon: 'mutedBell' },
];

export function ReadinessRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { checks } = useReadiness();
  const count = countFailedChecks(checks ?? []);
  return (
    <ListRow
      icon="readiness"
      title={t('settings.readiness')}
      value={checks && (count > 0 ? t('readiness.failedCount', { count }) : t('settings.ready'))}
      valueTone={count > 0 ? 'warning' : undefined}
      hasChevron
      onPress={() => navigation.navigate('Readiness')}
    />
  );
}

export function LoudspeakerRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { loudspeaker } = useSelector(selectSettings);
  return (
    <ToggleRow
      icon="megaphone"
      title={t('settings.loudspeaker')}
      subtitle={t(loudspeaker ? 'settings.loudspeakerOn' : 'settings.loudspeakerOff')}
      isOn={loudspeaker}
      onChange={isOn => dispatch(updateSettings({ loudspeaker: isOn }))}
    />
  );
}

export function NightVolumeRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { nightVolume } = useSelector(selectSettings);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function chooseVolume(volume: SignalVolume) {
    setIsSheetOpen(false);
    await dispatch(updateSettings({ nightVolume: volume }));
  }

  return (
    <>
      <ListRow
        icon="moon"
        title={t('settings.nightVolume.title')}
        subtitle={t('settings.nightVolume.subtitle')}
        value={t(`settings.nightVolume.${nightVolume}`)}
        valueTone={nightVolume === 'loud' ? undefined : 'warning'}
        hasChevron
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet
          title={t('settings.nightVolume.title')}
          description={t('settings.nightVolume.description')}
          onClose={() => setIsSheetOpen(false)}
        >
          {VOLUME_CHOICES.map(({ volume, icon }) => (
            <ChoiceRow
              key={volume}
              icon={icon}
              title={t(`settings.nightVolume.${volume}`)}
              isChecked={volume === nightVolume}
              onPress={() => chooseVolume(volume)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}

function selectConnectedServerCount(state: SystemsState & ConnectionsState): number {
  return selectSystems(state)
    .flatMap(system => selectConnectionStatus(state, system.id).servers)
    .filter(server => server.state === 'connected').length;
}

export function ServersRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useSelector(selectConnectedServerCount);
  return (
    <ListRow
      icon="server"
      title={t('settings.servers')}
      value={t('settings.connectedCount', { count })}
      valueTone={count === 0 ? 'danger' : undefined}
      hasChevron
      onPress={() => navigation.navigate('Servers')}
    />
  );
}
