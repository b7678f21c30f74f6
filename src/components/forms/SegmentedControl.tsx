import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { SelectionProps } from './options';
import { radii, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SelectionProps<Value> & { label: string }): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <AppText
              weight="semiBold"
              color={isSelected ? 'primary' : 'onSurfaceVariant'}
              isCentered
              style={styles.label}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  track: {
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceVariant,
  },
  segment: { flex: 1, minHeight: 38, justifyContent: 'center', borderRadius: radii.thumbnail },
  selectedSegment: {
    backgroundColor: isDark ? colors.primaryTint : colors.surface,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  },
  label: { fontSize: 14 },
}));
