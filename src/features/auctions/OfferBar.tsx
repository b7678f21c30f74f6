import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BidStatusPill } from './BidStatusPill';
import { MaximumControl } from './MaximumControl';
import { OfferSheet } from './OfferSheet';
import { isOpenAuction, type OpenAuction, PRICE_LIMIT } from './openAuction';
import { useOfferForm } from './useOfferForm';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { MoneyField } from '../../components/forms/MoneyField';
import { BottomBar, ButtonRow } from '../../components/layout/BottomBar';
import { spacing } from '../../constants/theme';
import { useCountdown } from '../../hooks/useCountdown';
import { useRequireAccount } from '../../hooks/useRequireAccount';
import type { WorkDetail } from '../../services/api/generated';
import { formatPrice } from '../../utils/format';

/** Returns the reason why no offer is possible, if there is one. */
function useDisabledReason({ endsAt, minimumAmount }: OpenAuction): string | undefined {
  const { t } = useTranslation();
  const isExpired = useCountdown(endsAt, (seconds) => seconds === 0);
  if (isExpired) {
    return t('auctions.closing');
  }
  return minimumAmount > PRICE_LIMIT ? t('auctions.offer.priceLimitReached') : undefined;
}

function OpenAuctionBar({ work }: { work: OpenAuction }): ReactElement {
  const { t } = useTranslation();
  const requireAccount = useRequireAccount();
  const { field, confirmation, submitAmount } = useOfferForm(work);
  const disabledReason = useDisabledReason(work);
  const minimumText = t('auctions.offer.minimum', { price: formatPrice(work.minimumAmount) });
  // The field's error replaces `minimumText`, because it states the violated limit itself.
  const hint = field.error ? undefined : minimumText;
  const startOffer = (): void => requireAccount({ action: 'offer' }, submitAmount);

  return (
    <BottomBar>
      <ButtonRow>
        {work.bidStatus && <BidStatusPill status={work.bidStatus} />}
        {work.isHighestBidder && !disabledReason ? (
          <View style={styles.maximum}>
            <MaximumControl work={work} />
          </View>
        ) : (
          <AppText variant="secondary" color="onSurfaceVariant">
            {disabledReason ?? hint}
          </AppText>
        )}
      </ButtonRow>
      {!disabledReason && (
        <View style={styles.form}>
          <MoneyField
            {...field}
            label={t('auctions.offer.amountLabel')}
            isLabelHidden
            returnKeyType="done"
            onSubmitEditing={startOffer}
            style={styles.field}
          />
          <Button
            label={t('auctions.offer.button')}
            needsConnection
            onPress={startOffer}
            style={styles.button}
          />
        </View>
      )}
      <OfferSheet work={work} {...confirmation} />
    </BottomBar>
  );
}

export function OfferBar({ work }: { work: WorkDetail }): ReactElement | null {
  return isOpenAuction(work) ? <OpenAuctionBar work={work} /> : null;
}

const styles = StyleSheet.create({
  maximum: { flexShrink: 1, marginLeft: 'auto' },
  form: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  field: { flex: 1 },
  button: { minWidth: '34%' },
});
