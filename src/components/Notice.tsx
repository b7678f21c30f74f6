import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { radii, spacing, type Tone, tones } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';

interface NoticeProps {
  message: string;
  icon?: IconName;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

export function Notice({
  message,
  icon = 'information-circle-outline',
  tone = 'primary',
  style,
}: NoticeProps): ReactElement {
  const backgroundColor = useTheme().colors[tones[tone].background];
  return (
    <View style={[styles.notice, { backgroundColor }, style]}>
      <Icon name={icon} size={18} color={tones[tone].foreground} />
      <AppText variant="secondary" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 10, padding: spacing.md, borderRadius: radii.card },
  message: { flex: 1 },
});
