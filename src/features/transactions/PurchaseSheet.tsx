import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { OfflineHint } from '../../components/layout/BottomBar';
import { BottomSheet, type BottomSheetProps } from '../../components/layout/BottomSheet';
import { Thumbnail } from '../../components/RemoteImage';
import { SafetyNotice } from '../../components/trades/SafetyNotice';
import { radii, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePushPermission } from '../../hooks/usePushPermission';
import { isTransientError } from '../../services/api/errors';
import type { WorkDetail } from '../../services/api/generated';
import { requestPurchaseMutation } from '../../services/api/generated/@tanstack/react-query.gen';
import { formatDimensions, formatPrice, joinDetails } from '../../utils/format';

interface PurchaseSheetProps extends Pick<BottomSheetProps, 'isVisible' | 'onClose'> {
  work: WorkDetail;
  expectedPrice: number;
}

export function PurchaseSheet({
  work,
  expectedPrice,
  isVisible,
  onClose,
}: PurchaseSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { promptForPushOnce } = usePushPermission();
  const request = useApiMutation({
    ...requestPurchaseMutation(),
    successMessage: t('transactions.purchase.success'),
    onSuccess({ id }) {
      onClose();
      navigation.push('TransactionDetail', { transactionId: id });
      promptForPushOnce();
    },
    onError(error) {
      if (!isTransientError(error)) {
        onClose();
      }
    },
  });
  const footer = (
    <>
      <OfflineHint />
      <Button
        label={t('transactions.purchase.confirm')}
        needsConnection
        isLoading={request.isPending}
        onPress={() => request.mutate({ body: { workId: work.id, expectedPrice } })}
      />
    </>
  );

  return (
    <BottomSheet title={t('transactions.purchase.title')} {...{ isVisible, onClose, footer }}>
      <View style={styles.work}>
        <Thumbnail image={work.cover} size={56} />
        <View style={styles.workText}>
          <AppText weight="semiBold">{work.title}</AppText>
          <AppText variant="secondary" color="onSurfaceVariant">
            {joinDetails(work.sellerName, formatDimensions(work))}
          </AppText>
        </View>
      </View>
      <View style={styles.priceBox}>
        <AppText variant="price" color="price" isCentered>
          {formatPrice(expectedPrice)}
        </AppText>
        <AppText variant="secondary" color="onSurfaceVariant" isCentered>
          {t('transactions.purchase.explanation', { name: work.sellerName })}
        </AppText>
      </View>
      <SafetyNotice message={t('transactions.safetyNotices.buyer')} />
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  work: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  workText: { flex: 1 },
  priceBox: {
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceVariant,
  },
}));
