import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { HapticPressable } from '@/components/ui/HapticPressable';
import { colors, sizes, spacing, toneColors, topDivider } from '@/constants/theme';

/** A Material 3 navigation bar whose height follows the system text size. */
export function MaterialTabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  function selectTab(route: { key: string; name: string }, isSelected: boolean): void {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const { title, tabBarIcon } = descriptors[route.key]?.options ?? {};
        const isSelected = index === state.index;
        const color = isSelected ? colors.primaryAction : colors.secondaryText;
        return (
          <HapticPressable
            key={route.key}
            role="tab"
            aria-label={title}
            aria-selected={isSelected}
            onPress={() => selectTab(route, isSelected)}
            style={styles.tab}
          >
            <View style={styles.iconFrame}>
              {isSelected && <View style={styles.indicator} />}
              {tabBarIcon?.({ focused: isSelected, color, size: sizes.largeIcon })}
            </View>
            <AppText
              variant="badge"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              style={{ color }}
            >
              {title}
            </AppText>
          </HapticPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { ...topDivider, flexDirection: 'row', backgroundColor: colors.navigationBar },
  tab: { flex: 1, alignItems: 'center', gap: spacing.tiny, paddingVertical: spacing.small },
  iconFrame: { width: 60, height: 32, alignItems: 'center', justifyContent: 'center' },
  indicator: {
    ...StyleSheet.absoluteFill,
    borderRadius: 16,
    backgroundColor: toneColors.accent.background,
  },
});
