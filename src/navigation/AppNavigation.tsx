import { type LinkingOptions, NavigationContainer } from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useMemo } from 'react';
import { Portal } from 'react-native-paper';

import { RootStack } from './RootStack';
import type { RootStackParams } from './types';
import { createNavigationTheme } from '../constants/libraryThemes';
import { ModalBackground } from '../context/ModalStackContext';
import { useTheme } from '../context/ThemeContext';
import { SendQueueProvider } from '../features/chat/SendQueueProvider';
import { useLanguageSync } from '../features/notifications/useLanguageSync';
import { usePushRegistration } from '../features/notifications/usePushRegistration';
import { useOfflineAnnouncement } from '../hooks/useOfflineAnnouncement';
import { useRealtimeConnection } from '../hooks/useRealtimeConnection';

/** A leaf component, so that these hooks' state changes re-render no screen. */
function BackgroundTasks(): null {
  useRealtimeConnection();
  usePushRegistration();
  useLanguageSync();
  useOfflineAnnouncement();
  return null;
}

export function AppNavigation({
  linking,
}: {
  linking: LinkingOptions<RootStackParams>;
}): ReactElement {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  return (
    <SendQueueProvider>
      <BackgroundTasks />
      <NavigationContainer theme={navigationTheme} linking={linking} onReady={SplashScreen.hide}>
        <Portal.Host>
          <ModalBackground>
            <RootStack />
          </ModalBackground>
        </Portal.Host>
      </NavigationContainer>
    </SendQueueProvider>
  );
}
