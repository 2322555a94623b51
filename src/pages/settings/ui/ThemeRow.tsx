import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectSettings, updateSettings } from '../../../entities/settings';
import {
  getPriorityColors,
  SIZES,
  SPACING,
  THEME_IDS,
  THEMES,
  type Theme,
} from '../../../shared/config';
import { useAppDispatch } from '../../../shared/store';
import { ChoiceRow, ListRow, Sheet, useSaveGuard, useTheme } from '../../../shared/ui';

const THEME_CHOICES = ['system', ...THEME_IDS] as const;
const PREVIEW_PRIORITIES = [1, 4];

/** A miniature of the inbox in each of `themes`, side by side. */
function ThemePreview({ themes }: { themes: Theme[] }) {
  return (
    <View style={[styles.preview, { borderColor: useTheme().secondary }]}>
      {themes.map(theme => (
        <View key={theme.background} style={[styles.screen, { backgroundColor: theme.background }]}>
          {PREVIEW_PRIORITIES.map(priority => (
            <View key={priority} style={styles.row}>
              <View
                style={[styles.disc, { backgroundColor: getPriorityColors(theme, priority).fill }]}
              />
              <View style={styles.lines}>
                <View style={[styles.title, { backgroundColor: theme.foreground }]} />
                <View style={[styles.subtitle, { backgroundColor: theme.secondary }]} />
              </View>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

export function ThemeRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const guardSave = useSaveGuard();
  const selectedChoice = useSelector(selectSettings).theme;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="theme"
        title={t('settings.theme.title')}
        value={t(`settings.theme.${selectedChoice}`)}
        hasChevron
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t('settings.theme.title')} onClose={() => setIsSheetOpen(false)}>
          {THEME_CHOICES.map(theme => (
            <ChoiceRow
              key={theme}
              leading={
                <ThemePreview
                  themes={theme === 'system' ? [THEMES.light, THEMES.dark] : [THEMES[theme]]}
                />
              }
              title={t(`settings.theme.${theme}`)}
              isChecked={theme === selectedChoice}
              onPress={() => guardSave(dispatch(updateSettings({ theme })))}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  preview: {
    flexDirection: 'row',
    width: 88,
    borderWidth: SIZES.borderWidth,
    borderRadius: SIZES.radius,
    overflow: 'hidden',
  },
  screen: { flex: 1, gap: 6, padding: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  disc: { width: 10, height: 10, borderRadius: 5 },
  lines: { flex: 1, gap: 2 },
  title: { height: 4 },
  subtitle: { height: 2, width: '60%' },
});
