import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../components/IconButton';
import { ActionSheet } from '../components/layout/ActionSheet';
import { Screen } from '../components/layout/Screen';
import { ScreenHeader } from '../components/layout/ScreenHeader';
import { ScrollContent } from '../components/layout/ScrollContent';
import type { ListRowProps } from '../components/ListRow';
import { AuthGuard } from '../components/states/AuthGuard';
import { QueryView } from '../components/states/QueryView';
import { SafetyNotice } from '../components/trades/SafetyNotice';
import { TradeDetailSkeleton } from '../components/trades/TradeDetailSkeleton';
import { useReportUserAction } from '../components/trades/useReportUserAction';
import { useBlockAction } from '../features/blocks/useBlockAction';
import { TransactionRatings } from '../features/ratings/TransactionRatings';
import { Timeline } from '../features/transactions/Timeline';
import { TransactionActionBar } from '../features/transactions/TransactionActionBar';
import {
  AboveBudgetNotice,
  TransactionOverview,
} from '../features/transactions/TransactionOverview';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { useScreenQuery } from '../hooks/useScreenQuery';
import { useIsSignedIn } from '../hooks/useSession';
import type { ScreenProps } from '../navigation/types';
import type { UserSummary } from '../services/api/generated';
import { getTransactionOptions } from '../services/api/generated/@tanstack/react-query.gen';
import { formatUserName } from '../utils/format';

function CounterpartyMenu({ user }: { user: UserSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isVisible, setIsVisible] = useState(false);
  const reportAction = useReportUserAction(user);
  const blockAction = useBlockAction({ id: user.id, displayName: formatUserName(user) });
  const helpAction: ListRowProps = {
    icon: 'shield-checkmark-outline',
    label: t('transactions.safetyHelp'),
    onPress: () => navigation.navigate('Help'),
  };
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.moreOptions')}
        onPress={() => setIsVisible(true)}
      />
      <ActionSheet
        isVisible={isVisible}
        onClose={() => setIsVisible(false)}
        actions={[helpAction, reportAction, blockAction]}
      />
    </>
  );
}

export function TransactionDetailScreen({ route }: ScreenProps<'TransactionDetail'>): ReactElement {
  const { t } = useTranslation();
  const query = useScreenQuery({
    ...getTransactionOptions({ path: { id: route.params.transactionId } }),
    enabled: useIsSignedIn(),
  });
  const refreshControl = usePullToRefresh(query.refetch);
  const counterparty = query.data?.counterparty;
  const menu = counterparty?.displayName ? <CounterpartyMenu user={counterparty} /> : null;
  return (
    <Screen header={<ScreenHeader title={t('transactions.detailTitle')} actions={menu} />}>
      <AuthGuard icon="receipt-outline" title={t('transactions.guestTitle')}>
        <QueryView
          query={query}
          skeleton={<TradeDetailSkeleton />}
          errorTitle={t('transactions.errorTitle')}
          notFoundTitle={t('transactions.notFoundTitle')}
        >
          {(transaction) => (
            <>
              <ScrollContent refreshControl={refreshControl}>
                <TransactionOverview transaction={transaction} />
                <AboveBudgetNotice transaction={transaction} />
                <Timeline transaction={transaction} />
                <TransactionRatings transaction={transaction} />
                {['requested', 'promised'].includes(transaction.state) && (
                  <SafetyNotice message={t(`transactions.safetyNotices.${transaction.role}`)} />
                )}
              </ScrollContent>
              <TransactionActionBar transaction={transaction} />
            </>
          )}
        </QueryView>
      </AuthGuard>
    </Screen>
  );
}
