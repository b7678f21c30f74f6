import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen } from '../components/layout/Screen';
import { ScreenHeader } from '../components/layout/ScreenHeader';
import { ScrollContent } from '../components/layout/ScrollContent';
import { spacing } from '../constants/theme';
import { createThemedStyles } from '../context/ThemeContext';
import { AccountStatusNotice } from '../features/consent/AccountStatusNotice';
import { ListingCountsCard } from '../features/listings/ListingCountsCard';
import { GuestHeader } from '../features/myPage/GuestHeader';
import { ProfileHeader } from '../features/myPage/ProfileHeader';
import { AdminReportsLink, ArtistProfileLink } from '../features/myPage/RoleLinks';
import { SettingsList } from '../features/myPage/SettingsList';
import { ShortcutGrid } from '../features/myPage/ShortcutGrid';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { useIsSignedIn } from '../hooks/useSession';

export function MyPageScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isSignedIn = useIsSignedIn();
  const queryClient = useQueryClient();
  const refreshControl = usePullToRefresh(() => queryClient.refetchQueries({ type: 'active' }));
  return (
    <Screen header={<ScreenHeader variant="tab" title={t('tabs.MyPage')} hasBorder={false} />}>
      <ScrollContent refreshControl={refreshControl} contentContainerStyle={styles.content}>
        <View style={styles.profile}>{isSignedIn ? <ProfileHeader /> : <GuestHeader />}</View>
        {isSignedIn && (
          <>
            <AccountStatusNotice />
            <AdminReportsLink />
            <ShortcutGrid />
            <ListingCountsCard />
            <ArtistProfileLink />
          </>
        )}
        <SettingsList />
      </ScrollContent>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { paddingTop: 0 },
  profile: {
    marginHorizontal: -spacing.lg,
    padding: spacing.lg,
    paddingTop: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
}));
