import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectSoundRules } from '../../../entities/sound-rule';
import { selectSystemLabel, type AlarmSystem, type SystemsState } from '../../../entities/system';
import { useDevice } from '../../../shared/store';
import { ListRow } from '../../../shared/ui';
import { useSignOutConfirmation } from '../../../widgets/sign-out';

export function SoundsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userRules, siteRulesBySystemId } = useSelector(selectSoundRules);
  const count = [userRules, ...Object.values(siteRulesBySystemId)].flat().length;
  return (
    <ListRow
      icon="music"
      title={t('settings.sounds.row')}
      value={count > 0 ? t('settings.sounds.ruleCount', { count }) : undefined}
      hasChevron
      onPress={() => navigation.navigate('Sounds')}
    />
  );
}

export function AboutRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="information"
      title={t('settings.about.title')}
      value={useDevice().deviceInfo.getAppVersion()}
      hasChevron
      onPress={() => navigation.navigate('About')}
    />
  );
}

export function AccountRows({ system }: { system: AlarmSystem }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmSignOut = useSignOutConfirmation();
  const systemLabel = useSelector((state: SystemsState) => selectSystemLabel(state, system.id));
  if (system.user.isGuest) return null;

  async function switchUser() {
    const isConfirmed = await confirmSignOut(system, {
      title: t('settings.switchUser.confirmTitle'),
      message: t('settings.switchUser.message'),
      confirmLabel: t('settings.switchUser.confirm'),
    });
    if (isConfirmed) navigation.navigate('SwitchUser', { replacedSystemId: system.id });
  }

  return (
    <>
      <ListRow
        icon="key"
        title={t('settings.changePin.title')}
        subtitle={systemLabel}
        hasChevron
        onPress={() => navigation.navigate('ChangePin', { systemId: system.id })}
      />
      <ListRow
        icon="people"
        title={t('settings.switchUser.title')}
        subtitle={systemLabel ?? t('settings.switchUser.subtitle')}
        hasChevron
        onPress={switchUser}
      />
    </>
  );
}
