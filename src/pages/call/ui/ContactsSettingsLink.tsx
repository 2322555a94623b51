import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { openContactsSettings } from '../../../features/sync-contacts';
import { SIZES, SPACING } from '../../../shared/config';
import { useAppDispatch } from '../../../shared/store';
import { Typography, useTheme } from '../../../shared/ui';

/** A header action, for a window in which `ContactsAccessNotice` is scrolled out of view. */
export function ContactsSettingsLink() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const theme = useTheme();
  return (
    <Pressable
      role="link"
      onPress={() => dispatch(openContactsSettings())}
      style={({ pressed }) => [styles.link, pressed && { backgroundColor: theme.fill }]}
    >
      <Typography
        variant="metaBold"
        tone="warning"
        maxFontSizeMultiplier={1.1}
        style={styles.label}
      >
        {t('calls.access.denied.title')}
      </Typography>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  link: {
    justifyContent: 'center',
    minHeight: SIZES.touchTarget,
    maxWidth: 180,
    paddingHorizontal: SPACING.md,
    borderRadius: SIZES.radius,
  },
  label: { textAlign: 'right', textDecorationLine: 'underline' },
});
