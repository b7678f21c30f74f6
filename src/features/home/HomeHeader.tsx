import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useOpenExplore } from './useOpenExplore';
import { Wordmark } from './Wordmark';
import { AppText } from '../../components/AppText';
import { Divider } from '../../components/Card';
import { Chip, ChipRow } from '../../components/Chip';
import { getCategoryOptions } from '../../components/forms/options';
import type { IconName } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { Touchable } from '../../components/Touchable';
import { SearchBox } from '../../components/works/SearchBox';
import { spacing } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useBadgeCounts } from '../../hooks/useBadgeCounts';
import type { Category } from '../../services/api/generated';

const ICON_BY_CATEGORY: Record<Category, IconName> = {
  painting: 'color-palette-outline',
  photography: 'camera-outline',
  sculpture: 'cube-outline',
  craft: 'hammer-outline',
  other: 'shapes-outline',
};

function HeaderActions(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { pendingRequestCount, unreadNotificationCount } = useBadgeCounts();
  return (
    <>
      <IconButton
        icon="people-outline"
        label={t('home.following')}
        onPress={() => navigation.navigate('Following')}
      />
      <IconButton
        icon="receipt-outline"
        label={t('home.transactions')}
        badgeCount={pendingRequestCount}
        onPress={() => navigation.navigate('Transactions')}
      />
      <IconButton
        icon="notifications-outline"
        label={t('home.notifications')}
        badgeCount={unreadNotificationCount}
        onPress={() => navigation.navigate('Notifications')}
      />
    </>
  );
}

export function HomeHeader(): ReactElement {
  const { t } = useTranslation();
  const openExplore = useOpenExplore();
  return (
    <>
      <ScreenHeader variant="tab" hasBorder={false} actions={<HeaderActions />}>
        <Wordmark />
      </ScreenHeader>
      <Touchable onPress={() => openExplore({ focusSearch: true })} style={styles.searchLink}>
        <SearchBox>
          <AppText color="onSurfaceVariant" numberOfLines={1} style={styles.placeholder}>
            {t('explore.searchPlaceholder')}
          </AppText>
        </SearchBox>
      </Touchable>
      <View style={styles.categories}>
        <ChipRow>
          {getCategoryOptions().map(({ value, label }) => (
            <Chip
              key={value}
              icon={ICON_BY_CATEGORY[value]}
              label={label}
              onPress={() => openExplore({ category: value })}
            />
          ))}
        </ChipRow>
      </View>
      <Divider />
    </>
  );
}

const styles = StyleSheet.create({
  searchLink: { marginHorizontal: spacing.lg },
  placeholder: { flex: 1 },
  categories: { paddingTop: 6, paddingBottom: spacing.sm },
});
