import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sendSos, SOS_HOLD_MS } from '../../../features/protect-lone-worker';
import { ALERT_COLOR, ON_ALERT_COLOR, SIZES, SPACING, THEMES } from '../../../shared/config';
import { blendColors, combineUnsubscribes, type Unsubscribe } from '../../../shared/lib';
import { useDevice } from '../../../shared/store';
import { RaisedPressable, Title, Typography, useTheme } from '../../../shared/ui';
import { useWorkerAction } from '../lib/useWorkerAction';

const STEP_MS = 100;
const HAPTIC_INTERVAL_MS = 500;
/** A shaking hand can slide this far off the button without cancelling the hold. */
const RETENTION_OFFSET = 80;
const PROGRESS_COLOR = blendColors(THEMES.dark.background, ALERT_COLOR, 0.45);

/** Calls `onComplete` after an uninterrupted hold. `heldMs` is undefined while released. */
function useHold(onComplete: () => void) {
  const { clock, haptics } = useDevice();
  const [heldMs, setHeldMs] = useState<number>();
  const cancelTimersRef = useRef<Unsubscribe>(undefined);
  useEffect(() => () => cancelTimersRef.current?.(), []);

  function endHold() {
    cancelTimersRef.current?.();
    setHeldMs(undefined);
  }

  function handleStep(elapsedMs: number) {
    if (elapsedMs < SOS_HOLD_MS) {
      setHeldMs(elapsedMs);
      if (elapsedMs % HAPTIC_INTERVAL_MS === 0) haptics.play('impact');
      return;
    }
    endHold();
    haptics.play('warning');
    onComplete();
  }

  function startHold() {
    endHold();
    handleStep(0);
    const stepsMs = Array.from(
      { length: SOS_HOLD_MS / STEP_MS },
      (_, index) => (index + 1) * STEP_MS,
    );
    cancelTimersRef.current = combineUnsubscribes(
      ...stepsMs.map(stepMs => clock.setTimer(stepMs, () => handleStep(stepMs))),
    );
  }

  return { heldMs, startHold, endHold };
}

export function SosButton() {
  const { t } = useTranslation();
  const theme = useTheme();
  const runAction = useWorkerAction();
  const { heldMs, startHold, endHold } = useHold(() => runAction(sendSos()));
  const isOnAlertColor = theme.background === ALERT_COLOR;
  return (
    <RaisedPressable
      aria-label={t('loneWorker.sos.label')}
      accessibilityHint={t('loneWorker.sos.hint')}
      // Switch and voice control cannot hold a button.
      accessibilityActions={[{ name: 'sendSos', label: t('loneWorker.sos.sendNow') }]}
      onAccessibilityAction={() => runAction(sendSos())}
      pressRetentionOffset={RETENTION_OFFSET}
      onPressIn={startHold}
      onPressOut={endHold}
      faceColor={ALERT_COLOR}
      borderColor={isOnAlertColor ? ON_ALERT_COLOR : ALERT_COLOR}
      shadowColor={blendColors(
        isOnAlertColor ? ON_ALERT_COLOR : ALERT_COLOR,
        theme.background,
        0.45,
      )}
      faceStyle={styles.face}
    >
      <View style={[styles.progress, { width: `${(100 * (heldMs ?? 0)) / SOS_HOLD_MS}%` }]} />
      <Title text={t('loneWorker.sos.label')} size={24} tone="onAlert" isCentered />
      <Typography variant="smallBold" tone="onAlert" isCentered>
        {heldMs === undefined
          ? t('loneWorker.sos.hint')
          : t('loneWorker.sos.holding', { seconds: Math.ceil((SOS_HOLD_MS - heldMs) / 1000) })}
      </Typography>
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  face: { minHeight: SIZES.button, paddingVertical: SPACING.md, overflow: 'hidden' },
  progress: { position: 'absolute', top: 0, bottom: 0, left: 0, backgroundColor: PROGRESS_COLOR },
});
