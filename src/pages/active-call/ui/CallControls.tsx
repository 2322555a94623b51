import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { callControlsChanged, type Call } from '../../../entities/call';
import { SIZES, SPACING } from '../../../shared/config';
import { useAppDispatch, useDevice } from '../../../shared/store';
import { Disc, Typography, useTheme, type IconName } from '../../../shared/ui';

interface ControlProps {
  icon: IconName;
  label: string;
  isOn: boolean;
  isDisabled?: boolean;
  onToggle(): void;
}

function Control({ icon, label, isOn, isDisabled, onToggle }: ControlProps) {
  const theme = useTheme();
  const { haptics } = useDevice();
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => {
        haptics.play('selection');
        onToggle();
      }}
      style={({ pressed }) => [
        styles.control,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    >
      <Disc
        icon={icon}
        size={SIZES.button}
        fillColor={isOn ? theme.foreground : undefined}
        contentColor={isOn ? theme.background : undefined}
      />
      <Typography variant="meta" isCentered maxFontSizeMultiplier={1.1}>
        {label}
      </Typography>
    </Pressable>
  );
}

interface CallControlsProps {
  call: Call;
  isKeypadOpen: boolean;
  onToggleKeypad(): void;
}

export function CallControls({ call, isKeypadOpen, onToggleKeypad }: CallControlsProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isMuted, isSpeakerOn, isHeld } = call;
  const isAwaitingAnswer = call.connectedAtMs === undefined;
  return (
    <View style={styles.row}>
      <Control
        icon="micOff"
        label={t('calls.actions.mute')}
        isOn={isMuted}
        onToggle={() => dispatch(callControlsChanged({ isMuted: !isMuted }))}
      />
      <Control
        icon="keypad"
        label={t('calls.actions.keypad')}
        isOn={isKeypadOpen}
        isDisabled={isAwaitingAnswer}
        onToggle={onToggleKeypad}
      />
      <Control
        icon="speaker"
        label={t('calls.actions.speaker')}
        isOn={isSpeakerOn}
        onToggle={() => dispatch(callControlsChanged({ isSpeakerOn: !isSpeakerOn }))}
      />
      <Control
        icon="pause"
        label={t('calls.actions.hold')}
        isOn={isHeld}
        isDisabled={isAwaitingAnswer}
        onToggle={() => dispatch(callControlsChanged({ isHeld: !isHeld }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  control: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.4 },
});
