import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Thumbnail } from '../../components/RemoteImage';
import { Touchable } from '../../components/Touchable';
import { TimeTag } from '../../components/works/TimeTag';
import { WorkStatusPill } from '../../components/works/WorkStatusPill';
import { spacing } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { WorkSummary } from '../../services/api/generated';
import { formatPrice } from '../../utils/format';

export const LATEST_WORK_IMAGE_SIZE = 84;

export function LatestWorkRow({ work }: { work: WorkSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Touchable
      role="link"
      onPress={() => navigation.push('WorkDetail', { workId: work.id })}
      style={styles.row}
    >
      <Thumbnail image={work.cover} size={LATEST_WORK_IMAGE_SIZE} />
      <View style={styles.text}>
        <AppText variant="caption" color="onSurfaceVariant">
          {t('artists.following.latestWork')}
        </AppText>
        <AppText weight="semiBold" numberOfLines={2}>
          {work.title}
        </AppText>
        <View style={styles.priceLine}>
          {work.currentPrice !== null && (
            <AppText variant="button" weight="bold" color="price">
              {formatPrice(work.currentPrice)}
            </AppText>
          )}
          {work.status !== 'active' && <WorkStatusPill status={work.status} />}
          {work.status === 'active' && work.endsAt !== null && <TimeTag endsAt={work.endsAt} />}
        </View>
      </View>
      <Icon name="chevron-forward" size={16} color="onSurfaceVariant" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  text: { flex: 1, gap: 2 },
  priceLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
});
