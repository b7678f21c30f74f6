import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, radii, type Tone, tones } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the enclosing control carries the accessibility label. */
export function Icon({ name, size = 22, color = 'onSurface' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}

interface IconCircleProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

export function IconCircle({ name, size = 40, tone = 'primary' }: IconCircleProps): ReactElement {
  const backgroundColor = useTheme().colors[tones[tone].background];
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <Icon name={name} size={size / 2} color={tones[tone].foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.circle },
});
