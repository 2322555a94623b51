import { useTranslation } from 'react-i18next';
import { Page } from '../../../shared/ui';
import { BabyPhone } from '../../../widgets/baby-phone';

/** A guest's tab. Staff find the baby phone under Safety. */
export function BabyPhoneScreen() {
  const { t } = useTranslation();
  return (
    <Page title={t('babyPhone.title')}>
      <BabyPhone />
    </Page>
  );
}
