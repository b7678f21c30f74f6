import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedList } from '../../components/PagedList';
import { TradeCard, TradeCardsSkeleton } from '../../components/trades/TradeCard';
import { getTransactionSubject } from '../../components/trades/tradeSubject';
import { TransactionStatePill } from '../../components/trades/TransactionStatePill';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCountdown } from '../../hooks/useCountdown';
import { useExploreAction } from '../../hooks/useExploreAction';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useSellAction } from '../../hooks/useSellAction';
import {
  listTransactions,
  type PartyRole,
  type TransactionSummary,
} from '../../services/api/generated';
import { listTransactionsQueryKey } from '../../services/api/generated/@tanstack/react-query.gen';
import { formatUserName, joinDetails } from '../../utils/format';
import { formatCountdown, formatRelativeTime } from '../../utils/formatTime';

function AnswerCountdown({ expiresAt }: { expiresAt: string }): string {
  const { t } = useTranslation();
  return t('transactions.nextSteps.answer', { duration: useCountdown(expiresAt, formatCountdown) });
}

function TransactionRow({ transaction }: { transaction: TransactionSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { allowedActions, counterparty, createdAt, expiresAt, ownRating } = transaction;

  function renderNextStep(): ReactNode {
    if (expiresAt && allowedActions.includes('promise')) {
      return <AnswerCountdown expiresAt={expiresAt} />;
    }
    if (allowedActions.includes('complete')) {
      return t('transactions.nextSteps.complete');
    }
    return allowedActions.includes('rate') && !ownRating && t('transactions.nextSteps.rate');
  }

  return (
    <TradeCard
      subject={getTransactionSubject(transaction)}
      detail={joinDetails(formatUserName(counterparty), formatRelativeTime(createdAt))}
      statePill={<TransactionStatePill state={transaction.state} />}
      nextStep={renderNextStep()}
      onPress={() => navigation.push('TransactionDetail', { transactionId: transaction.id })}
    />
  );
}

export function TransactionList({ role }: { role: PartyRole }): ReactElement {
  const { t } = useTranslation();
  const exploreAction = useExploreAction();
  const sellAction = useSellAction();
  const query = usePagedQuery({
    queryKey: listTransactionsQueryKey({ query: { role } }),
    fetchPage: (cursor, signal) => listTransactions({ query: { role, cursor }, signal }),
  });
  return (
    <PagedList
      query={query}
      keyExtractor={(transaction) => transaction.id}
      renderItem={({ item }) => <TransactionRow transaction={item} />}
      skeleton={<TradeCardsSkeleton />}
      errorTitle={t('transactions.listErrorTitle')}
      emptyState={{
        icon: 'receipt-outline',
        title: t(`transactions.empty.${role}.title`),
        message: t(`transactions.empty.${role}.message`),
        action: role === 'buyer' ? exploreAction : sellAction,
      }}
    />
  );
}
