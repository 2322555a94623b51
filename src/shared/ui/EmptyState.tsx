import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../config';
import { BusyIndicator } from './BusyIndicator';
import { Button } from './Button';
import { Disc } from './Disc';
import type { IconName } from './Icon';
import { useIsShortWindow } from './layout';
import { Typography } from './Typography';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  description?: string;
  action?: { label: string; onPress(): void };
}

/** Fills a screen that has nothing to list: empty, filtered out, failed or not permitted. */
export function EmptyState({ icon, title, description, action }: EmptyStateProps) {
  const isShortWindow = useIsShortWindow();
  return (
    <ScrollView contentContainerStyle={styles.container} keyboardShouldPersistTaps="handled">
      <Disc icon={icon} size={isShortWindow ? 72 : 112} />
      <Typography role="heading" variant="bodyBold" isCentered style={styles.title}>
        {title}
      </Typography>
      {description ? (
        <Typography variant="small" tone="secondary" isCentered style={styles.description}>
          {description}
        </Typography>
      ) : null}
      {action && (
        <View style={styles.action}>
          <Button variant="outline" {...action} />
        </View>
      )}
    </ScrollView>
  );
}

export function LoadingState() {
  const { t } = useTranslation();
  return (
    <View accessible aria-busy aria-label={t('common.loading')} style={styles.container}>
      <BusyIndicator />
      <Typography variant="small" tone="secondary">
        {t('common.loading')}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
  },
  title: { marginTop: SPACING.sm },
  description: { maxWidth: 340 },
  action: { marginTop: SPACING.md, minWidth: 200 },
});
