import { Tabs } from 'expo-router/js-tabs';
import { NativeTabs } from 'expo-router/unstable-native-tabs';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { MaterialTabBar } from '@/components/shell/MaterialTabBar';
import { Icon } from '@/components/ui/Icon';
import { ICONS } from '@/components/ui/icons';
import { colors } from '@/constants/theme';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

/** Each is a route directory, an icon name and a key in `shell.tabs`. */
const TAB_NAMES = ['garage', 'vehicle', 'history', 'settings'] as const;

function IosTabs(): ReactElement {
  const { formatMessage } = useLocalizer();
  return (
    <NativeTabs
      backgroundColor={colors.navigationBar}
      tintColor={colors.primaryAction}
      disableTransparentOnScrollEdge
    >
      {TAB_NAMES.map((name) => (
        // `Screen` applies the safe-area insets, which include the tab bar.
        <NativeTabs.Trigger key={name} name={name} disableAutomaticContentInsets>
          <NativeTabs.Trigger.Icon sf={ICONS[name].sfSymbol} />
          <NativeTabs.Trigger.Label>{formatMessage(`shell.tabs.${name}`)}</NativeTabs.Trigger.Label>
        </NativeTabs.Trigger>
      ))}
    </NativeTabs>
  );
}

function AndroidTabs(): ReactElement {
  const { formatMessage } = useLocalizer();
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <MaterialTabBar {...props} />}>
      {TAB_NAMES.map((name) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title: formatMessage(`shell.tabs.${name}`),
            tabBarIcon: ({ focused, size }) => (
              <Icon name={name} size={size} tone={focused ? 'accent' : 'neutral'} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}

export const TabsLayout = Platform.OS === 'ios' ? IosTabs : AndroidTabs;
