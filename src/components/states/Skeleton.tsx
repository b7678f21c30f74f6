import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, type StyleProp, View, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radii, spacing, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';

/** Pulses its blocks together and announces them as one loading indicator. */
export function SkeletonGroup({
  style,
  children,
}: PropsWithChildren<{ style?: StyleProp<ViewStyle> }>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true));
  }, [opacity]);
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('states.loading')}
      style={[styles.group, style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

export function SkeletonBlock({
  width = '100%',
  height = 12,
  radius = radii.thumbnail,
}: SkeletonBlockProps): ReactElement {
  return <View style={[useStyles().block, { width, height, borderRadius: radius }]} />;
}

const LINE_WIDTHS = ['78%', '54%', '34%'] as const;

export function SkeletonLines({ lineCount = 3 }: { lineCount?: 2 | 3 }): ReactElement {
  return (
    <View style={useStyles().lines}>
      {LINE_WIDTHS.slice(0, lineCount).map((width) => (
        <SkeletonBlock key={width} width={width} />
      ))}
    </View>
  );
}

/** A list of rows that may start with an avatar. */
export function RowListSkeleton({ hasAvatars }: { hasAvatars?: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <SkeletonGroup>
      {Array.from({ length: 8 }, (_, index) => (
        <View key={index} style={styles.row}>
          {hasAvatars && <SkeletonBlock width={52} height={52} radius={radii.circle} />}
          <SkeletonLines lineCount={2} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

/** An avatar, a name with one detail, and a button. */
export function UserRowSkeleton({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  return (
    <View style={[useStyles().row, style]}>
      <SkeletonBlock width={TOUCH_TARGET_SIZE} height={TOUCH_TARGET_SIZE} radius={radii.circle} />
      <SkeletonLines lineCount={2} />
      <SkeletonBlock width={84} height={36} radius={radii.chip} />
    </View>
  );
}

export function UserListSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      {Array.from({ length: 8 }, (_, index) => (
        <UserRowSkeleton key={index} />
      ))}
    </SkeletonGroup>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { flexShrink: 1, overflow: 'hidden' },
  block: { backgroundColor: colors.outlineVariant },
  lines: { flexGrow: 1, gap: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
}));
