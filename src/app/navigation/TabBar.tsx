import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Pressable, StyleSheet, View } from 'react-native';
import { ALERT_COLOR, SIZES, SPACING } from '../../shared/config';
import { useDevice } from '../../shared/store';
import { Typography, useIsKeyboardVisible, useTheme } from '../../shared/ui';

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const theme = useTheme();
  const { haptics } = useDevice();
  if (useIsKeyboardVisible()) return null;

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const { title, tabBarIcon, tabBarBadge } = descriptors[route.key]?.options ?? {};
        const focused = index === state.index;
        const color = focused ? theme.foreground : theme.secondary;
        return (
          <Pressable
            key={route.key}
            role="tab"
            aria-label={title}
            aria-valuetext={tabBarBadge ? String(tabBarBadge) : undefined}
            aria-selected={focused}
            onPress={() => {
              haptics.play('selection');
              navigation.navigate(route.name);
            }}
            style={({ pressed }) => [styles.tab, pressed && { backgroundColor: theme.faintFill }]}
          >
            <View>
              {tabBarIcon?.({ focused, color, size: 28 })}
              {tabBarBadge ? (
                <View style={styles.badge}>
                  <Typography variant="metaBold" tone="onAlert" allowFontScaling={false}>
                    {tabBarBadge}
                  </Typography>
                </View>
              ) : null}
            </View>
            <Typography
              variant={focused ? 'metaBold' : 'meta'}
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.2}
              style={styles.label}
            >
              {title}
            </Typography>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', justifyContent: 'center' },
  tab: {
    flex: 1,
    maxWidth: 140,
    alignItems: 'center',
    gap: 2,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
    borderRadius: SIZES.radius,
  },
  badge: {
    position: 'absolute',
    top: -6,
    left: 18,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: 9,
    backgroundColor: ALERT_COLOR,
  },
  label: { fontSize: 11 },
});
