import { t } from 'i18next';

import type { TradeSubject } from '../../components/trades/tradeSubject';
import type { CommissionSummary } from '../../services/api/generated';

export function getCommissionSubject(commission: CommissionSummary): TradeSubject {
  return {
    title: t(`commissions.subjectTitles.${commission.subjectType}`),
    image: commission.cover,
    icon: 'brush-outline',
    amount: commission.quotedPrice ?? commission.budget,
  };
}
