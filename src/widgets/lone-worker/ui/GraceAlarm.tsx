import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard, StatusBar, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import {
  checkIn,
  getPhaseStarts,
  selectIsInGrace,
  selectTimer,
} from '../../../features/protect-lone-worker';
import { createPriorityTheme, SIZES, SPACING } from '../../../shared/config';
import {
  Button,
  EdgedScrollView,
  Icon,
  LimitedFontScale,
  ThemeContext,
  Title,
  Typography,
  useBackButton,
  useIsShortWindow,
} from '../../../shared/ui';
import { useWorkerAction } from '../lib/useWorkerAction';
import { Countdown } from './Countdown';
import { SosButton } from './SosButton';

const GRACE_THEME = createPriorityTheme(1);

/** Fills the screen between a missed check-in and the emergency. */
export function GraceAlarm() {
  const { t } = useTranslation();
  const timer = useSelector(selectTimer);
  const runAction = useWorkerAction();
  const isShortWindow = useIsShortWindow();
  const title = t('loneWorker.grace.title');

  useBackButton(true, () => undefined);
  useEffect(() => {
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  if (!timer) return null;
  return (
    <ThemeContext value={GRACE_THEME}>
      <StatusBar barStyle="light-content" />
      <SafeAreaView role="alertdialog" aria-modal aria-label={title} style={styles.screen}>
        <EdgedScrollView contentContainerStyle={[styles.column, styles.summary]}>
          {!isShortWindow && <Icon name="stopwatch" size={96} />}
          <Title text={title} size={24} isCentered />
          <Countdown
            deadlineMonotonicMs={getPhaseStarts(timer).expired}
            durationMs={timer.graceMs}
          />
          <Typography variant="bodyMedium" isCentered>
            {t('loneWorker.grace.description')}
          </Typography>
        </EdgedScrollView>
        <View style={styles.column}>
          <Button
            icon="check"
            label={t('loneWorker.checkIn')}
            onPress={() => runAction(checkIn())}
          />
          <LimitedFontScale>
            <SosButton />
          </LimitedFontScale>
        </View>
      </SafeAreaView>
    </ThemeContext>
  );
}

/** Covers `children` with the grace alarm while it is due. */
export function GraceAlarmLayer({ children }: { children: ReactNode }) {
  const isInGrace = useSelector(selectIsInGrace);
  return (
    <>
      <View aria-hidden={isInGrace} collapsable={false} style={styles.fill}>
        {children}
      </View>
      {isInGrace && <GraceAlarm />}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  screen: { position: 'absolute', inset: 0, backgroundColor: GRACE_THEME.background },
  column: {
    width: '100%',
    maxWidth: SIZES.contentWidth,
    alignSelf: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.lg,
  },
  summary: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
