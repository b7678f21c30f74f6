import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../components/AppText';
import { CountBadge } from '../components/CountBadge';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { createThemedStyles } from '../context/ThemeContext';
import { useBadgeCounts } from '../hooks/useBadgeCounts';
import { useOpenEditor } from '../hooks/useOpenEditor';

const TABS = [
  { name: 'Home', icon: 'home' },
  { name: 'Explore', icon: 'compass' },
  { name: 'Sell', icon: 'add-circle' },
  { name: 'Messages', icon: 'chatbubble-ellipses' },
  { name: 'MyPage', icon: 'person' },
] as const;

/** Sell is not a route: it opens the Listing Editor as a modal. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const openEditor = useOpenEditor();
  const { unreadMessageCount } = useBadgeCounts();

  function openTab(name: string): void {
    const route = state.routes.find((candidate) => candidate.name === name);
    if (route) {
      navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
      navigation.navigate(name);
    } else {
      openEditor();
    }
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ name, icon }) => {
        const isSelected = state.routes[state.index]?.name === name;
        const color = isSelected ? 'primary' : 'onSurfaceVariant';
        const label = t(`tabs.${name}`);
        const badgeCount = name === 'Messages' ? unreadMessageCount : 0;
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            aria-label={badgeCount > 0 ? t('common.labelWithBadge', { label, badgeCount }) : label}
            onPress={() => openTab(name)}
            style={styles.tab}
          >
            <View>
              <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
              <CountBadge count={badgeCount} style={styles.badge} />
            </View>
            <AppText
              variant="caption"
              weight={isSelected ? 'semiBold' : 'regular'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, minHeight: 54, alignItems: 'center', justifyContent: 'center' },
  badge: { position: 'absolute', top: -4, left: 16 },
}));
