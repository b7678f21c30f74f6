import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AuctionSummary } from './AuctionSummary';
import { getSuggestedMaximum, MaximumField, useMaximumForm } from './MaximumField';
import type { OpenAuction } from './openAuction';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { OfflineHint } from '../../components/layout/BottomBar';
import { BottomSheet } from '../../components/layout/BottomSheet';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useRequireAccount } from '../../hooks/useRequireAccount';
import {
  removeOfferMaximumMutation,
  setOfferMaximumMutation,
} from '../../services/api/generated/@tanstack/react-query.gen';
import { formatPrice } from '../../utils/format';

/** The leader's button and sheet for setting, changing or removing the maximum. */
export function MaximumControl({ work }: { work: OpenAuction }): ReactElement {
  const { t } = useTranslation();
  const requireAccount = useRequireAccount();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { currentPrice, minIncrement, maximumAmount } = work;
  const form = useMaximumForm(
    currentPrice,
    maximumAmount ?? getSuggestedMaximum(currentPrice, minIncrement),
  );
  const path = { id: work.id };
  const price = maximumAmount && formatPrice(maximumAmount);

  function closeSheet(): void {
    setIsSheetVisible(false);
    form.resetField('maximumAmount');
  }

  const saveMaximum = useApiMutation({
    ...setOfferMaximumMutation(),
    successMessage: t('auctions.maximum.saved'),
    onSuccess: closeSheet,
  });
  const removeMaximum = useApiMutation({
    ...removeOfferMaximumMutation(),
    successMessage: t('auctions.maximum.removed'),
    onSuccess: closeSheet,
  });

  const footer = (
    <>
      <OfflineHint />
      <Button
        label={t('auctions.maximum.save')}
        needsConnection
        isLoading={saveMaximum.isPending}
        isDisabled={removeMaximum.isPending}
        onPress={form.handleSubmit((body) => saveMaximum.mutate({ path, body }))}
      />
      {maximumAmount !== null && (
        <Button
          variant="neutral"
          label={t('auctions.maximum.remove')}
          needsConnection
          isLoading={removeMaximum.isPending}
          isDisabled={saveMaximum.isPending}
          onPress={() => removeMaximum.mutate({ path })}
        />
      )}
    </>
  );

  return (
    <>
      <Button
        variant="tinted"
        size="small"
        icon="flash-outline"
        label={price ? t('auctions.maximum.value', { price }) : t('auctions.maximum.set')}
        accessibilityLabel={price ? t('auctions.maximum.change', { price }) : undefined}
        needsConnection
        onPress={() => requireAccount({ action: 'offer' }, () => setIsSheetVisible(true))}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        onClose={closeSheet}
        title={t('auctions.maximum.title')}
        footer={footer}
      >
        <AuctionSummary work={work} />
        <AppText variant="secondary" color="onSurfaceVariant">
          {t('auctions.maximum.explanation', { increment: formatPrice(minIncrement) })}
        </AppText>
        <MaximumField form={form} minIncrement={minIncrement} />
      </BottomSheet>
    </>
  );
}
