import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { FormMoneyField } from '../../components/forms/FormFields';
import { OfflineHint } from '../../components/layout/BottomBar';
import { BottomSheet } from '../../components/layout/BottomSheet';
import { Notice } from '../../components/Notice';
import { ActionButton } from '../../components/trades/ActionButton';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { CommissionDetail } from '../../services/api/generated';
import { acceptCommissionMutation } from '../../services/api/generated/@tanstack/react-query.gen';
import { zQuote } from '../../services/api/generated/zod.gen';
import { formatPrice, formatUserName } from '../../utils/format';
import { formatDate } from '../../utils/formatTime';
import { createFormResolver } from '../../utils/forms';

/** Opens a sheet that asks for the quote. */
export function AcceptButton({ commission }: { commission: CommissionDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id, budget, counterparty, deadline } = commission;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { control, handleSubmit } = useForm({
    resolver: createFormResolver(zQuote),
    defaultValues: { quotedPrice: budget },
  });
  const isAboveBudget = useWatch({ control, name: 'quotedPrice' }) > budget;
  const hintKey = isAboveBudget ? 'aboveBudgetHint' : 'budgetHint';
  const acceptance = useApiMutation({
    ...acceptCommissionMutation(),
    successMessage: t('commissions.accept.success'),
    onSuccess({ transactionId }) {
      if (transactionId) {
        navigation.replace('TransactionDetail', { transactionId });
      }
    },
  });

  return (
    <>
      <ActionButton label={t('commissions.accept.label')} onPress={() => setIsSheetVisible(true)} />
      <BottomSheet
        title={t('commissions.accept.title')}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        footer={
          <>
            <OfflineHint />
            <Button
              label={t('commissions.accept.confirm')}
              needsConnection
              isLoading={acceptance.isPending}
              onPress={handleSubmit((body) => acceptance.mutate({ path: { id }, body }))}
            />
          </>
        }
      >
        <FormMoneyField
          control={control}
          name="quotedPrice"
          label={t('commissions.accept.field')}
          hint={t(`commissions.accept.${hintKey}`, { budget: formatPrice(budget) })}
          returnKeyType="done"
        />
        <Notice
          icon="shield-checkmark-outline"
          message={t('commissions.accept.notice', {
            name: formatUserName(counterparty),
            date: formatDate(deadline, 'date'),
          })}
        />
      </BottomSheet>
    </>
  );
}
