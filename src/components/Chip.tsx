import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { radii, spacing } from '../constants/theme';
import { createThemedStyles } from '../context/ThemeContext';

interface ChipProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  /** When defined, the chip is one option of a radio group. */
  isSelected?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Chip({ label, onPress, icon, isSelected, style }: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'onSurface';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      hitSlop={spacing.xs}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected, style]}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <AppText variant="secondary" weight="semiBold" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** A horizontally scrolling row of chips with the screen inset. */
export function ChipRow({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radii.chip,
    backgroundColor: colors.surfaceVariant,
  },
  selected: { backgroundColor: colors.primary },
  row: { flexGrow: 0, flexShrink: 0 },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
}));
