import { t } from 'i18next';

import type { StoredImage, TransactionSummary } from '../../services/api/generated';
import type { IconName } from '../Icon';

/** The work or commission that a trade concerns. `icon` is the fallback for a missing image. */
export interface TradeSubject {
  title: string;
  image: StoredImage | null | undefined;
  icon: IconName;
  amount: number;
}

export function getTransactionSubject(transaction: TransactionSummary): TradeSubject {
  const { work, commissionDescription, origin, amount } = transaction;
  return {
    title: work?.title ?? commissionDescription ?? t('transactions.unavailableWork'),
    image: work?.cover,
    icon: origin === 'commission' ? 'brush-outline' : 'image-outline',
    amount,
  };
}
