import { DarkTheme, type NativeStackNavigationOptions, type Theme } from 'expo-router';
import type { BottomTabNavigationOptions } from 'expo-router/js-tabs';

import { colors } from './colors';
import { spacing } from './layout';
import { typography } from './typography';

const TAB_BAR_HEIGHT = 60;

export const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {
    primary: colors.actionText,
    background: colors.background,
    card: colors.background,
    text: colors.textPrimary,
    border: colors.divider,
    notification: colors.loss,
  },
};

export const stackScreenOptions: NativeStackNavigationOptions = {
  headerTitleAlign: 'center',
  headerBackButtonDisplayMode: 'minimal',
  headerShadowVisible: false,
  headerTintColor: colors.textPrimary,
  headerStyle: { backgroundColor: colors.background },
  headerTitleStyle: { fontSize: 17, fontWeight: '600' },
  contentStyle: { backgroundColor: colors.background },
};

export function createTabScreenOptions(bottomInset: number): BottomTabNavigationOptions {
  return {
    headerShown: false,
    tabBarActiveTintColor: colors.actionText,
    tabBarInactiveTintColor: colors.textSecondary,
    tabBarLabelPosition: 'below-icon',
    tabBarAllowFontScaling: false,
    tabBarLabelStyle: typography.captionStrong,
    tabBarStyle: {
      height: TAB_BAR_HEIGHT + bottomInset,
      paddingTop: spacing.xxs,
      backgroundColor: colors.tabBar,
      borderTopColor: colors.divider,
    },
  };
}
