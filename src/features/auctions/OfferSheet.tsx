import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AuctionSummary } from './AuctionSummary';
import { getSuggestedMaximum, MaximumField, useMaximumForm } from './MaximumField';
import type { OpenAuction } from './openAuction';
import { useCreateOffer } from './useCreateOffer';
import type { OfferConfirmation } from './useOfferForm';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { SwitchRow } from '../../components/forms/SwitchRow';
import { OfflineHint } from '../../components/layout/BottomBar';
import { BottomSheet } from '../../components/layout/BottomSheet';
import { Notice } from '../../components/Notice';
import { radii, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { formatPrice } from '../../utils/format';

export function OfferSheet({
  work,
  draft,
  isVisible,
  onClose,
  onAccepted,
  onTooLow,
}: OfferConfirmation & { work: OpenAuction }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [hasMaximum, setHasMaximum] = useState(false);
  const form = useMaximumForm(draft.amount, getSuggestedMaximum(draft.amount, work.minIncrement));
  const { sendOffer, isPending } = useCreateOffer(work.id, {
    onTooLow,
    onAccepted() {
      form.resetField('maximumAmount');
      setHasMaximum(false);
      onAccepted();
    },
  });
  const price = formatPrice(draft.amount);
  const increment = formatPrice(work.minIncrement);

  const confirmOffer =
    hasMaximum && !draft.isHighestBidder
      ? form.handleSubmit(({ maximumAmount }) => sendOffer(draft.amount, maximumAmount))
      : () => sendOffer(draft.amount);

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('auctions.offer.confirmTitle')}
      footer={
        <>
          <OfflineHint />
          <Button
            label={t('auctions.offer.confirmButton', { price })}
            needsConnection
            isLoading={isPending}
            onPress={confirmOffer}
          />
        </>
      }
    >
      <AuctionSummary work={work} />
      <View accessible style={styles.amount}>
        <AppText variant="secondary" color="onSurfaceVariant">
          {t('auctions.offer.amountLabel')}
        </AppText>
        <AppText variant="price" color="price" numberOfLines={1} adjustsFontSizeToFit>
          {price}
        </AppText>
      </View>
      {draft.isHighestBidder ? (
        <Notice tone="warning" message={t('auctions.offer.alreadyLeading')} />
      ) : (
        <View style={styles.maximum}>
          <SwitchRow
            label={t('auctions.maximum.title')}
            description={t('auctions.maximum.explanation', { increment })}
            value={hasMaximum}
            onChange={setHasMaximum}
          />
          {hasMaximum && <MaximumField form={form} minIncrement={work.minIncrement} />}
        </View>
      )}
      <Notice icon="shield-checkmark-outline" message={t('auctions.offer.commitment')} />
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  amount: {
    alignItems: 'center',
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceVariant,
  },
  maximum: { gap: spacing.sm },
}));
