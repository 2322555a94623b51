import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { voiceControlsChanged, type VoiceSessionState } from '../../../entities/voice-room';
import { SIZES, SPACING } from '../../../shared/config';
import { blendColors } from '../../../shared/lib';
import { useAppDispatch } from '../../../shared/store';
import { Icon, RaisedPressable, Typography, useTheme } from '../../../shared/ui';

const DIAMETER = 180;
const MIN_WINDOW_HEIGHT_FOR_DISC = 700;
/** A thumb drifts while its owner walks. */
const PRESS_RETENTION_OFFSET = 80;

function getLabelKey({ controls, status }: VoiceSessionState) {
  if (controls.isMicrophoneLatched) return 'voice.button.microphoneOpen';
  if (status.isTransmitting) return 'voice.button.talking';
  if (status.floor === 'requesting') return 'voice.button.waiting';
  return status.floor === 'busy' && controls.isPressed ? 'voice.button.busy' : 'voice.button.hold';
}

/** Hold to talk. A screen reader cannot hold, so its activation starts and stops instead. */
export function TalkButton({ session }: { session: VoiceSessionState }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const dispatch = useAppDispatch();
  const { height, fontScale } = useWindowDimensions();
  const { target, controls, status } = session;
  const { kind } = target;

  const setPressed = (isPressed: boolean) =>
    dispatch(voiceControlsChanged({ kind, changes: { isPressed } }));
  useEffect(
    () => () => void dispatch(voiceControlsChanged({ kind, changes: { isPressed: false } })),
    [dispatch, kind],
  );

  const isTalking = status.isTransmitting || status.floor === 'requesting';
  function togglePress() {
    // After a refusal or the time limit, the earlier activation is still recorded as a press.
    setPressed(false);
    if (!isTalking) setPressed(true);
  }

  const isDisc = height / fontScale >= MIN_WINDOW_HEIGHT_FOR_DISC;
  const isDisabled = !status.room;
  const idleColor = isDisabled ? theme.fill : theme.foreground;
  const faceColor = status.isTransmitting ? theme.success : idleColor;
  const contentColor = isDisabled ? theme.secondary : theme.background;
  const label = t(getLabelKey(session));
  return (
    <RaisedPressable
      aria-label={label}
      accessibilityHint={t(isTalking ? 'voice.button.stopHint' : 'voice.button.startHint')}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={togglePress}
      onAccessibilityTap={togglePress}
      disabled={isDisabled && !controls.isPressed}
      pressRetentionOffset={PRESS_RETENTION_OFFSET}
      onPressIn={() => setPressed(true)}
      onPressOut={() => setPressed(false)}
      faceColor={faceColor}
      borderColor={faceColor}
      shadowColor={blendColors(faceColor, theme.background, 0.45)}
      radius={isDisc ? DIAMETER / 2 : SIZES.radius}
      style={isDisc && styles.discContainer}
      faceStyle={[styles.face, isDisc ? styles.disc : styles.bar]}
    >
      <Icon name="microphone" size={isDisc ? 60 : 32} color={contentColor} />
      <Typography
        variant="bodyBold"
        color={contentColor}
        isCentered
        selectable={false}
        style={styles.label}
      >
        {label}
      </Typography>
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  face: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  discContainer: { alignSelf: 'center', marginBottom: SPACING.md },
  disc: { width: DIAMETER, height: DIAMETER },
  bar: { flexDirection: 'row', minHeight: 72 },
  label: { flexShrink: 1 },
});
