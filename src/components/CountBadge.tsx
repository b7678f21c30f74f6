import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type TextStyle } from 'react-native';
import { Badge } from 'react-native-paper';

import { fontFamilies } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';

const MAXIMUM_SHOWN_COUNT = 99;
const BADGE_SIZE = 18;

interface CountBadgeProps {
  count: number;
  variant?: 'alert' | 'primary';
  style?: StyleProp<TextStyle>;
}

/** Decorative: the enclosing control states the count in its accessibility label. */
export function CountBadge({
  count,
  variant = 'alert',
  style,
}: CountBadgeProps): ReactElement | null {
  const { colors } = useTheme();
  if (count === 0) {
    return null;
  }
  const colorStyle =
    variant === 'alert'
      ? { backgroundColor: colors.badge, color: colors.onOverlay }
      : { backgroundColor: colors.primary, color: colors.onPrimary };
  return (
    // Paper's Badge keeps its height at every font scale, which would clip scaled digits.
    <Badge
      aria-hidden
      allowFontScaling={false}
      size={BADGE_SIZE}
      style={[styles.badge, colorStyle, style]}
    >
      {count > MAXIMUM_SHOWN_COUNT ? `${MAXIMUM_SHOWN_COUNT}+` : count}
    </Badge>
  );
}

const styles = StyleSheet.create({
  badge: { fontFamily: fontFamilies.bold, fontSize: 11, lineHeight: BADGE_SIZE },
});
