import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import type { SelectionProps } from './forms/options';
import { Touchable } from './Touchable';
import { spacing } from '../constants/theme';
import { createThemedStyles } from '../context/ThemeContext';

export function UnderlineTabs<Value extends string>({
  options,
  value,
  onChange,
}: SelectionProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.tabs}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <AppText
              weight="semiBold"
              color={isSelected ? 'primary' : 'onSurfaceVariant'}
              isCentered
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tabs: {
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 46,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderBottomWidth: 3,
    borderColor: colors.transparent,
  },
  selectedTab: { borderColor: colors.primary },
}));
