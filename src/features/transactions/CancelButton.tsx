import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { FormTextField } from '../../components/forms/FormFields';
import { ButtonRow, OfflineHint } from '../../components/layout/BottomBar';
import { BottomSheet } from '../../components/layout/BottomSheet';
import { ActionButton } from '../../components/trades/ActionButton';
import { useApiMutation } from '../../hooks/useApiMutation';
import type { TransactionDetail } from '../../services/api/generated';
import { cancelTransactionMutation } from '../../services/api/generated/@tanstack/react-query.gen';
import { zCancellation } from '../../services/api/generated/zod.gen';
import { formatUserName } from '../../utils/format';
import { createFormResolver } from '../../utils/forms';

const SUGGESTION_KEYS = ['changedMind', 'noAgreement', 'noReply'] as const;

/** Opens a sheet that asks for the reason. */
export function CancelButton({ transaction }: { transaction: TransactionDetail }): ReactElement {
  const { t } = useTranslation();
  const { id, state, counterparty } = transaction;
  const subject = state === 'requested' ? 'request' : 'trade';
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = (): void => setIsSheetVisible(false);
  const form = useForm({
    resolver: createFormResolver(zCancellation),
    defaultValues: { reason: '' },
  });
  const cancellation = useApiMutation({
    ...cancelTransactionMutation(),
    successMessage: t(`transactions.cancel.${subject}.success`),
    onSuccess: closeSheet,
  });
  const suggestions = SUGGESTION_KEYS.map((key) => t(`transactions.cancel.suggestions.${key}`));

  return (
    <>
      <ActionButton
        variant="neutral"
        label={t(state === 'requested' ? 'transactions.cancel.requestLabel' : 'common.cancel')}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        title={t(`transactions.cancel.${subject}.title`)}
        isVisible={isSheetVisible}
        onClose={closeSheet}
        footer={
          <>
            <OfflineHint />
            <Button
              variant="destructive"
              label={t(`transactions.cancel.${subject}.confirm`)}
              needsConnection
              isLoading={cancellation.isPending}
              onPress={form.handleSubmit((body) => cancellation.mutate({ path: { id }, body }))}
            />
          </>
        }
      >
        <AppText color="onSurfaceVariant">
          {t('transactions.cancel.message', { name: formatUserName(counterparty) })}
        </AppText>
        <ButtonRow>
          {suggestions.map((reason) => (
            <Chip
              key={reason}
              label={reason}
              onPress={() => form.setValue('reason', reason, { shouldValidate: true })}
            />
          ))}
        </ButtonRow>
        <FormTextField
          control={form.control}
          name="reason"
          label={t('transactions.cancel.reason')}
          placeholder={t('transactions.cancel.placeholder')}
          multiline
          characterLimit={zCancellation.shape.reason.maxLength}
        />
      </BottomSheet>
    </>
  );
}
