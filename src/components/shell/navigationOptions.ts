import { DarkTheme, type NativeStackNavigationOptions, type Theme } from 'expo-router';

import { colors } from '@/constants/theme';

export const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: {
    primary: colors.primaryAction,
    background: colors.screenBackground,
    card: colors.screenBackground,
    text: colors.primaryText,
    border: colors.divider,
    notification: colors.statusDanger,
  },
};

/** `Screen` supplies the title and the buttons, including the back button. */
export const STACK_OPTIONS: NativeStackNavigationOptions = {
  title: '',
  headerBackVisible: false,
  headerShadowVisible: false,
  headerTintColor: colors.primaryAction,
  headerTitleAlign: 'center',
  headerTitleStyle: {
    color: colors.primaryText,
    fontFamily: 'System',
    fontSize: 17,
    fontWeight: '600',
  },
};
