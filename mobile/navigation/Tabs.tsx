import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/components/core/Icon';
import { buzz } from '@/lib/device/haptics';
import type { TabRoutes } from '@/lib/routes';
import { CaptureScreen } from '@/screens/CaptureScreen';
import { ProgressScreen } from '@/screens/ProgressScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import { SwimmersScreen } from '@/screens/SwimmersScreen';
import { palette, typeface } from '@/theme';

import { MeetsStack } from './MeetsStack';
import { TabScene } from './TabScene';

const { Navigator, Screen } = createBottomTabNavigator<TabRoutes>();

const ICONS: Record<keyof TabRoutes, IconName> = {
  Capture: 'watch',
  Meets: 'calendar',
  Progress: 'trending-up',
  Swimmers: 'users',
  Settings: 'settings',
};

const BAR_HEIGHT = 64;

export function Tabs(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <Navigator
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      screenListeners={{ tabPress: () => buzz('select') }}
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarButtonTestID: `tab-${route.name.toLowerCase()}`,
        tabBarAccessibilityLabel: route.name,
        tabBarActiveTintColor: palette.text,
        tabBarInactiveTintColor: palette.quiet,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarStyle: [styles.bar, { height: BAR_HEIGHT + bottom }],
        tabBarIcon: ({ focused }) => (
          <Icon name={ICONS[route.name]} size={22} tint={focused ? 'text' : 'quiet'} />
        ),
      })}
    >
      <Screen name="Capture" component={CaptureScreen} />
      <Screen name="Meets" component={MeetsStack} />
      <Screen name="Progress" component={ProgressScreen} />
      <Screen name="Swimmers" component={SwimmersScreen} />
      <Screen name="Settings" component={SettingsScreen} />
    </Navigator>
  );
}

const styles = StyleSheet.create({
  bar: {
    // The outer labels' boxes overhang a narrow screen, which a browser would then let slide.
    overflow: 'hidden',
    paddingTop: 4,
    backgroundColor: palette.card,
    borderTopColor: palette.cardBorder,
    elevation: 0,
  },
  label: {
    fontFamily: typeface.medium,
    fontSize: 12,
    lineHeight: 16,
    width: 72,
    maxWidth: 72,
    textAlign: 'center',
    userSelect: 'none',
  },
});
