import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type NativeScrollEvent, type NativeSyntheticEvent, StyleSheet, View } from 'react-native';

import { IconButton } from '../components/IconButton';
import { ActionSheet } from '../components/layout/ActionSheet';
import { Screen } from '../components/layout/Screen';
import { QueryView } from '../components/states/QueryView';
import { useReportUserAction } from '../components/trades/useReportUserAction';
import { UnderlineTabs } from '../components/UnderlineTabs';
import { ArtistWorkGrid } from '../features/artists/ArtistWorkGrid';
import { ProfileHeader, ProfileHeaderSkeleton } from '../features/artists/ProfileHeader';
import { ProfileToolbar } from '../features/artists/ProfileToolbar';
import { useArtistWorks } from '../features/artists/useArtistLists';
import { useBlockAction } from '../features/blocks/useBlockAction';
import { ReviewList } from '../features/ratings/ReviewList';
import { useShare } from '../features/sharing/useShare';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { useScreenQuery } from '../hooks/useScreenQuery';
import { useSessionState } from '../hooks/useSession';
import type { ScreenProps } from '../navigation/types';
import { getErrorStatus } from '../services/api/errors';
import type { ArtistProfile } from '../services/api/generated';
import { getArtistOptions } from '../services/api/generated/@tanstack/react-query.gen';

/** The scroll offset at which the cover has left the toolbar's background. */
const OPAQUE_TOOLBAR_OFFSET = 90;

interface ToolbarActionsProps {
  artist: ArtistProfile;
  isOverlay: boolean;
}

function ProfileMenu({ artist, isOverlay }: ToolbarActionsProps): ReactElement {
  const { t } = useTranslation();
  const reportAction = useReportUserAction({ ...artist, isDeleted: false });
  const blockAction = useBlockAction(artist);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.moreOptions')}
        isOverlay={isOverlay}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        title={artist.displayName}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        actions={[{ ...reportAction, label: t('common.report') }, blockAction]}
      />
    </>
  );
}

function ToolbarActions({ artist, isOverlay }: ToolbarActionsProps): ReactElement {
  const { t } = useTranslation();
  const { shareArtist } = useShare();
  const isOwnProfile = useSessionState().userId === artist.id;
  return (
    <>
      <IconButton
        icon="share-outline"
        label={t('common.share')}
        isOverlay={isOverlay}
        onPress={() => shareArtist(artist)}
      />
      {!isOwnProfile && <ProfileMenu artist={artist} isOverlay={isOverlay} />}
    </>
  );
}

export function ArtistProfileScreen({ route }: ScreenProps<'ArtistProfile'>): ReactElement {
  const { artistId } = route.params;
  const { t } = useTranslation();
  const profileQuery = useScreenQuery(getArtistOptions({ path: { id: artistId } }));
  const worksQuery = useArtistWorks(artistId);
  const refreshControl = usePullToRefresh(() =>
    Promise.all([profileQuery.refetch(), worksQuery.refetch()]),
  );
  const [selectedTab, setSelectedTab] = useState<'works' | 'reviews'>();
  const [isCoverVisible, setIsCoverVisible] = useState(true);
  const profile = getErrorStatus(profileQuery.error) === 404 ? undefined : profileQuery.data;
  const isOverlay = profile ? isCoverVisible : profileQuery.isLoading;

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    setIsCoverVisible(nativeEvent.contentOffset.y < OPAQUE_TOOLBAR_OFFSET);
  }

  function renderProfile(artist: ArtistProfile): ReactElement {
    const tab = selectedTab ?? (artist.isArtist ? 'works' : 'reviews');
    const header = (
      <View>
        <ProfileHeader artist={artist} />
        <UnderlineTabs
          options={[
            { value: 'works', label: t('artists.profile.worksTab') },
            { value: 'reviews', label: t('artists.profile.reviewsTab') },
          ]}
          value={tab}
          onChange={(nextTab) => {
            setSelectedTab(nextTab);
            // The other tab's list starts at the top.
            setIsCoverVisible(isCoverVisible || nextTab !== tab);
          }}
        />
      </View>
    );
    return tab === 'works' ? (
      <ArtistWorkGrid
        artistId={artistId}
        query={worksQuery}
        refreshControl={refreshControl}
        header={header}
        onScroll={handleScroll}
      />
    ) : (
      <ReviewList userId={artistId} header={header} onScroll={handleScroll} />
    );
  }

  return (
    <Screen>
      <View style={styles.content}>
        <ProfileToolbar title={profile?.displayName} isOverlay={isOverlay}>
          {profile && <ToolbarActions artist={profile} isOverlay={isOverlay} />}
        </ProfileToolbar>
        <QueryView
          query={profileQuery}
          skeleton={<ProfileHeaderSkeleton />}
          errorTitle={t('artists.profile.errorTitle')}
          notFoundTitle={t('artists.profile.notFoundTitle')}
        >
          {renderProfile}
        </QueryView>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
