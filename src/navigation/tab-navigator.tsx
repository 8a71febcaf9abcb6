import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFeedSync } from '@/features/content/use-feed-sync';
import { useRailNetwork } from '@/features/stations/use-rail-network';
import { useStrings } from '@/i18n/i18n';
import { Icon, type IconName } from '@/ui/icon';
import { FONTS, useTheme } from '@/ui/theme';

import { navigationStrings } from './navigation.i18n';
import type { HomeRoutes, TabRoutes } from './routes';
import { HOME_SCREENS, STACK_SCREENS } from './screen-registry';
import { renderScreens, Stack, StackNavigator } from './stack';

const TAB_BAR_HEIGHT = 56;

const TABS: { home: keyof HomeRoutes; icon: IconName; focusedIcon: IconName }[] = [
  { home: 'Explore', icon: 'compass-outline', focusedIcon: 'compass' },
  { home: 'Transport', icon: 'train', focusedIcon: 'train' },
  { home: 'News', icon: 'newspaper-variant-outline', focusedIcon: 'newspaper-variant' },
  { home: 'Map', icon: 'map-outline', focusedIcon: 'map' },
  { home: 'More', icon: 'dots-horizontal-circle-outline', focusedIcon: 'dots-horizontal-circle' },
];

const Tab = createBottomTabNavigator<TabRoutes>();

function TabStack({ home }: { home: keyof HomeRoutes }): ReactNode {
  const t = useStrings(navigationStrings);
  return (
    <StackNavigator>
      <Stack.Group screenOptions={{ headerShown: false, title: t(home) }}>
        {renderScreens({ [home]: HOME_SCREENS[home] })}
      </Stack.Group>
      {renderScreens(STACK_SCREENS)}
    </StackNavigator>
  );
}

export function TabNavigator(): ReactNode {
  const t = useStrings(navigationStrings);
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  // Both are downloaded on launch, so that the guide and the map work offline later.
  useFeedSync();
  useRailNetwork();

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.textMuted,
        // Five labels do not fit side by side at a larger size. iOS shows them on a long press.
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { fontFamily: FONTS.medium, fontSize: 11, lineHeight: 14 },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, backgroundColor: colors.surface },
      }}
    >
      {TABS.map(({ home, icon, focusedIcon }) => (
        <Tab.Screen
          key={home}
          name={`${home}Tab`}
          options={{
            title: t(home),
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? focusedIcon : icon}
                size={24}
                color={focused ? 'accent' : 'textMuted'}
              />
            ),
          }}
        >
          {() => <TabStack home={home} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}
