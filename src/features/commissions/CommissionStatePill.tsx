import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusPill } from '../../components/StatusPill';
import { TransactionStatePill } from '../../components/trades/TransactionStatePill';
import type { Tone } from '../../constants/theme';
import type { CommissionState, CommissionSummary } from '../../services/api/generated';

const TONE_BY_STATE: Record<CommissionState, Tone> = {
  sent: 'warning',
  accepted: 'success',
  declined: 'error',
  withdrawn: 'neutral',
};

/** An accepted commission shows the state of its transaction. */
export function CommissionStatePill({
  commission: { state, transactionState },
}: {
  commission: CommissionSummary;
}): ReactElement {
  const { t } = useTranslation();
  if (transactionState) {
    return <TransactionStatePill state={transactionState} />;
  }
  return <StatusPill label={t(`commissions.states.${state}`)} tone={TONE_BY_STATE[state]} />;
}
