import type { ComponentProps, ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { WorkCard, type WorkCardProps } from './WorkCard';
import { WorkCardSkeleton } from './WorkGrid';
import { spacing } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { WorkSummary } from '../../services/api/generated';
import { SectionHeader } from '../SectionHeader';
import { SkeletonGroup } from '../states/Skeleton';

const CARD_WIDTH = 166;
const LARGE_TEXT_CARD_WIDTH = 264;
const MAXIMUM_CARD_COUNT = 10;

interface WorkSectionProps
  extends ComponentProps<typeof SectionHeader>, Pick<WorkCardProps, 'subtitle'> {
  works: WorkSummary[] | undefined;
  isLoading?: boolean;
}

/** A titled, horizontally scrolling row of cards. Without works it renders nothing. */
export function WorkSection({
  works = [],
  isLoading = false,
  subtitle,
  ...headerProps
}: WorkSectionProps): ReactElement | null {
  const cardWidth = useIsLargeText() ? LARGE_TEXT_CARD_WIDTH : CARD_WIDTH;
  if (works.length === 0 && !isLoading) {
    return null;
  }
  return (
    <View>
      <SectionHeader {...headerProps} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {isLoading && <CardRowSkeleton cardWidth={cardWidth} />}
        {works.slice(0, MAXIMUM_CARD_COUNT).map((work) => (
          <View key={work.id} style={{ width: cardWidth }}>
            <WorkCard work={work} subtitle={subtitle} isSquare />
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

function CardRowSkeleton({ cardWidth }: { cardWidth: number }): ReactElement {
  return (
    <SkeletonGroup style={styles.skeleton}>
      {Array.from({ length: 3 }, (_, index) => (
        <View key={index} style={{ width: cardWidth }}>
          <WorkCardSkeleton imageHeight={cardWidth} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  skeleton: { flexDirection: 'row', gap: spacing.md },
});
