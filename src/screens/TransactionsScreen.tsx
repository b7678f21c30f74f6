import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../components/layout/Screen';
import { ScreenHeader } from '../components/layout/ScreenHeader';
import { AuthGuard } from '../components/states/AuthGuard';
import { UnderlineTabs } from '../components/UnderlineTabs';
import { CommissionList } from '../features/commissions/CommissionList';
import { TransactionList } from '../features/transactions/TransactionList';
import { useBadgeCounts } from '../hooks/useBadgeCounts';
import type { ScreenProps } from '../navigation/types';

const TABS = ['buying', 'selling', 'commissions'] as const;

export function TransactionsScreen({
  route,
  navigation,
}: ScreenProps<'Transactions'>): ReactElement {
  const { t } = useTranslation();
  const { pendingRequestCount, pendingCommissionCount } = useBadgeCounts();
  const badgeCountByTab = {
    buying: 0,
    selling: pendingRequestCount - pendingCommissionCount,
    commissions: pendingCommissionCount,
  };
  // Chosen once, so that the tab does not change when a request arrives or is answered.
  const [defaultTab] = useState(TABS.find((name) => badgeCountByTab[name] > 0) ?? 'buying');
  const tab = TABS.find((name) => name === route.params?.tab) ?? defaultTab;

  return (
    <Screen header={<ScreenHeader title={t('transactions.title')} />}>
      <AuthGuard icon="receipt-outline" title={t('transactions.guestTitle')}>
        <UnderlineTabs
          options={TABS.map((value) => ({
            value,
            label: t(`transactions.tabs.${value}`),
            badgeCount: badgeCountByTab[value],
          }))}
          value={tab}
          onChange={(selectedTab) => navigation.setParams({ tab: selectedTab })}
        />
        {tab === 'buying' && <TransactionList role="buyer" />}
        {tab === 'selling' && <TransactionList role="seller" />}
        {tab === 'commissions' && <CommissionList />}
      </AuthGuard>
    </Screen>
  );
}
