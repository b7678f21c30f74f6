import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { PopularArtistCard, PopularArtistCardSkeleton } from './PopularArtistCard';
import { SectionHeader } from '../../components/SectionHeader';
import { SkeletonGroup } from '../../components/states/Skeleton';
import { spacing } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useScreenQuery } from '../../hooks/useScreenQuery';
import { listPopularArtistsOptions } from '../../services/api/generated/@tanstack/react-query.gen';

const MAXIMUM_CARD_COUNT = 10;
const SKELETON_CARD_COUNT = 4;

/** Renders nothing without artists: Home has its own empty, error and offline states. */
export function PopularArtistsSection(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: page, isLoading } = useScreenQuery(listPopularArtistsOptions());
  if (!isLoading && !page?.items.length) {
    return null;
  }
  return (
    <View>
      <SectionHeader
        title={t('artists.popular.title')}
        onActionPress={() => navigation.navigate('PopularArtists')}
      />
      {page ? (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.cards}
        >
          {page.items.slice(0, MAXIMUM_CARD_COUNT).map((artist) => (
            <PopularArtistCard key={artist.id} artist={artist} />
          ))}
        </ScrollView>
      ) : (
        <SkeletonGroup style={styles.cards}>
          {Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
            <PopularArtistCardSkeleton key={index} />
          ))}
        </SkeletonGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.lg },
});
