import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { WorkCard, type WorkCardProps } from './WorkCard';
import { spacing } from '../../constants/theme';
import type { WorkSummary } from '../../services/api/generated';

export const HORIZONTAL_CARD_WIDTH = 166;
const MAXIMUM_CARD_COUNT = 10;

interface HorizontalWorkListProps extends Pick<WorkCardProps, 'subtitle'> {
  works: WorkSummary[];
}

export function HorizontalWorkList({ works, subtitle }: HorizontalWorkListProps): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {works.slice(0, MAXIMUM_CARD_COUNT).map((work) => (
        <View key={work.id} style={styles.cell}>
          <WorkCard work={work} subtitle={subtitle} isSquare />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  cell: { width: HORIZONTAL_CARD_WIDTH },
});
