import Ionicons from '@expo/vector-icons/Ionicons';
import { useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from './components/ErrorBoundary';
import { Screen } from './components/layout/Screen';
import { fontFamilies } from './constants/theme';
import { ConfirmationProvider } from './context/ConfirmationContext';
import { ModalStackProvider } from './context/ModalStackContext';
import { PreferencesProvider } from './context/PreferencesContext';
import { ServicesContext, useDevice } from './context/ServicesContext';
import { SnackbarProvider } from './context/SnackbarContext';
import { ThemeProvider } from './context/ThemeContext';
import { useSessionState } from './hooks/useSession';
import { AppNavigation } from './navigation/AppNavigation';
import { createLinking } from './navigation/linking';
import type { AppServices } from './services/appServices';
import { createPersistOptions } from './services/query/cachePersistence';

const FONTS = {
  ...Ionicons.font,
  [fontFamilies.regular]: require('../assets/fonts/Pretendard-Regular.otf'),
  [fontFamilies.semiBold]: require('../assets/fonts/Pretendard-SemiBold.otf'),
  [fontFamilies.bold]: require('../assets/fonts/Pretendard-Bold.otf'),
};

/** Waits for local data only, so a cached start needs no network. */
function AppContent(): ReactElement {
  const { push, crashReporter } = useDevice();
  const [linking] = useState(() => createLinking(push));
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isCacheRestoring = useIsRestoring();
  const isSessionLoading = useSessionState().status === 'loading';

  function handleCrash(error: unknown): void {
    SplashScreen.hide();
    crashReporter.reportError(error);
  }

  if (!(areFontsLoaded || fontError) || isCacheRestoring || isSessionLoading) {
    return <Screen background="surface" />;
  }
  return (
    <ErrorBoundary onError={handleCrash}>
      <ModalStackProvider>
        <ConfirmationProvider>
          <AppNavigation linking={linking} />
        </ConfirmationProvider>
      </ModalStackProvider>
    </ErrorBoundary>
  );
}

export function App({ services }: { services: AppServices }): ReactElement {
  const [persistOptions] = useState(createPersistOptions);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <PersistQueryClientProvider
              client={services.queryClient}
              persistOptions={persistOptions}
            >
              <PreferencesProvider>
                <ThemeProvider>
                  <SnackbarProvider>
                    <AppContent />
                  </SnackbarProvider>
                </ThemeProvider>
              </PreferencesProvider>
            </PersistQueryClientProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
