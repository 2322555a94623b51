import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import type { ConnectionsState, SystemsState } from '../../../entities/system';
import { SIZES } from '../../../shared/config';
import { StatusLine } from '../../../shared/ui';
import { selectConnectionSummary } from '../lib/connectionSummary';

/** `Primary · Wi-Fi`. It opens Servers. */
export function ConnectionLine() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { label, tone } = useSelector(
    (state: SystemsState & ConnectionsState) => selectConnectionSummary(state, t),
    shallowEqual,
  );
  return (
    <Pressable
      role="button"
      accessibilityHint={t('connection.line.hint')}
      onPress={() => navigation.navigate('Servers')}
      style={({ pressed }) => [styles.line, pressed && styles.pressed]}
    >
      <StatusLine label={label} tone={tone} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  line: { flexShrink: 1, justifyContent: 'center', minHeight: SIZES.touchTarget },
  pressed: { opacity: 0.6 },
});
