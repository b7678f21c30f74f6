import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AVATAR_SIZE } from './AvatarEditor';
import { SkeletonBlock, SkeletonGroup } from '../../components/states/Skeleton';
import { CONTROL_HEIGHT, radii, spacing } from '../../constants/theme';

export function ProfileFormSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.form}>
      <SkeletonBlock width={AVATAR_SIZE} height={AVATAR_SIZE} radius={radii.circle} />
      <SkeletonBlock width={120} height={36} radius={radii.chip} />
      <SkeletonBlock height={CONTROL_HEIGHT} radius={radii.card} />
      <SkeletonBlock height={112} radius={radii.card} />
      <SkeletonBlock height={CONTROL_HEIGHT} radius={radii.card} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  form: { alignItems: 'center', gap: spacing.xxl, padding: spacing.lg },
});
