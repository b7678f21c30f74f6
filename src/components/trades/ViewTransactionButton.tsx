import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from './ActionButton';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function ViewTransactionButton({ transactionId }: { transactionId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ActionButton
      variant="tinted"
      needsConnection={false}
      label={t('transactions.view')}
      onPress={() => navigation.push('TransactionDetail', { transactionId })}
    />
  );
}
