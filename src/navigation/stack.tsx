import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useQueryErrorResetBoundary } from '@tanstack/react-query';
import type { ComponentType, ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { ErrorBoundary } from '@/ui/error-boundary';

import type { AppRoutes } from './routes';
import type { Screens } from './screen-registry';

export const Stack = createNativeStackNavigator<AppRoutes>();

export function renderScreens(screens: Partial<Screens<keyof AppRoutes>>): ReactNode {
  return Object.entries(screens).map(([name, component]) => (
    <Stack.Screen
      key={name}
      name={name as keyof AppRoutes}
      component={component as ComponentType}
    />
  ));
}

/** A stack with the app's header style and an error boundary around each screen. */
export function StackNavigator({ children }: { children: ReactNode }): ReactNode {
  const isMotionReduced = useReducedMotion();
  const { reset } = useQueryErrorResetBoundary();
  return (
    <Stack.Navigator
      screenLayout={(screen) => <ErrorBoundary onReset={reset}>{screen.children}</ErrorBoundary>}
      screenOptions={{
        title: '',
        headerShadowVisible: false,
        headerTitleAlign: 'left',
        headerBackButtonDisplayMode: 'minimal',
        animation: isMotionReduced ? 'fade' : 'default',
      }}
    >
      {children}
    </Stack.Navigator>
  );
}
