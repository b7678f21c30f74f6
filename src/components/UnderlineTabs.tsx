import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, ScrollView } from 'react-native';

import { AppText } from './AppText';
import { CountBadge } from './CountBadge';
import type { Option, SelectionProps } from './forms/options';
import { Touchable } from './Touchable';
import { spacing } from '../constants/theme';
import { createThemedStyles } from '../context/ThemeContext';

interface UnderlineTabsProps<Value> extends SelectionProps<Value> {
  options: (Option<Value> & { badgeCount?: number })[];
}

/** Fills the width, and scrolls when the labels do not fit. */
export function UnderlineTabs<Value extends string>({
  options,
  value,
  onChange,
}: UnderlineTabsProps<Value>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);

  function scrollToTab({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    scrollViewRef.current?.scrollTo({ x: Math.max(0, layout.x - spacing.xxl), animated: false });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      role="tablist"
      horizontal
      showsHorizontalScrollIndicator={false}
      alwaysBounceHorizontal={false}
      keyboardShouldPersistTaps="handled"
      style={styles.tabs}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => {
        const { label, badgeCount = 0 } = option;
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            aria-label={badgeCount > 0 ? t('common.labelWithBadge', { label, badgeCount }) : label}
            onLayout={isSelected ? scrollToTab : undefined}
            onPress={() => onChange(option.value)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <AppText weight="semiBold" color={isSelected ? 'primary' : 'onSurfaceVariant'}>
              {label}
            </AppText>
            <CountBadge count={badgeCount} style={styles.badge} />
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tabs: {
    flexGrow: 0,
    flexShrink: 0,
    borderBottomWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  content: { flexGrow: 1 },
  tab: {
    flexGrow: 1,
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderBottomWidth: 3,
    borderColor: colors.transparent,
  },
  badge: { alignSelf: 'center' },
  selectedTab: { borderColor: colors.primary },
}));
