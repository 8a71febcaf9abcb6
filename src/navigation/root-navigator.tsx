import { DefaultTheme, NavigationContainer, type InitialState } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useSettings } from '@/features/settings/settings-store';
import { OnboardingScreen } from '@/screens/onboarding/onboarding-screen';
import { useTheme } from '@/ui/theme';

import { FULL_SCREENS, STACK_SCREENS } from './screen-registry';
import { renderScreens, Stack, StackNavigator } from './stack';
import { TabNavigator } from './tab-navigator';

export function RootNavigator({ initialState }: { initialState?: InitialState }): ReactNode {
  const { colors, scheme } = useTheme();
  const hasOnboarded = useSettings((settings) => settings.hasOnboarded);
  const navigationTheme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: {
      primary: colors.text,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.border,
      notification: colors.danger,
    },
  };

  return (
    <NavigationContainer theme={navigationTheme} initialState={initialState}>
      <StackNavigator>
        {hasOnboarded ? (
          <>
            <Stack.Group screenOptions={{ headerShown: false }}>
              <Stack.Screen name="Tabs" component={TabNavigator} />
              {renderScreens(FULL_SCREENS)}
            </Stack.Group>
            {renderScreens(STACK_SCREENS)}
          </>
        ) : (
          <Stack.Screen
            name="Onboarding"
            component={OnboardingScreen}
            options={{ headerShown: false }}
          />
        )}
      </StackNavigator>
    </NavigationContainer>
  );
}
