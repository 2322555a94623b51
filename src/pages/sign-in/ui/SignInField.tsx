import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { SignInInput } from '../../../features/sign-in';
import { TextField, type TextFieldProps } from '../../../shared/ui';

type SignInFields = Omit<SignInInput, 'isCleartextConfirmed'>;

interface SignInFieldProps extends Omit<TextFieldProps, 'label'> {
  control: Control<SignInFields>;
  name: keyof SignInFields;
}

export function SignInField({ control, name, ...fieldProps }: SignInFieldProps) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      label={t(`signIn.${name}`)}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error && t(`signIn.fieldError.${name}`)}
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
