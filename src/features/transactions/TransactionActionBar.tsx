import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CancelButton } from './CancelButton';
import { BottomBar, ButtonRow } from '../../components/layout/BottomBar';
import { ActionButton } from '../../components/trades/ActionButton';
import { useConfirmation } from '../../context/ConfirmationContext';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRequireAccount } from '../../hooks/useRequireAccount';
import type { TransactionDetail } from '../../services/api/generated';
import {
  completeTransactionMutation,
  declineTransactionMutation,
  promiseTransactionMutation,
} from '../../services/api/generated/@tanstack/react-query.gen';
import { formatPrice, formatUserName } from '../../utils/format';

const MUTATION_OPTIONS_BY_ACTION = {
  promise: promiseTransactionMutation(),
  decline: declineTransactionMutation(),
  complete: completeTransactionMutation(),
};

interface TransactionProps {
  transaction: TransactionDetail;
}

function ConfirmedActionButton({
  transaction: { id, origin, counterparty, amount },
  action,
}: TransactionProps & { action: keyof typeof MUTATION_OPTIONS_BY_ACTION }): ReactElement {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const mutation = useApiMutation({
    ...MUTATION_OPTIONS_BY_ACTION[action],
    successMessage: t(`transactions.actions.${action}.success`),
  });
  const isDestructive = action === 'decline';
  const values = { name: formatUserName(counterparty), amount: formatPrice(amount) };
  const message =
    origin === 'auction' && action !== 'complete'
      ? t(`transactions.actions.${action}.auctionMessage`, values)
      : t(`transactions.actions.${action}.message`, values);
  return (
    <ActionButton
      variant={isDestructive ? 'neutral' : 'primary'}
      label={t(`transactions.actions.${action}.label`)}
      isLoading={mutation.isPending}
      onPress={() =>
        requestConfirmation({
          title: t(`transactions.actions.${action}.title`, values),
          message,
          confirmLabel: t(`transactions.actions.${action}.confirm`),
          cancelLabel: t('transactions.actions.notNow'),
          isDestructive,
          onConfirm: () => mutation.mutate({ path: { id } }),
        })
      }
    />
  );
}

function RateButton({ transaction }: TransactionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const requireAccount = useRequireAccount();
  const name = formatUserName(transaction.counterparty);
  const openForm = (): void => navigation.navigate('Rate', { transactionId: transaction.id });
  return (
    <ActionButton
      variant={transaction.ownRating ? 'neutral' : 'primary'}
      label={transaction.ownRating ? t('ratings.edit') : t('ratings.rate', { name })}
      onPress={() => requireAccount({ action: 'request' }, openForm)}
    />
  );
}

export function TransactionActionBar({ transaction }: TransactionProps): ReactElement | null {
  const actions = new Set(transaction.allowedActions);
  if (actions.size === 0) {
    return null;
  }
  const confirmedActions = (['decline', 'promise', 'complete'] as const).filter((action) =>
    actions.has(action),
  );
  return (
    <BottomBar>
      <ButtonRow>
        {actions.has('cancel') && <CancelButton transaction={transaction} />}
        {confirmedActions.map((action) => (
          <ConfirmedActionButton key={action} transaction={transaction} action={action} />
        ))}
        {actions.has('rate') && <RateButton transaction={transaction} />}
      </ButtonRow>
    </BottomBar>
  );
}
