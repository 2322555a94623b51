import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { useSelector } from 'react-redux';
import { selectSystems } from '../../../entities/system';
import { LanguageButton } from '../../../features/choose-language';
import { SPACING } from '../../../shared/config';
import { formatDuration } from '../../../shared/i18n';
import { useServices } from '../../../shared/store';
import {
  Button,
  ErrorText,
  Gutter,
  Icon,
  IconButton,
  Page,
  Title,
  Typography,
  useIsShortWindow,
} from '../../../shared/ui';
import { useSignInForm, type SignInProblem } from '../model/useSignInForm';
import { SignInField } from './SignInField';

interface SignInScreenProps {
  /** The address from a set-up link. */
  address?: string;
  /** Switches this system's user, instead of adding a system. */
  replacedSystemId?: string;
  onSignedIn?(): void;
}

function ProblemMessage({ problem: { status, retryAfterSec = 1 } }: { problem: SignInProblem }) {
  const { t } = useTranslation();
  return (
    <View style={styles.problem}>
      <ErrorText message={t(`signIn.failure.${status}`)} />
      <Typography variant="small" tone="secondary" style={styles.advice}>
        {t(`signIn.advice.${status}`, { wait: formatDuration(t, retryAfterSec * 1000) })}
      </Typography>
    </View>
  );
}

export function SignInScreen({ address, replacedSystemId, onSignedIn }: SignInScreenProps) {
  const { t } = useTranslation();
  const { api } = useServices();
  const replacedSystem = useSelector(selectSystems).find(({ id }) => id === replacedSystemId);
  // The server in use, because the one that the previous user signed in at may be down.
  const addressInUse =
    replacedSystem && (api.getSource(replacedSystem.id, '')?.uri ?? replacedSystem.signInUrl);
  const { form, problem, submitForm } = useSignInForm(
    addressInUse ?? address,
    onSignedIn,
    replacedSystem,
  );
  const [isPinVisible, setIsPinVisible] = useState(false);
  const [hasEnrolmentField, setHasEnrolmentField] = useState(false);
  if (problem?.status === 'enrolmentRequired' && !hasEnrolmentField) setHasEnrolmentField(true);
  const isShortWindow = useIsShortWindow();
  const scrollViewRef = useRef<ScrollView>(null);
  const { control } = form;

  return (
    <Page
      isScrollable
      scrollViewRef={scrollViewRef}
      headerActions={<LanguageButton />}
      footer={
        <Button
          label={t('signIn.submit')}
          isBusy={form.formState.isSubmitting}
          onPress={() => submitForm()}
        />
      }
    >
      <Gutter gap={SPACING.gutter}>
        <View style={styles.brand}>
          {!isShortWindow && <Icon name="megaphone" size={64} tone="danger" />}
          <Title text={t('common.appName')} size={32} />
          <Typography tone="secondary">
            {replacedSystem
              ? t('settings.switchUser.introduction', { name: replacedSystem.user.name })
              : t('signIn.introduction')}
          </Typography>
        </View>
        {!replacedSystem && (
          <SignInField
            control={control}
            name="address"
            placeholder={t('signIn.addressExample')}
            inputMode="url"
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('username')}
          />
        )}
        <SignInField
          control={control}
          name="username"
          autoComplete="username"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('pin')}
        />
        <SignInField
          control={control}
          name="pin"
          inputMode="numeric"
          secureTextEntry={!isPinVisible}
          enterKeyHint="go"
          onSubmitEditing={() => submitForm()}
          trailing={
            <IconButton
              icon={isPinVisible ? 'eyeOff' : 'eye'}
              label={t(isPinVisible ? 'signIn.hidePin' : 'signIn.showPin')}
              onPress={() => setIsPinVisible(!isPinVisible)}
            />
          }
        />
        {hasEnrolmentField && <SignInField control={control} name="enrolmentCode" autoFocus />}
        {problem && (
          <View onLayout={() => scrollViewRef.current?.scrollToEnd()}>
            <ProblemMessage problem={problem} />
          </View>
        )}
      </Gutter>
    </Page>
  );
}

const styles = StyleSheet.create({
  brand: { gap: SPACING.sm, marginBottom: SPACING.md },
  problem: { gap: 2 },
  advice: { marginLeft: 28 },
});
