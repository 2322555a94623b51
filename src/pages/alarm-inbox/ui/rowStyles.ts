import { StyleSheet } from 'react-native';
import { SPACING } from '../../../shared/config';

export const rowStyles = StyleSheet.create({
  priorityBar: { position: 'absolute', left: 0, top: 10, bottom: 10, width: 6 },
  text: { flex: 1 },
  titleLine: { flexDirection: 'row', gap: SPACING.sm },
  age: { flexShrink: 0, lineHeight: 22 },
  statusLine: { flexDirection: 'row', alignItems: 'center', gap: 6, marginTop: SPACING.xs },
});
