import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { UnblockButton } from './UnblockButton';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Divider } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { PagedList } from '../../components/PagedList';
import { UserListSkeleton } from '../../components/states/Skeleton';
import { spacing } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { listBlockedUsers, type UserSummary } from '../../services/api/generated';
import { listBlockedUsersQueryKey } from '../../services/api/generated/@tanstack/react-query.gen';
import { formatUserName } from '../../utils/format';

function BlockedUserRow({ user }: { user: UserSummary }): ReactElement {
  const displayName = formatUserName(user);
  return (
    <View style={styles.row}>
      <Avatar user={user} size={44} />
      <AppText variant="button" numberOfLines={2} style={styles.name}>
        {displayName}
      </AppText>
      {/* The key resets the pending state when the list recycles this row. */}
      <UnblockButton key={user.id} user={{ id: user.id, displayName }} size="small" />
    </View>
  );
}

export function BlockedUserList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = usePagedQuery({
    queryKey: listBlockedUsersQueryKey(),
    fetchPage: (cursor, signal) => listBlockedUsers({ query: { cursor }, signal }),
  });
  const explanation = <Notice message={t('blocks.explanation')} style={styles.notice} />;
  return (
    <PagedList
      query={query}
      header={query.data?.length ? explanation : undefined}
      keyExtractor={(user) => user.id}
      renderItem={({ item }) => <BlockedUserRow user={item} />}
      ItemSeparatorComponent={Divider}
      skeleton={<UserListSkeleton />}
      errorTitle={t('blocks.errorTitle')}
      emptyState={{
        icon: 'ban-outline',
        title: t('blocks.emptyTitle'),
        message: t('blocks.emptyMessage'),
        action: {
          label: t('blocks.openMessages'),
          onPress: () => navigation.popTo('Tabs', { screen: 'Messages' }),
        },
      }}
    />
  );
}

const styles = StyleSheet.create({
  notice: { margin: spacing.lg, marginBottom: spacing.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  name: { flex: 1 },
});
