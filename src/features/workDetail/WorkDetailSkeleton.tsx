import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCarouselHeight } from './ImageCarousel';
import { SkeletonBlock, SkeletonGroup, SkeletonLines } from '../../components/states/Skeleton';
import { radii, spacing } from '../../constants/theme';

export function WorkDetailSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <SkeletonBlock height={useCarouselHeight()} radius={0} />
      <View style={styles.text}>
        <SkeletonBlock width="62%" height={26} />
        <SkeletonBlock width="34%" />
        <View style={styles.artist}>
          <SkeletonBlock width={44} height={44} radius={radii.circle} />
          <SkeletonBlock width="40%" height={16} />
        </View>
        <SkeletonLines />
      </View>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  text: { gap: spacing.lg, padding: spacing.lg },
  artist: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
