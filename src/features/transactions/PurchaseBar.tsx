import { useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PurchaseSheet } from './PurchaseSheet';
import { AppText } from '../../components/AppText';
import { BottomBar, ButtonRow } from '../../components/layout/BottomBar';
import { ActionButton } from '../../components/trades/ActionButton';
import { ViewTransactionButton } from '../../components/trades/ViewTransactionButton';
import { useChangeAnnouncement } from '../../hooks/useChangeAnnouncement';
import { useRealtimeEvent } from '../../hooks/useRealtime';
import { useRequireAccount } from '../../hooks/useRequireAccount';
import type { WorkDetail } from '../../services/api/generated';
import { getWorkQueryKey } from '../../services/api/generated/@tanstack/react-query.gen';
import { formatPrice } from '../../utils/format';

function RequestButton({ work, price }: { work: WorkDetail; price: number }): ReactElement {
  const { t } = useTranslation();
  const requireAccount = useRequireAccount();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  // Fixed when the sheet opens, so that a live price edit cannot change what the buyer confirms.
  const [expectedPrice, setExpectedPrice] = useState(price);

  function openSheet(): void {
    setExpectedPrice(price);
    setIsSheetVisible(true);
  }

  return (
    <>
      <ActionButton
        label={t('transactions.purchase.request')}
        onPress={() => requireAccount({ action: 'request' }, openSheet)}
      />
      <PurchaseSheet
        work={work}
        expectedPrice={expectedPrice}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

function UnavailableStatus({ work }: { work: WorkDetail }): ReactElement {
  const { t } = useTranslation();
  // An auction past endsAt is still active until the close job has run.
  const isClosing = work.saleType === 'auction' && work.status === 'active';
  const status = work.status === 'reserved' || work.status === 'sold' ? work.status : 'ended';
  return (
    <AppText variant="secondary" color="onSurfaceVariant" isCentered style={styles.status}>
      {isClosing ? t('auctions.closing') : t(`transactions.purchase.${status}`)}
    </AppText>
  );
}

/** The bottom bar of another user's work, unless it is a running auction. */
export function PurchaseBar({ work }: { work: WorkDetail }): ReactElement {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { id, transactionId } = work;
  const price = work.saleType === 'fixed' ? work.price : null;
  const canRequest = !transactionId && price !== null && work.allowedActions.includes('request');
  useChangeAnnouncement(
    price === null
      ? null
      : t('transactions.purchase.priceAnnouncement', { price: formatPrice(price) }),
  );

  // A declined request changes the viewer's transactionId without a work.updated event.
  useRealtimeEvent('transaction.updated', (event) => {
    if (event.transactionId === transactionId) {
      void queryClient.invalidateQueries({ queryKey: getWorkQueryKey({ path: { id } }) });
    }
  });

  return (
    <BottomBar needsConnection={canRequest}>
      <ButtonRow>
        {price !== null && (
          <View accessible style={styles.price}>
            <AppText variant="caption" color="onSurfaceVariant">
              {t('transactions.purchase.price')}
            </AppText>
            <AppText weight="bold" color="price" style={styles.amount}>
              {formatPrice(price)}
            </AppText>
          </View>
        )}
        {canRequest && <RequestButton work={work} price={price} />}
        {transactionId && <ViewTransactionButton transactionId={transactionId} />}
        {!canRequest && !transactionId && <UnavailableStatus work={work} />}
      </ButtonRow>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  price: { flexGrow: 8 },
  amount: { fontSize: 22, lineHeight: 28 },
  status: { flexGrow: 1, flexBasis: 140 },
});
