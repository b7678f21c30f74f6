import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

async function applyHealthResponse(response: Response): Promise<boolean> {
  const isHealthy = response.status === 200;
  onlineManager.setOnline(isHealthy);
  return isHealthy;
}

/** The app is online when its own server answers, and focused when it is in the foreground. */
export function monitorConnectivity(apiUrl: string): void {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: applyHealthResponse,
    reachabilityShortTimeout: 3_000,
    useNativeReachability: false,
  });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isInternetReachable }) => {
      // On Android this can be the system's value despite `useNativeReachability`, so only a
      // health response sets the app online. Each network change starts a new health request.
      if (isInternetReachable === false) {
        setOnline(false);
      }
    }),
  );
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) =>
      setFocused(state !== 'background'),
    );
    return () => subscription.remove();
  });
}
