import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { CONTROL_HEIGHT, radii, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

const THUMB_TRAVEL = 20;

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange(value: boolean): void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The whole row is one switch, which a thumb and a screen reader both reach more easily. */
export function SwitchRow({
  label,
  description,
  value,
  onChange,
  isDisabled,
  style,
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={[styles.row, style]}
    >
      <View style={styles.text}>
        <AppText weight="semiBold">{label}</AppText>
        {description !== undefined && (
          <AppText variant="secondary" color="onSurfaceVariant">
            {description}
          </AppText>
        )}
      </View>
      <View style={[styles.track, value && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { minHeight: CONTROL_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  text: { flex: 1 },
  track: { width: 48, padding: 2, borderRadius: radii.circle, backgroundColor: colors.outline },
  activeTrack: { backgroundColor: colors.primary },
  thumb: { width: 24, height: 24, borderRadius: radii.circle, backgroundColor: colors.onOverlay },
}));
