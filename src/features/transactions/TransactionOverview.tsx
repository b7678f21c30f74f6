import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { TradeOverview } from '../../components/trades/TradeOverview';
import { getTransactionSubject } from '../../components/trades/tradeSubject';
import { TransactionStatePill } from '../../components/trades/TransactionStatePill';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useScreenQuery } from '../../hooks/useScreenQuery';
import type { TransactionDetail } from '../../services/api/generated';
import { getCommissionOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { formatPrice } from '../../utils/format';

interface TransactionProps {
  transaction: TransactionDetail;
}

export function TransactionOverview({ transaction }: TransactionProps): ReactElement {
  const navigation = useAppNavigation();
  const { work, commissionId } = transaction;
  // Reference images are private, and only the commission's own response has their signed URLs.
  const { data: commission } = useScreenQuery({
    ...getCommissionOptions({ path: { id: commissionId ?? '' } }),
    enabled: commissionId !== null,
  });

  function openSubject(): void {
    if (work) {
      navigation.push('WorkDetail', { workId: work.id });
    } else if (commissionId) {
      navigation.push('CommissionDetail', { commissionId });
    }
  }

  return (
    <TradeOverview
      subject={{ ...getTransactionSubject(transaction), image: (work ?? commission)?.cover }}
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
