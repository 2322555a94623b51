import { StyleSheet, View } from 'react-native';
import { SCRIM_COLOR, SPACING } from '../../../shared/config';
import { BusyIndicator, Button, Icon, Typography, type IconName } from '../../../shared/ui';

interface VideoMessageProps {
  title?: string;
  description?: string;
  icon?: IconName;
  isBusy?: boolean;
  action?: { label: string; icon?: IconName; onPress(): void };
}

/** Dims the picture and says why it is not live. It is in the flow, so large text grows the frame. */
export function VideoMessage({ title, description, icon, isBusy, action }: VideoMessageProps) {
  return (
    <View aria-live="polite" style={styles.message}>
      {isBusy && <BusyIndicator />}
      {icon && <Icon name={icon} size={32} />}
      {title && (
        <Typography variant="smallBold" isCentered>
          {title}
        </Typography>
      )}
      {description && (
        <Typography variant="meta" tone="secondary" isCentered>
          {description}
        </Typography>
      )}
      {action && (
        <View style={styles.action}>
          <Button variant="outline" {...action} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  message: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    backgroundColor: SCRIM_COLOR,
  },
  action: { marginTop: SPACING.xs, minWidth: 216 },
});
