import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useContext,
  useState,
} from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../components/AppText';
import { radii, spacing } from '../constants/theme';

const DURATION_MS = 3500;
const HEADER_CLEARANCE = 52;

const SnackbarContext = createContext<(message: string) => void>(() => {});

/** Shows messages under the header, where no keyboard, sheet or bottom bar covers them. */
export function SnackbarProvider({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  const [state, setState] = useState({ message: '', isVisible: false, sequenceNumber: 0 });

  const showSnackbar = useCallback((message: string) => {
    setState(({ sequenceNumber }) => ({
      message,
      isVisible: true,
      sequenceNumber: sequenceNumber + 1,
    }));
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  return (
    <SnackbarContext value={showSnackbar}>
      {children}
      <View style={styles.layer}>
        <Snackbar
          key={state.sequenceNumber}
          visible={state.isVisible}
          duration={DURATION_MS}
          onDismiss={() => setState((current) => ({ ...current, isVisible: false }))}
          accessibilityLiveRegion="none"
          wrapperStyle={{ top: insets.top + HEADER_CLEARANCE }}
          style={styles.snackbar}
        >
          <AppText color="surface">{state.message}</AppText>
        </Snackbar>
      </View>
    </SnackbarContext>
  );
}

export function useSnackbar(): (message: string) => void {
  return useContext(SnackbarContext);
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  snackbar: { borderRadius: radii.card, marginHorizontal: spacing.lg },
});
