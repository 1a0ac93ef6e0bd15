import type { BottomTabBarProps, BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { useState } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import {
  AppText,
  CountBadge,
  createThemedStyles,
  elevation,
  motion,
  PressableScale,
  radius,
  sizes,
  spacing,
  useBottomInset,
  useIsKeyboardVisible,
  useTheme,
} from '../design-system';

/** Pass it as `tabBar={props => <FloatingTabBar {...props} />}`, because the navigator calls tabBar as a function. */
export function FloatingTabBar({ state, descriptors, navigation }: BottomTabBarProps) {
  const styles = useStyles();
  const bottom = useBottomInset();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [trackWidth, setTrackWidth] = useState(0);

  if (isKeyboardVisible) {
    return null;
  }

  function selectTab(route: (typeof state.routes)[number], isSelected: boolean) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isSelected && !event.defaultPrevented) {
      navigation.navigate(route.name, route.params);
    }
  }

  return (
    <>
      <View style={[styles.backdrop, { height: bottom + sizes.tabBar / 2 }]} />
      <View style={[styles.bar, { bottom }]}>
        <View
          role="tablist"
          onLayout={event => setTrackWidth(event.nativeEvent.layout.width)}
          style={styles.track}
        >
          {trackWidth > 0 && (
            <Indicator index={state.index} width={trackWidth / state.routes.length} />
          )}
          {state.routes.map((route, index) => (
            <Tab
              key={route.key}
              routeName={route.name}
              options={descriptors[route.key]?.options}
              isSelected={index === state.index}
              onPress={() => selectTab(route, index === state.index)}
            />
          ))}
        </View>
      </View>
    </>
  );
}

function Indicator({ index, width }: { index: number; width: number }) {
  const styles = useStyles();
  const position = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(index * width, { duration: motion.fastMs }) }],
  }));
  return <Animated.View style={[styles.indicator, { width }, position]} />;
}

interface TabProps {
  routeName: string;
  options?: BottomTabNavigationOptions;
  isSelected: boolean;
  onPress: () => void;
}

function Tab({ routeName, options = {}, isSelected, onPress }: TabProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { title = routeName, tabBarIcon, tabBarBadge = 0 } = options;
  const badgeCount = Number(tabBarBadge);
  const color = isSelected ? 'onAction' : 'tertiary';

  return (
    <PressableScale
      role="tab"
      aria-selected={isSelected}
      aria-label={badgeCount > 0 ? `${title}, ${badgeCount} new` : title}
      onPress={onPress}
      style={styles.tab}
    >
      <View aria-hidden>
        {tabBarIcon?.({ focused: isSelected, color: colors.text[color], size: 22 })}
        <CountBadge count={badgeCount} variant="alert" style={styles.badge} />
      </View>
      <AppText
        variant="tab"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
      >
        {title}
      </AppText>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(colors => ({
  /** Hides the rows that scroll past below the bar. */
  backdrop: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: colors.background,
  },
  bar: {
    ...elevation.floating,
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    minHeight: sizes.tabBar,
    padding: 5,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.hero + 2,
    backgroundColor: colors.card,
  },
  track: { flexGrow: 1, flexDirection: 'row' },
  indicator: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: radius.card,
    backgroundColor: colors.action,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: spacing.xs,
  },
  badge: { position: 'absolute', top: -5, right: -16, minWidth: 18, minHeight: 18 },
}));
