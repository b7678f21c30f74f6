import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { ArtistLink } from './ArtistLink';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { RatingLine } from '../../components/Stars';
import { spacing, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { ArtistSummary, UserSummary } from '../../services/api/generated';

interface ArtistRowProps extends PropsWithChildren {
  artist: ArtistSummary | UserSummary;
  leading?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A link to the profile. `children` follow it, and wrap under it at large font sizes. */
export function ArtistRow({ artist, leading, style, children }: ArtistRowProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const followerCount =
    'followerCount' in artist ? t('common.followerCount', { count: artist.followerCount }) : null;
  return (
    <View style={[styles.row, style]}>
      <ArtistLink artistId={artist.id} style={[styles.link, isLargeText && styles.fullWidthLink]}>
        {leading}
        <Avatar user={artist} size={TOUCH_TARGET_SIZE} />
        <View style={styles.text}>
          <AppText weight="semiBold" numberOfLines={2}>
            {artist.displayName}
          </AppText>
          <RatingLine user={artist} detail={followerCount} />
        </View>
      </ArtistLink>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  link: {
    flexGrow: 1,
    flexBasis: 160,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  fullWidthLink: { flexBasis: '100%' },
  text: { flex: 1 },
});
