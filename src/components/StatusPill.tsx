import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { radii, spacing, type Tone, tones } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';

export function StatusPill({ label, tone }: { label: string; tone: Tone }): ReactElement {
  const backgroundColor = useTheme().colors[tones[tone].background];
  return (
    <View style={styles.container}>
      <View style={[styles.pill, { backgroundColor }]}>
        <AppText variant="caption" weight="semiBold" color={tones[tone].foreground}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row' },
  pill: { borderRadius: radii.chip, paddingHorizontal: 10, paddingVertical: spacing.xs },
});
