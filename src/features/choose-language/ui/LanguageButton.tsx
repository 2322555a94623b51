import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { SIZES, SPACING } from '../../../shared/config';
import { LANGUAGE_NAMES, matchLanguage } from '../../../shared/i18n';
import { Icon, Typography, useTheme } from '../../../shared/ui';
import { LanguageSheet } from './LanguageSheet';

export function LanguageButton() {
  const { t, i18n } = useTranslation();
  const theme = useTheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        accessibilityHint={t('common.language.title')}
        onPress={() => setIsSheetOpen(true)}
        style={({ pressed }) => [styles.button, pressed && { backgroundColor: theme.fill }]}
      >
        <Icon name="translate" tone="secondary" />
        <Typography variant="small" tone="secondary">
          {LANGUAGE_NAMES[matchLanguage(i18n.language)]}
        </Typography>
      </Pressable>
      {isSheetOpen && <LanguageSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.md,
    borderRadius: SIZES.radius,
  },
});
