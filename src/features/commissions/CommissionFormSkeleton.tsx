import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SkeletonBlock, SkeletonGroup, SkeletonLines } from '../../components/states/Skeleton';
import { CONTROL_HEIGHT, radii, spacing } from '../../constants/theme';
import { zSubjectType } from '../../services/api/generated/zod.gen';

function FieldSkeleton({ children }: PropsWithChildren): ReactElement {
  return (
    <View style={styles.field}>
      <SkeletonBlock width={88} />
      <View style={styles.controls}>{children}</View>
    </View>
  );
}

export function CommissionFormSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.form}>
      <View style={styles.artist}>
        <SkeletonBlock width={48} height={48} radius={radii.circle} />
        <SkeletonLines lineCount={2} />
      </View>
      <FieldSkeleton>
        {zSubjectType.options.map((subjectType) => (
          <SkeletonBlock key={subjectType} width={66} height={36} radius={radii.chip} />
        ))}
      </FieldSkeleton>
      <FieldSkeleton>
        <SkeletonBlock height={112} radius={radii.card} />
      </FieldSkeleton>
      <FieldSkeleton>
        <SkeletonBlock width={112} height={112} radius={radii.card} />
      </FieldSkeleton>
      {['deadline', 'sizeNote', 'budget'].map((fieldName) => (
        <FieldSkeleton key={fieldName}>
          <SkeletonBlock height={CONTROL_HEIGHT} radius={radii.card} />
        </FieldSkeleton>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.xl, padding: spacing.lg },
  artist: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  field: { gap: 10 },
  controls: { flexDirection: 'row', gap: spacing.sm },
});
