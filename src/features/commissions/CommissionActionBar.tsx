import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AcceptButton } from './AcceptButton';
import { BottomBar, ButtonRow } from '../../components/layout/BottomBar';
import { ActionButton } from '../../components/trades/ActionButton';
import { ViewTransactionButton } from '../../components/trades/ViewTransactionButton';
import { useConfirmation } from '../../context/ConfirmationContext';
import { useApiMutation } from '../../hooks/useApiMutation';
import type { CommissionDetail } from '../../services/api/generated';
import {
  declineCommissionMutation,
  withdrawCommissionMutation,
} from '../../services/api/generated/@tanstack/react-query.gen';
import { formatUserName } from '../../utils/format';

interface CommissionProps {
  commission: CommissionDetail;
}

function CloseCommissionButton({
  commission: { id, counterparty },
  action,
}: CommissionProps & { action: 'decline' | 'withdraw' }): ReactElement {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const mutation = useApiMutation({
    ...(action === 'decline' ? declineCommissionMutation() : withdrawCommissionMutation()),
    successMessage: t(`commissions.${action}.success`),
  });
  return (
    <ActionButton
      variant="neutral"
      label={t(`commissions.${action}.label`)}
      isLoading={mutation.isPending}
      onPress={() =>
        requestConfirmation({
          title: t(`commissions.${action}.title`),
          message: t('commissions.closeMessage', { name: formatUserName(counterparty) }),
          confirmLabel: t(`commissions.${action}.confirm`),
          isDestructive: true,
          onConfirm: () => mutation.mutate({ path: { id } }),
        })
      }
    />
  );
}

export function CommissionActionBar({ commission }: CommissionProps): ReactElement | null {
  const { transactionId } = commission;
  const actions = new Set(commission.allowedActions);
  if (actions.size === 0 && !transactionId) {
    return null;
  }
  return (
    <BottomBar needsConnection={actions.size > 0}>
      <ButtonRow>
        {actions.has('withdraw') && (
          <CloseCommissionButton commission={commission} action="withdraw" />
        )}
        {actions.has('decline') && (
          <CloseCommissionButton commission={commission} action="decline" />
        )}
        {actions.has('accept') && <AcceptButton commission={commission} />}
        {transactionId && <ViewTransactionButton transactionId={transactionId} />}
      </ButtonRow>
    </BottomBar>
  );
}
