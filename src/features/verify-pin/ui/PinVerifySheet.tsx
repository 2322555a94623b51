import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectSystem, type SystemsState } from '../../../entities/system';
import { SIZES, SPACING } from '../../../shared/config';
import { formatTimer } from '../../../shared/lib';
import { useAppDispatch, useClockValue, useDevice } from '../../../shared/store';
import {
  Button,
  ButtonRow,
  Gutter,
  Keypad,
  KeypadGap,
  KeypadKey,
  LimitedFontScale,
  Sheet,
  Typography,
  useLiveRegion,
  useTheme,
} from '../../../shared/ui';
import { getRemainingLockMs, MAX_FAILURE_COUNT } from '../model/pinLock';
import {
  selectPinLock,
  selectVerificationRequest,
  verificationEnded,
  type VerificationRequest,
} from '../model/pinSlice';
import { submitBiometrics, submitPin } from '../model/verifyIdentity';

const MIN_PIN_LENGTH = 4;
const MAX_PIN_LENGTH = 6;

function PinSquares({ digitCount }: { digitCount: number }) {
  const { t } = useTranslation();
  const { foreground } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={t('pin.digitCount', { count: digitCount })}
      style={styles.squares}
    >
      {Array.from({ length: Math.max(MIN_PIN_LENGTH, digitCount) }, (_, index) => (
        <View
          key={index}
          style={[
            styles.square,
            { borderColor: foreground },
            index < digitCount && { backgroundColor: foreground },
          ]}
        />
      ))}
    </View>
  );
}

function PinEntrySheet({ request }: { request: VerificationRequest }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { biometrics, clock, crashReporter } = useDevice();
  const system = useSelector((state: SystemsState) => selectSystem(state, request.systemId));
  const lock = useSelector(selectPinLock);
  const lockSeconds = useClockValue(() =>
    Math.ceil(getRemainingLockMs(lock, clock.getMonotonicMs()) / 1000),
  );
  const [pin, setPin] = useState('');
  const [hasBiometrics, setHasBiometrics] = useState(false);
  const [isVerifierUnavailable, setIsVerifierUnavailable] = useState(false);
  const isLocked = lockSeconds > 0;

  useEffect(() => {
    biometrics.isAvailable().then(setHasBiometrics, crashReporter.reportError);
  }, [biometrics, crashReporter]);

  function getErrorMessage(): string {
    if (isVerifierUnavailable) return t('pin.unavailable');
    if (isLocked) return t('pin.locked', { time: formatTimer(lockSeconds * 1000) });
    return lock.failureCount > 0
      ? t('pin.wrongPin', { count: MAX_FAILURE_COUNT - lock.failureCount })
      : '';
  }

  function confirmPin() {
    setPin('');
    dispatch(submitPin(pin)).catch((error: unknown) => {
      crashReporter.reportError(error);
      setIsVerifierUnavailable(true);
    });
  }

  const errorMessage = getErrorMessage();
  useLiveRegion(errorMessage);
  const cancelVerification = () => dispatch(verificationEnded(undefined));
  const renderDigit = (digit: string) => (
    <KeypadKey
      key={digit}
      label={digit}
      isDisabled={isLocked}
      onPress={() => setPin(current => (current + digit).slice(0, MAX_PIN_LENGTH))}
    />
  );

  return (
    <Sheet
      title={t('pin.title')}
      description={t('pin.description', { name: system?.user.name })}
      onClose={cancelVerification}
    >
      <LimitedFontScale>
        <Gutter gap={SPACING.md}>
          {request.subject ? (
            <Typography variant="smallBold" isCentered numberOfLines={2}>
              {request.subject}
            </Typography>
          ) : null}
          <PinSquares digitCount={pin.length} />
          <Typography
            role="alert"
            aria-live="polite"
            variant="smallBold"
            tone="danger"
            isCentered
            style={styles.error}
          >
            {errorMessage}
          </Typography>
          <Keypad>
            {[...'123456789'].map(renderDigit)}
            {hasBiometrics && system?.profile.isBiometricsAllowed ? (
              <KeypadKey
                icon="fingerprint"
                label={t('pin.useBiometrics')}
                isDisabled={isLocked}
                onPress={() => dispatch(submitBiometrics())}
              />
            ) : (
              <KeypadGap />
            )}
            {renderDigit('0')}
            <KeypadKey
              icon="backspace"
              label={t('pin.deleteDigit')}
              isDisabled={isLocked}
              onPress={() => setPin(current => current.slice(0, -1))}
            />
          </Keypad>
          <ButtonRow>
            <Button variant="outline" label={t('common.cancel')} onPress={cancelVerification} />
            <Button
              label={t('pin.confirm')}
              isDisabled={isLocked || pin.length < MIN_PIN_LENGTH}
              onPress={confirmPin}
            />
          </ButtonRow>
        </Gutter>
      </LimitedFontScale>
    </Sheet>
  );
}

/** Shows PIN Verify while `verifyIdentity` is waiting. */
export function PinVerifySheet() {
  const request = useSelector(selectVerificationRequest);
  return request && <PinEntrySheet request={request} />;
}

const styles = StyleSheet.create({
  squares: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.md },
  square: { width: 18, height: 18, borderWidth: SIZES.borderWidth },
  error: { minHeight: 20 },
});
