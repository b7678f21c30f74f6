import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { WorkStatusPill } from '../../components/works/WorkStatusPill';
import { spacing } from '../../constants/theme';
import type { WorkDetail } from '../../services/api/generated';
import { formatDimensions, formatPrice, joinDetails } from '../../utils/format';

export function WorkHeading({ work }: { work: WorkDetail }): ReactElement {
  const { t } = useTranslation();
  const subtitle = joinDetails(
    work.category && t(`categories.${work.category}`),
    // AuctionPanel moves WorkFacts out of the initial viewport.
    work.saleType === 'auction' && joinDetails(work.medium, formatDimensions(work)),
    work.year,
  );
  // Other viewers see the price beside the purchase button.
  const price = work.isOwnWork && work.saleType === 'fixed' ? work.price : null;
  return (
    <View style={styles.heading}>
      {work.status !== 'active' && <WorkStatusPill status={work.status} />}
      <AppText variant="title" role="heading" selectable>
        {work.title}
      </AppText>
      {subtitle !== '' && (
        <AppText variant="secondary" color="onSurfaceVariant">
          {subtitle}
        </AppText>
      )}
      {price !== null && (
        <AppText variant="price" color="price">
          {formatPrice(price)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: spacing.xs } });
