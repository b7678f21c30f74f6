import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ArtistRow } from './ArtistRow';
import { FollowButton } from './FollowButton';
import { usePopularArtists } from './useArtistLists';
import { AppText } from '../../components/AppText';
import { Divider } from '../../components/Card';
import { PagedList } from '../../components/PagedList';
import { UserListSkeleton } from '../../components/states/Skeleton';
import { spacing } from '../../constants/theme';
import { useSellAction } from '../../hooks/useSellAction';
import type { ArtistSummary } from '../../services/api/generated';

const HIGHLIGHTED_RANK_COUNT = 3;

function RankedArtistRow({ artist, rank }: { artist: ArtistSummary; rank: number }): ReactElement {
  const { t } = useTranslation();
  const rankText = (
    <AppText
      aria-label={t('artists.popular.rank', { rank })}
      weight="bold"
      color={rank <= HIGHLIGHTED_RANK_COUNT ? 'primary' : 'onSurfaceVariant'}
      isCentered
      style={styles.rank}
    >
      {rank}
    </AppText>
  );
  return (
    <ArtistRow artist={artist} leading={rankText} style={styles.row}>
      {/* The key keeps a pending request's spinner out of a recycled row. */}
      <FollowButton key={artist.id} artist={artist} />
    </ArtistRow>
  );
}

export function PopularArtistList(): ReactElement {
  const { t } = useTranslation();
  const sellAction = useSellAction();
  return (
    <PagedList
      query={usePopularArtists()}
      keyExtractor={(artist) => artist.id}
      renderItem={({ item, index }) => <RankedArtistRow artist={item} rank={index + 1} />}
      ItemSeparatorComponent={Divider}
      skeleton={<UserListSkeleton />}
      errorTitle={t('artists.popular.errorTitle')}
      emptyState={{
        icon: 'people-outline',
        title: t('artists.popular.emptyTitle'),
        message: t('artists.popular.emptyMessage'),
        action: sellAction,
      }}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  rank: { minWidth: spacing.xl, fontVariant: ['tabular-nums'] },
});
