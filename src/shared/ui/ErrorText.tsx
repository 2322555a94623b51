import { StyleSheet, View } from 'react-native';
import { SPACING } from '../config';
import { Icon } from './Icon';
import { Typography } from './Typography';
import { useLiveRegion } from './useLiveRegion';

export function ErrorText({ message }: { message: string }) {
  useLiveRegion(message);
  return (
    <View accessible role="alert" aria-live="polite" style={styles.row}>
      <Icon name="warning" size={20} tone="danger" />
      <Typography variant="smallBold" tone="danger" style={styles.message}>
        {message}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  message: { flexShrink: 1, minWidth: 0 },
});
