import { useNavigation } from '@react-navigation/native';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SPACING } from '../../../shared/config';
import { formatDuration } from '../../../shared/i18n';
import {
  Button,
  ErrorText,
  Gutter,
  Page,
  showBanner,
  TextField,
  Typography,
} from '../../../shared/ui';
import { useChangePinForm } from '../model/useChangePinForm';

const FIELD_NAMES = ['currentPin', 'newPin', 'repeatedPin'] as const;

export function ChangePinScreen({ systemId }: { systemId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { form, problem, submitForm } = useChangePinForm(systemId, () => {
    showBanner({ icon: 'check', title: t('settings.changePin.done') });
    navigation.goBack();
  });
  const retryDelayText = formatDuration(t, (problem?.retryAfterSec ?? 1) * 1000);
  const describeError = (type: string) =>
    t(type === 'custom' ? 'settings.changePin.mismatch' : 'signIn.fieldError.pin');

  return (
    <Page
      title={t('settings.changePin.title')}
      isScrollable
      footer={
        <>
          {problem && (
            <ErrorText
              message={t(`settings.changePin.failure.${problem.status}`, { wait: retryDelayText })}
            />
          )}
          <Button
            label={t('settings.changePin.title')}
            isBusy={form.formState.isSubmitting}
            onPress={() => submitForm()}
          />
        </>
      }
    >
      <Gutter gap={SPACING.gutter}>
        <Typography tone="secondary">{t('settings.changePin.description')}</Typography>
        {FIELD_NAMES.map(name => (
          <Controller
            key={name}
            control={form.control}
            name={name}
            render={({ field, fieldState: { error } }) => (
              <TextField
                ref={field.ref}
                label={t(`settings.changePin.${name}`)}
                value={field.value}
                onChangeText={field.onChange}
                error={error && describeError(error.type)}
                inputMode="numeric"
                secureTextEntry
              />
            )}
          />
        ))}
      </Gutter>
    </Page>
  );
}
