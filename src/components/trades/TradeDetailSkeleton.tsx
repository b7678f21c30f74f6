import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { Card, Divider } from '../Card';
import { SkeletonBlock, SkeletonGroup, SkeletonLines, UserRowSkeleton } from '../states/Skeleton';

/** The overview card of a transaction or commission, above its timeline or brief. */
export function TradeDetailSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.cards}>
      <Card>
        <View style={styles.subject}>
          <SkeletonBlock width={84} height={84} />
          <SkeletonLines />
        </View>
        <Divider />
        <UserRowSkeleton style={styles.counterparty} />
      </Card>
      <Card style={styles.details}>
        {Array.from({ length: 4 }, (_, index) => (
          <SkeletonLines key={index} lineCount={2} />
        ))}
      </Card>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  subject: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 14 },
  counterparty: { paddingHorizontal: 14 },
  details: { gap: spacing.xxl, padding: spacing.lg },
});
