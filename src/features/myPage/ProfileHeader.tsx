import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsNarrowScreen } from './useIsNarrowScreen';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { RatingLine } from '../../components/Stars';
import { QueryView } from '../../components/states/QueryView';
import { SkeletonBlock, SkeletonGroup, SkeletonLines } from '../../components/states/Skeleton';
import { radii, spacing } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useScreenQuery } from '../../hooks/useScreenQuery';
import type { CurrentUser } from '../../services/api/generated';
import { getCurrentUserOptions } from '../../services/api/generated/@tanstack/react-query.gen';

const AVATAR_SIZE = 64;

function ProfileSummary({ user }: { user: CurrentUser }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isNarrow = useIsNarrowScreen();
  const canEdit = user.status === 'active' && !user.isBrowseOnly;
  const detail = user.isArtist
    ? t('common.followerCount', { count: user.followerCount })
    : t(`regions.${user.region}`);
  return (
    <View style={[styles.row, styles.wrapping]}>
      <Avatar user={user} size={AVATAR_SIZE} />
      <View style={styles.text}>
        <AppText variant="heading">{user.displayName}</AppText>
        <RatingLine user={user} detail={detail} />
      </View>
      {canEdit && (
        <Button
          variant="neutral"
          size="small"
          label={t('myPage.profile.title')}
          onPress={() => navigation.navigate('EditProfile')}
          style={isNarrow && styles.fullWidth}
        />
      )}
    </View>
  );
}

export function ProfileHeader(): ReactElement {
  const { t } = useTranslation();
  const query = useScreenQuery(getCurrentUserOptions());
  const skeleton = (
    <SkeletonGroup style={styles.row}>
      <SkeletonBlock width={AVATAR_SIZE} height={AVATAR_SIZE} radius={radii.circle} />
      <SkeletonLines />
    </SkeletonGroup>
  );
  return (
    <QueryView query={query} skeleton={skeleton} errorTitle={t('myPage.profileErrorTitle')}>
      {(user) => <ProfileSummary user={user} />}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  wrapping: { flexWrap: 'wrap' },
  text: { flex: 1, gap: 2 },
  fullWidth: { width: '100%' },
});
