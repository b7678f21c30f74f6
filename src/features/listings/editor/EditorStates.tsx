import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SkeletonBlock, SkeletonGroup } from '../../../components/states/Skeleton';
import { StateView } from '../../../components/states/StateView';
import { radii, spacing } from '../../../constants/theme';
import { useAppNavigation } from '../../../hooks/useAppNavigation';

export function EditorSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <SkeletonBlock height={24} />
      <SkeletonBlock width="45%" height={30} />
      <View style={styles.tiles}>
        <SkeletonBlock width="48%" height={160} radius={radii.card} />
        <SkeletonBlock width="48%" height={160} radius={radii.card} />
      </View>
    </SkeletonGroup>
  );
}

export function NotEditableState({ workId }: { workId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <StateView
      icon="lock-closed-outline"
      title={t('listings.editor.notEditableTitle')}
      message={t('listings.editor.notEditableMessage')}
      action={{
        label: t('listings.editor.viewWork'),
        onPress: () => navigation.popTo('WorkDetail', { workId }),
      }}
    />
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.xl, padding: spacing.lg },
  tiles: { flexDirection: 'row', justifyContent: 'space-between' },
});
