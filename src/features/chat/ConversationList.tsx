import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConversationRow } from './ConversationRow';
import { Divider } from '../../components/Card';
import { PagedList } from '../../components/PagedList';
import { RowListSkeleton } from '../../components/states/Skeleton';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { listConversations } from '../../services/api/generated';
import { listConversationsQueryKey } from '../../services/api/generated/@tanstack/react-query.gen';

export function ConversationList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = usePagedQuery({
    queryKey: listConversationsQueryKey(),
    fetchPage: (cursor, signal) => listConversations({ query: { cursor }, signal }),
  });
  return (
    <PagedList
      query={query}
      keyExtractor={(conversation) => conversation.id}
      renderItem={({ item }) => <ConversationRow conversation={item} />}
      ItemSeparatorComponent={Divider}
      skeleton={<RowListSkeleton leading="avatar" />}
      errorTitle={t('chat.errorTitle')}
      emptyState={{
        icon: 'chatbubble-ellipses-outline',
        title: t('chat.emptyTitle'),
        message: t('chat.emptyMessage'),
        action: {
          label: t('common.exploreWorks'),
          onPress: () => navigation.popTo('Tabs', { screen: 'Explore' }),
        },
      }}
    />
  );
}
