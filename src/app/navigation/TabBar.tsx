import type { BottomTabBarProps, BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { ALERT_COLOR, SIZES, SPACING } from '../../shared/config';
import { useDevice } from '../../shared/store';
import { Typography, useIsKeyboardVisible, useTheme } from '../../shared/ui';
import type { RootState } from '../runtime';
import { selectTabBadgeCount } from './selectTabBadgeCount';

interface TabProps {
  routeName: string;
  options?: BottomTabNavigationOptions;
  isFocused: boolean;
  onPress(): void;
}

/** Selects its own badge, because a change of `tabBarBadge` would render the whole navigator. */
function Tab({ routeName, options = {}, isFocused, onPress }: TabProps) {
  const theme = useTheme();
  const { haptics } = useDevice();
  const badgeCount = useSelector((state: RootState) => selectTabBadgeCount(state, routeName));
  const { title, tabBarIcon } = options;
  const color = isFocused ? theme.foreground : theme.secondary;
  return (
    <Pressable
      role="tab"
      aria-label={title}
      aria-valuetext={badgeCount ? String(badgeCount) : undefined}
      aria-selected={isFocused}
      onPress={() => {
        haptics.play('selection');
        onPress();
      }}
      style={({ pressed }) => [styles.tab, pressed && { backgroundColor: theme.faintFill }]}
    >
      <View>
        {tabBarIcon?.({ focused: isFocused, color, size: 28 })}
        {badgeCount ? (
          <View style={styles.badge}>
            <Typography variant="metaBold" tone="onAlert" allowFontScaling={false}>
              {badgeCount}
            </Typography>
          </View>
        ) : null}
      </View>
      <Typography
        variant={isFocused ? 'metaBold' : 'meta'}
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.1}
        style={styles.label}
      >
        {title}
      </Typography>
    </Pressable>
  );
}

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  if (useIsKeyboardVisible()) return null;

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, index) => (
        <Tab
          key={key}
          routeName={name}
          options={descriptors[key]?.options}
          isFocused={index === state.index}
          onPress={() => navigation.navigate(name)}
        />
      ))}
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
  label: { fontSize: 11, letterSpacing: -0.3 },
});
