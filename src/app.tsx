import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { InitialState } from '@react-navigation/native';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { openLocalDatabase, type LocalDatabase } from '@/database/local-database';
import { DatabaseContext } from '@/database/local-queries';
import { MIGRATIONS } from '@/database/migrations';
import { AppearanceProvider } from '@/features/settings/appearance-provider';
import { loadSettings } from '@/features/settings/settings-store';
import { RootNavigator } from '@/navigation/root-navigator';
import { ServicesContext, useServices, type Services } from '@/services/services';
import { CrashView, ErrorBoundary } from '@/ui/error-boundary';
import { loadFonts } from '@/ui/fonts';
import { BehindSheets } from '@/ui/sheet';
import { ToastHost } from '@/ui/toast';

import { createPersistOptions, createQueryClient, subscribeToDevice } from './query-client';

void SplashScreen.preventAutoHideAsync();

/** Local work only: the first screen never waits for the network. */
async function prepareApp(services: Services): Promise<LocalDatabase> {
  const [connection] = await Promise.all([services.openDatabase(), loadFonts(), loadSettings()]);
  return openLocalDatabase(connection, MIGRATIONS);
}

function StartupGate({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const [state, setState] = useState<LocalDatabase | 'starting' | 'failed'>('starting');

  useEffect(() => {
    if (state === 'starting') prepareApp(services).then(setState, () => setState('failed'));
    else SplashScreen.hide();
  }, [services, state]);

  if (state === 'starting') return null;
  if (state === 'failed') return <CrashView onRetry={() => setState('starting')} />;
  return <DatabaseContext value={state}>{children}</DatabaseContext>;
}

type Props = {
  services: Services;
  /** The first screens; by default onboarding or Explore. */
  initialState?: InitialState;
};

export function App({ services, initialState }: Props): ReactNode {
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(createPersistOptions);

  useEffect(() => subscribeToDevice(queryClient, services), [queryClient, services]);

  return (
    <ServicesContext value={services}>
      <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <AppearanceProvider>
              <StartupGate>
                <ErrorBoundary onReset={() => queryClient.clear()}>
                  <BottomSheetModalProvider>
                    <BehindSheets>
                      <RootNavigator initialState={initialState} />
                    </BehindSheets>
                  </BottomSheetModalProvider>
                  <ToastHost />
                </ErrorBoundary>
              </StartupGate>
            </AppearanceProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </PersistQueryClientProvider>
    </ServicesContext>
  );
}
