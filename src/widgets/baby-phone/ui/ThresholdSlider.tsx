import Slider from '@react-native-community/slider';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { updateSettings } from '../../../entities/settings';
import { SIZES } from '../../../shared/config';
import { useAppDispatch } from '../../../shared/store';
import { Gutter, Typography, useTheme } from '../../../shared/ui';

const THRESHOLD_RANGE_DB = { minimumValue: 30, maximumValue: 85, step: 5 };

export function ThresholdSlider({ thresholdDb }: { thresholdDb: number }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const dispatch = useAppDispatch();
  const valueText = t('babyPhone.thresholdValue', { level: thresholdDb });
  return (
    <Gutter gap={0}>
      <View aria-hidden style={styles.labels}>
        <Typography variant="bodyMedium">{t('babyPhone.threshold')}</Typography>
        <Typography variant="bodyBold">{valueText}</Typography>
      </View>
      <Slider
        {...THRESHOLD_RANGE_DB}
        aria-label={t('babyPhone.threshold')}
        aria-valuetext={valueText}
        value={thresholdDb}
        onValueChange={babyThresholdDb => dispatch(updateSettings({ babyThresholdDb }))}
        minimumTrackTintColor={theme.foreground}
        maximumTrackTintColor={theme.fill}
        thumbTintColor={theme.foreground}
        style={styles.slider}
      />
      <Typography variant="meta" tone="secondary">
        {t('babyPhone.listener.thresholdDescription')}
      </Typography>
    </Gutter>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  slider: { height: SIZES.touchTarget, flexGrow: 0, flexBasis: SIZES.touchTarget },
});
