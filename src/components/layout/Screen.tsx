import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OfflineBanner } from './OfflineBanner';
import { useTheme } from '../../context/ThemeContext';

interface ScreenProps extends PropsWithChildren {
  header?: ReactNode;
  background?: 'background' | 'surface';
  offlineMessage?: string;
}

/** The frame of every screen: the status bar inset, the header and the offline banner. */
export function Screen({
  header,
  background = 'background',
  offlineMessage,
  children,
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { backgroundColor: colors[background] }]}>
      <View style={{ paddingTop: insets.top, backgroundColor: colors.surface }}>{header}</View>
      <OfflineBanner message={offlineMessage} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
