import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ArtistLink } from './ArtistLink';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { ChipRow } from '../../components/Chip';
import { SectionHeader } from '../../components/SectionHeader';
import { spacing } from '../../constants/theme';
import { useScreenQuery } from '../../hooks/useScreenQuery';
import { searchArtistsOptions } from '../../services/api/generated/@tanstack/react-query.gen';

/** The artists whose name matches a search, or nothing. */
export function MatchingArtists({ query }: { query: string }): ReactElement | null {
  const { t } = useTranslation();
  const { data: page } = useScreenQuery({
    ...searchArtistsOptions({ query: { query } }),
    enabled: query !== '',
  });
  if (!page?.items.length) {
    return null;
  }
  return (
    <View>
      <SectionHeader title={t('artists.matchingTitle')} />
      <ChipRow>
        {page.items.map((artist) => (
          <Card key={artist.id}>
            <ArtistLink artistId={artist.id} style={styles.link}>
              <Avatar user={artist} size={40} />
              <View>
                <AppText weight="semiBold">{artist.displayName}</AppText>
                <AppText variant="caption" color="onSurfaceVariant">
                  {t('common.followerCount', { count: artist.followerCount })}
                </AppText>
              </View>
            </ArtistLink>
          </Card>
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 10,
    paddingRight: spacing.lg,
  },
});
