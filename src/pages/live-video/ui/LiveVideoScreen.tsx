import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING, THEMES } from '../../../shared/config';
import type { StackRoutes } from '../../../shared/navigation';
import { IconButton, LimitedFontScale, ThemeContext, Typography } from '../../../shared/ui';
import { LiveVideo } from '../../../widgets/live-video';

/** A screen and not the player's own full-screen mode, which would hide an incoming alarm. */
export function LiveVideoScreen({ url, location }: StackRoutes['LiveVideo']) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <ThemeContext value={THEMES.dark}>
      <View style={[styles.fill, { paddingBottom: insets.bottom }]}>
        <View style={styles.header}>
          <LimitedFontScale>
            <Typography role="heading" variant="bodyBold" numberOfLines={2} style={styles.fill}>
              {location || t('building.video.title')}
            </Typography>
          </LimitedFontScale>
          <IconButton
            icon="close"
            label={t('building.video.exitFullScreen')}
            onPress={() => navigation.goBack()}
          />
        </View>
        <LiveVideo url={url} autoplay="always" style={styles.fill} />
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, backgroundColor: THEMES.dark.background },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.gutter,
    paddingRight: SPACING.sm,
  },
});
