import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectSystemLabel, type AlarmSystem, type SystemsState } from '../../../entities/system';
import { ListRow } from '../../../shared/ui';
import { useConfirmedSignOut } from '../../../widgets/sign-out';

export function SignOutRow({ system }: { system: AlarmSystem }) {
  const { t } = useTranslation();
  const confirmAndSignOut = useConfirmedSignOut();
  const systemLabel = useSelector((state: SystemsState) => selectSystemLabel(state, system.id));
  return (
    <ListRow
      icon="signOut"
      tone="danger"
      title={t('settings.signOut')}
      subtitle={systemLabel}
      onPress={() => confirmAndSignOut(system)}
    />
  );
}
