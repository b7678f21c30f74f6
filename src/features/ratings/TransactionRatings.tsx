import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RatingBody } from './RatingBody';
import { ReportRatingButton } from './ReportRatingButton';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { spacing, TOUCH_TARGET_SIZE } from '../../constants/theme';
import type { TransactionDetail } from '../../services/api/generated';
import { formatUserName } from '../../utils/format';

function RatingCard({
  title,
  action,
  children,
}: PropsWithChildren<{ title: string; action?: ReactElement }>): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" weight="semiBold" style={styles.title}>
          {title}
        </AppText>
        {action}
      </View>
      <View style={styles.content}>{children}</View>
    </Card>
  );
}

/** The rating that the viewer received and the one that they gave. */
export function TransactionRatings({
  transaction: { ownRating, receivedRating, counterparty },
}: {
  transaction: TransactionDetail;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {receivedRating && (
        <RatingCard
          title={t('ratings.receivedRating', { name: formatUserName(counterparty) })}
          action={<ReportRatingButton rating={receivedRating} rater={counterparty} />}
        >
          <RatingBody rating={receivedRating} />
        </RatingCard>
      )}
      {ownRating && (
        <RatingCard title={t('ratings.ownRating')}>
          <RatingBody rating={ownRating} />
          {ownRating.isHidden && (
            <Notice tone="error" icon="eye-off-outline" message={t('ratings.hidden')} />
          )}
        </RatingCard>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.lg },
  header: { minHeight: TOUCH_TARGET_SIZE, flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  content: { gap: spacing.sm },
});
