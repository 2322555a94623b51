import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useSelector } from 'react-redux';
import { selectSystems, type AlarmSystem } from '../../../entities/system';
import { formatDate } from '../../../shared/i18n';
import { useClockValue, useDevice } from '../../../shared/store';
import { Icon, ListRow, Page, SectionLabel } from '../../../shared/ui';
import { CREDITS } from '../model/credits';

function LicenceRow({ profile: { name, licence } }: Pick<AlarmSystem, 'profile'>) {
  const { t, i18n } = useTranslation();
  const isExpired = useClockValue(nowMs => licence && Date.parse(licence.expiresAt) < nowMs);
  if (!licence) {
    return <ListRow icon="key" title={name} subtitle={t('settings.about.licenceUnavailable')} />;
  }
  const date = formatDate(i18n.language, licence.expiresAt);
  return (
    <ListRow
      icon="key"
      tone={isExpired ? 'warning' : undefined}
      title={t('settings.about.licensedTo', { organisation: licence.organisation })}
      subtitle={t(isExpired ? 'settings.about.expiredOn' : 'settings.about.validUntil', { date })}
    />
  );
}

export function AboutScreen() {
  const { t } = useTranslation();
  const { deviceInfo, crashReporter } = useDevice();
  const systems = useSelector(selectSystems);
  return (
    <Page title={t('settings.about.title')} isScrollable>
      <ListRow
        leading={<Icon name="megaphone" size={56} tone="danger" />}
        title={t('common.appName')}
        subtitle={t('settings.about.version', { version: deviceInfo.getAppVersion() })}
      />
      <SectionLabel label={t('settings.about.licence')} />
      {systems.map(({ id, profile }) => (
        <LicenceRow key={id} profile={profile} />
      ))}
      <SectionLabel label={t('settings.about.credits')} />
      {CREDITS.map(({ name, author, use, licence, url }) => (
        <ListRow
          key={name}
          role="link"
          title={name}
          subtitle={`${t(`settings.about.use.${use}`)} · ${author}`}
          value={licence ?? t('settings.about.publicDomain')}
          onPress={() => Linking.openURL(url).catch(crashReporter.reportError)}
        />
      ))}
    </Page>
  );
}
