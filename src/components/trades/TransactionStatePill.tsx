import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tone } from '../../constants/theme';
import type { TransactionState } from '../../services/api/generated';
import { StatusPill } from '../StatusPill';

const TONE_BY_STATE: Record<TransactionState, Tone> = {
  requested: 'warning',
  promised: 'success',
  completed: 'primary',
  cancelled: 'error',
  declined: 'error',
};

export function TransactionStatePill({ state }: { state: TransactionState }): ReactElement {
  const { t } = useTranslation();
  return <StatusPill label={t(`transactions.states.${state}`)} tone={TONE_BY_STATE[state]} />;
}
