import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectSystems, type AlarmSystem } from '../../../entities/system';
import { SPACING } from '../../../shared/config';
import { formatDateWithoutWeekday } from '../../../shared/i18n';
import { useClockValue, useDevice } from '../../../shared/store';
import {
  Icon,
  ListRow,
  Page,
  SectionLabel,
  Tag,
  Title,
  Typography,
  useTheme,
} from '../../../shared/ui';
import { CREDITS } from '../model/credits';

function LicenceRow({ profile: { name, licence } }: Pick<AlarmSystem, 'profile'>) {
  const { t, i18n } = useTranslation();
  const isExpired = useClockValue(nowMs => licence && Date.parse(licence.expiresAt) < nowMs);
  if (!licence) {
    return <ListRow icon="key" title={name} subtitle={t('settings.about.licenceUnavailable')} />;
  }
  const date = formatDateWithoutWeekday(i18n.language, licence.expiresAt);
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
  const theme = useTheme();
  const systems = useSelector(selectSystems);
  return (
    <Page title={t('settings.about.title')} isScrollable>
      <View style={styles.brand}>
        <Icon name="megaphone" size={56} tone="danger" />
        <View style={styles.name}>
          <Title text={t('common.appName')} size={24} />
          <Typography variant="small" tone="secondary" selectable>
            {t('settings.about.version', { version: deviceInfo.getAppVersion() })}
          </Typography>
        </View>
      </View>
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
          titleAccessory={
            <Tag
              label={licence ?? t('settings.about.publicDomain')}
              fillColor={theme.fill}
              textColor={theme.foreground}
            />
          }
          onPress={() => Linking.openURL(url).catch(crashReporter.reportError)}
        />
      ))}
    </Page>
  );
}

const styles = StyleSheet.create({
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.lg,
  },
  name: { flex: 1 },
});
