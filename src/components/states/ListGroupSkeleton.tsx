import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SkeletonBlock, SkeletonGroup } from './Skeleton';
import { radii, spacing } from '../../constants/theme';
import { ListGroup } from '../ListRow';

interface ListGroupSkeletonProps {
  /** The number of rows in each card. */
  rowCounts: number[];
  hasSwitches?: boolean;
}

/** The cards of a settings screen. */
export function ListGroupSkeleton({
  rowCounts,
  hasSwitches,
}: ListGroupSkeletonProps): ReactElement {
  return (
    <SkeletonGroup style={styles.groups}>
      {rowCounts.map((rowCount, groupIndex) => (
        <ListGroup key={groupIndex}>
          {Array.from({ length: rowCount }, (_, rowIndex) => (
            <View key={rowIndex} style={styles.row}>
              <View style={styles.text}>
                <SkeletonBlock width="30%" />
                <SkeletonBlock width="62%" />
              </View>
              {hasSwitches && <SkeletonBlock width={48} height={28} radius={radii.circle} />}
            </View>
          ))}
        </ListGroup>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  groups: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 14,
    paddingVertical: spacing.lg,
  },
  text: { flex: 1, gap: spacing.sm },
});
