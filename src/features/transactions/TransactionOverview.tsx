import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { TradeOverview } from '../../components/trades/TradeOverview';
import { getTransactionSubject } from '../../components/trades/tradeSubject';
import { TransactionStatePill } from '../../components/trades/TransactionStatePill';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { TransactionDetail } from '../../services/api/generated';
import { formatPrice } from '../../utils/format';

interface TransactionProps {
  transaction: TransactionDetail;
}

export function TransactionOverview({ transaction }: TransactionProps): ReactElement {
  const navigation = useAppNavigation();
  const { work, commissionId } = transaction;

  function openSubject(): void {
    if (work) {
      navigation.push('WorkDetail', { workId: work.id });
    } else if (commissionId) {
      navigation.push('CommissionDetail', { commissionId });
    }
  }

  return (
    <TradeOverview
      subject={getTransactionSubject(transaction)}
      statePill={<TransactionStatePill state={transaction.state} />}
      parties={transaction}
      onSubjectPress={work || commissionId ? openSubject : undefined}
    />
  );
}

/** Tells the buyer of a commission that its quote exceeds the budget, while they can cancel. */
export function AboveBudgetNotice({ transaction }: TransactionProps): ReactElement | null {
  const { t } = useTranslation();
  const { role, state, amount, commissionBudget: budget } = transaction;
  if (role !== 'buyer' || state !== 'promised' || budget === null || amount <= budget) {
    return null;
  }
  const amounts = { budget: formatPrice(budget), difference: formatPrice(amount - budget) };
  return (
    <Notice
      tone="warning"
      icon="alert-circle-outline"
      message={t('transactions.aboveBudget', amounts)}
    />
  );
}
