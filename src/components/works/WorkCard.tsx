import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SaveButton } from './SaveButton';
import { TimeTag } from './TimeTag';
import { WorkStatusPill } from './WorkStatusPill';
import { spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSessionState } from '../../hooks/useSession';
import type { WorkSummary } from '../../services/api/generated';
import { formatDimensions, formatPrice, joinDetails } from '../../utils/format';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { RemoteImage } from '../RemoteImage';
import { Touchable } from '../Touchable';

const MINIMUM_FRAME_RATIO = 0.55;
const MAXIMUM_FRAME_RATIO = 2;
// Leaves room for the tag above a thin image at 320 dp.
const PANORAMA_FRAME_RATIO = 4 / 3;
// From this many characters on, a full-size price does not fit beside the heart at 320 dp.
const LONG_PRICE_LENGTH = 11;

export interface WorkCardProps {
  work: WorkSummary;
  /** `medium` replaces the artist's name where every card has the same artist. */
  subtitle?: 'artist' | 'medium';
  /** Fits the work inside a square frame, which gives a row of cards one height. */
  isSquare?: boolean;
}

function getFrameRatio(aspectRatio: number): number {
  return aspectRatio > MAXIMUM_FRAME_RATIO
    ? PANORAMA_FRAME_RATIO
    : Math.max(aspectRatio, MINIMUM_FRAME_RATIO);
}

/** Never crops the work: one that does not fit its frame is matted. */
export const WorkCard = memo(function WorkCard({
  work,
  subtitle = 'artist',
  isSquare = false,
}: WorkCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isOwnWork = useSessionState().userId === work.sellerId;

  const aspectRatio = work.cover ? work.cover.width / work.cover.height : 1;
  const frameRatio = isSquare ? 1 : getFrameRatio(aspectRatio);
  const price = work.currentPrice === null ? '' : formatPrice(work.currentPrice);
  const offerCount =
    work.saleType === 'auction' && t('common.offerCount', { count: work.bidCount });
  const details =
    subtitle === 'artist'
      ? joinDetails(work.sellerName, offerCount || (work.region && t(`regions.${work.region}`)))
      : joinDetails(formatDimensions(work), work.medium);
  const status = work.status !== 'active' && t(`workStatuses.${work.status}`);

  return (
    <Card>
      <Touchable
        role="link"
        aria-label={joinDetails(work.title, details, price, status)}
        onPress={() => navigation.push('WorkDetail', { workId: work.id })}
      >
        <View style={[styles.frame, { aspectRatio: frameRatio }]}>
          {work.cover && (
            <RemoteImage
              image={work.cover}
              size="thumbnail"
              style={[
                aspectRatio >= frameRatio ? styles.wideImage : styles.tallImage,
                { aspectRatio },
              ]}
            />
          )}
          <View style={styles.tag}>
            {work.status !== 'active' && <WorkStatusPill status={work.status} />}
            {work.status === 'active' && work.endsAt !== null && <TimeTag endsAt={work.endsAt} />}
          </View>
        </View>
        <View style={styles.text}>
          <AppText weight="semiBold" numberOfLines={1} style={styles.title}>
            {work.title}
          </AppText>
          <AppText variant="caption" color="onSurfaceVariant" numberOfLines={1}>
            {details}
          </AppText>
          <AppText
            variant="button"
            weight="bold"
            color="price"
            numberOfLines={1}
            adjustsFontSizeToFit
            style={[styles.price, price.length >= LONG_PRICE_LENGTH && styles.longPrice]}
          >
            {price}
          </AppText>
        </View>
      </Touchable>
      {!isOwnWork && (
        <SaveButton work={work} size={20} color="onSurfaceVariant" style={styles.saveButton} />
      )}
    </Card>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.surfaceVariant },
  wideImage: { position: 'absolute', width: '100%' },
  tallImage: { position: 'absolute', height: '100%' },
  tag: { position: 'absolute', top: spacing.sm, left: spacing.sm },
  text: { padding: 10 },
  title: { fontSize: 14, lineHeight: 20 },
  price: { marginTop: spacing.xs, marginRight: spacing.xl },
  longPrice: { fontSize: 13 },
  saveButton: { position: 'absolute', right: -2, bottom: -1 },
}));
