import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import type { AlarmView } from '../../../entities/alarm';
import {
  selectIsSilenced,
  SILENCE_DURATION_MS,
  silenceAlarms,
  type AnnunciationState,
} from '../../../features/annunciate-alarm';
import { SIZES, SPACING } from '../../../shared/config';
import { useAppDispatch } from '../../../shared/store';
import { Icon, Typography } from '../../../shared/ui';

export function SilenceButton({ alarm }: { alarm: AlarmView }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isSilenced = useSelector((state: AnnunciationState) => selectIsSilenced(state, alarm));
  return (
    <Pressable
      role="button"
      disabled={isSilenced}
      onPress={() => dispatch(silenceAlarms())}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Icon name={isSilenced ? 'sleepingBell' : 'mutedBell'} size={22} />
      <Typography variant={isSilenced ? 'body' : 'bodyBold'} style={styles.label}>
        {isSilenced
          ? t('annunciation.silenced')
          : t('annunciation.silenceFor', { seconds: SILENCE_DURATION_MS / 1000 })}
      </Typography>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.touchTarget,
  },
  label: { flexShrink: 1 },
  pressed: { opacity: 0.6 },
});
