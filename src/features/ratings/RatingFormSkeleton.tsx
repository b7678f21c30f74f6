import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SkeletonBlock, SkeletonGroup } from '../../components/states/Skeleton';
import { radii, spacing } from '../../constants/theme';

export function RatingFormSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <SkeletonBlock width={72} height={72} radius={radii.circle} />
      <SkeletonBlock width="80%" height={24} />
      <SkeletonBlock width="64%" height={44} />
      <SkeletonBlock height={120} radius={radii.card} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: { alignItems: 'center', gap: spacing.xl, padding: spacing.lg },
});
