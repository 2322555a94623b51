import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ApiSchemas } from '../../../shared/api';
import { SIZES, SPACING } from '../../../shared/config';
import { Typography, useTheme } from '../../../shared/ui';

/** Where to go, in large type: the lift's car and floor, or the intrusion zone. */
export function PlantFacts({ plant: { lift, zone } }: { plant: ApiSchemas['PlantDetails'] }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const facts = [
    { label: t('building.lift.car'), value: lift?.car },
    { label: t('building.lift.floor'), value: lift?.floor },
    { label: t('building.zone'), value: zone },
  ].filter(fact => fact.value);
  if (facts.length === 0) return null;

  return (
    <View style={styles.row}>
      {facts.map(({ label, value }) => (
        <View key={label} accessible style={[styles.fact, { backgroundColor: theme.faintFill }]}>
          <Typography variant="metaBold" tone="secondary" style={styles.label}>
            {label}
          </Typography>
          <Typography variant="headline">{value}</Typography>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.lg,
  },
  fact: { flex: 1, padding: SPACING.md, borderRadius: SIZES.radius },
  label: { textTransform: 'uppercase' },
});
