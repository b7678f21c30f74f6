import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from './AppText';
import { CountBadge } from './CountBadge';
import type { Option, SelectionProps } from './forms/options';
import { Touchable } from './Touchable';
import { spacing } from '../constants/theme';
import { createThemedStyles } from '../context/ThemeContext';

interface UnderlineTabsProps<Value> extends SelectionProps<Value> {
  options: (Option<Value> & { badgeCount?: number })[];
}

export function UnderlineTabs<Value extends string>({
  options,
  value,
  onChange,
}: UnderlineTabsProps<Value>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.tabs}>
      {options.map((option) => {
        const { label, badgeCount = 0 } = option;
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            aria-label={badgeCount > 0 ? t('common.labelWithBadge', { label, badgeCount }) : label}
            onPress={() => onChange(option.value)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <AppText
              weight="semiBold"
              color={isSelected ? 'primary' : 'onSurfaceVariant'}
              isCentered
              style={styles.label}
            >
              {label}
            </AppText>
            <CountBadge count={badgeCount} style={styles.badge} />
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
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderBottomWidth: 3,
    borderColor: colors.transparent,
  },
  label: { flexShrink: 1 },
  badge: { alignSelf: 'center' },
  selectedTab: { borderColor: colors.primary },
}));
