import { useTranslation } from 'react-i18next';
import { Button, Gutter, Icon, Page, TextField } from '../../../shared/ui';

export function SignInScreen() {
  const { t } = useTranslation();
  return (
    <Page
      title={t('common.appName')}
      footer={<Button label={t('common.close')} onPress={() => undefined} />}
    >
      <Gutter>
        <Icon name="megaphone" size={64} tone="danger" />
        <TextField label={t('common.appName')} />
      </Gutter>
    </Page>
  );
}
