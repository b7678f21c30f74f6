import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { NextStepRow } from './NextStepRow';
import type { TradeSubject } from './tradeSubject';
import { spacing } from '../../constants/theme';
import { formatPrice } from '../../utils/format';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Thumbnail } from '../RemoteImage';
import { SkeletonBlock, SkeletonGroup, SkeletonLines } from '../states/Skeleton';
import { Touchable } from '../Touchable';

const THUMBNAIL_SIZE = 72;

interface TradeCardProps {
  subject: TradeSubject;
  detail: string;
  statePill: ReactElement;
  /** Text for what the viewer has to do next, if anything. */
  nextStep?: ReactNode;
  onPress(): void;
}

/** A transaction or a commission in a list. */
export function TradeCard({
  subject,
  detail,
  statePill,
  nextStep,
  onPress,
}: TradeCardProps): ReactElement {
  return (
    <Touchable role="link" onPress={onPress} style={styles.card}>
      <Card>
        <View style={styles.row}>
          <Thumbnail image={subject.image} fallbackIcon={subject.icon} size={THUMBNAIL_SIZE} />
          <View style={styles.text}>
            <View style={styles.titleRow}>
              <AppText weight="semiBold" numberOfLines={2} style={styles.title}>
                {subject.title}
              </AppText>
              {statePill}
            </View>
            <AppText variant="secondary" color="onSurfaceVariant">
              {detail}
            </AppText>
            <AppText variant="button" weight="bold" color="price">
              {formatPrice(subject.amount)}
            </AppText>
          </View>
        </View>
        {Boolean(nextStep) && <NextStepRow>{nextStep}</NextStepRow>}
      </Card>
    </Touchable>
  );
}

export function TradeCardsSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      {Array.from({ length: 4 }, (_, index) => (
        <Card key={index} style={[styles.card, styles.row]}>
          <SkeletonBlock width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} />
          <SkeletonLines />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.lg, marginTop: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  text: { flex: 1, gap: 2 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: spacing.sm,
  },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 80 },
});
