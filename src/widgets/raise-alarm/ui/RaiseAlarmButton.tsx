import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectCanRaiseAlarm } from '../../../entities/template';
import { IconButton } from '../../../shared/ui';

/** Shown only to the groups that the site permits to raise an alarm. */
export function RaiseAlarmButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!useSelector(selectCanRaiseAlarm)) return null;
  return (
    <IconButton
      icon="megaphone"
      label={t('tasks.raise.title')}
      onPress={() => navigation.navigate('RaiseAlarm')}
    />
  );
}
