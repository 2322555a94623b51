import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ReadinessCheck } from '../../../features/check-readiness';
import { SPACING } from '../../../shared/config';
import { Button, Icon, ListRow, Typography, type IconName, type Tone } from '../../../shared/ui';

const STATE_APPEARANCES: Record<ReadinessCheck['state'], { icon: IconName; tone: Tone }> = {
  passed: { icon: 'check', tone: 'success' },
  failed: { icon: 'warning', tone: 'danger' },
  unknown: { icon: 'warning', tone: 'warning' },
};

export function CheckRow({
  check: { name, state },
  onFix,
}: {
  check: ReadinessCheck;
  onFix(): void;
}) {
  const { t } = useTranslation();
  const { icon, tone } = STATE_APPEARANCES[state];
  return (
    <View>
      <ListRow
        leading={<Icon name={icon} tone={tone} />}
        title={t(`readiness.check.${name}.title`)}
        titleAccessory={
          <Typography variant="smallBold" tone={tone}>
            {t(`readiness.state.${state}`)}
          </Typography>
        }
      >
        <Typography variant="meta" tone="secondary">
          {t(`readiness.check.${name}.reason`)}
        </Typography>
      </ListRow>
      {state !== 'passed' && (
        <View style={styles.action}>
          <Button variant="outline" label={t(`readiness.check.${name}.fix`)} onPress={onFix} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  action: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.md },
});
