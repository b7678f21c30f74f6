import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { CONTROL_HEIGHT, radii, spacing, TOUCH_TARGET_SIZE } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import { useIsOnline } from '../hooks/useIsOnline';

const COLORS_BY_VARIANT = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  tinted: { background: 'primaryTint', foreground: 'primary' },
  neutral: { background: 'surfaceVariant', foreground: 'onSurface' },
  destructive: { background: 'errorTint', foreground: 'error' },
  text: { background: 'transparent', foreground: 'primary' },
} as const;

const TEXT_VARIANT_BY_SIZE = { large: 'button', medium: 'body', small: 'secondary' } as const;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof COLORS_BY_VARIANT;
  size?: keyof typeof TEXT_VARIANT_BY_SIZE;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Disables the button while the app is offline. */
  needsConnection?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** Paper's Button truncates its label to one line, which cuts it off at large font sizes. */
export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading = false,
  isDisabled = false,
  needsConnection = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const { background, foreground } = COLORS_BY_VARIANT[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading || (needsConnection && !isOnline)}
      hitSlop={size === 'small' ? spacing.xs : undefined}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        variant === 'text' && styles.text,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      <View style={[styles.content, isLoading && styles.invisible]}>
        {icon && <Icon name={icon} size={size === 'small' ? 16 : 20} color={foreground} />}
        <AppText
          variant={TEXT_VARIANT_BY_SIZE[size]}
          weight="semiBold"
          color={foreground}
          isCentered
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
      {isLoading && (
        <ActivityIndicator size={20} color={colors[foreground]} style={StyleSheet.absoluteFill} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', borderRadius: radii.card, paddingVertical: spacing.xs },
  large: { minHeight: CONTROL_HEIGHT, paddingHorizontal: spacing.xl },
  medium: { minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: spacing.md },
  small: { minHeight: 36, paddingHorizontal: 14, borderRadius: radii.chip },
  text: { paddingHorizontal: 0, minWidth: TOUCH_TARGET_SIZE },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  label: { flexShrink: 1 },
  invisible: { opacity: 0 },
});
