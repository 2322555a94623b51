import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectIsGuest, selectSystems } from '../../../entities/system';
import { LanguageRow } from '../../../features/choose-language';
import { ListRow, Page, RowDisc, SectionLabel } from '../../../shared/ui';
import { BackgroundLocationRow } from '../../../widgets/lone-worker';
import { LoudspeakerRow, NightVolumeRow, ReadinessRow, ServersRow } from './AlarmRows';
import { AboutRow, AccountRows, SoundsRow } from './LinkRows';
import { SignOutRow } from './SignOutRow';
import { ThemeRow } from './ThemeRow';

export function SettingsScreen() {
  const { t } = useTranslation();
  const isGuest = useSelector(selectIsGuest);
  const systems = useSelector(selectSystems);
  return (
    <Page title={t('settings.title')} isScrollable>
      {systems.map(({ id, user, profile }) => (
        <ListRow
          key={id}
          leading={<RowDisc name={user.name} />}
          title={user.name}
          subtitle={[user.department, profile.name].filter(Boolean).join(' · ')}
        />
      ))}
      <SectionLabel label={t('settings.alarms')} />
      <ReadinessRow />
      <LoudspeakerRow />
      <NightVolumeRow />
      <SoundsRow />
      <ServersRow />
      {!isGuest && (
        <>
          <SectionLabel label={t('common.tabs.safety')} />
          <BackgroundLocationRow />
        </>
      )}
      <SectionLabel label={t('settings.display')} />
      <LanguageRow />
      <ThemeRow />
      <AboutRow />
      <SectionLabel label={t('settings.account')} />
      {systems.map(system => (
        <AccountRows key={system.id} system={system} />
      ))}
      {systems.map(system => (
        <SignOutRow key={system.id} system={system} />
      ))}
    </Page>
  );
}
