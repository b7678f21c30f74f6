import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { type ColorName, radii, TOUCH_TARGET_SIZE } from '../constants/theme';
import { createThemedStyles } from '../context/ThemeContext';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: ColorName;
  size?: number;
  badgeCount?: number;
  /** Draws a dark circle behind the icon, for use on top of a photo. */
  isOverlay?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  size = 24,
  badgeCount = 0,
  isOverlay,
  isDisabled,
  style,
}: IconButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={badgeCount > 0 ? t('common.labelWithBadge', { label, badgeCount }) : label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isOverlay && styles.overlay, style]}
    >
      <Icon name={icon} size={size} color={isOverlay ? 'onOverlay' : color} />
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  overlay: { backgroundColor: colors.overlay, borderRadius: radii.circle },
  badge: { position: 'absolute', top: 4, right: 2 },
}));
