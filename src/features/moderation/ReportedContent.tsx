import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Thumbnail } from '../../components/RemoteImage';
import { StarRow } from '../../components/Stars';
import { Touchable } from '../../components/Touchable';
import { radii, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { ReportItem } from '../../services/api/generated';
import { joinDetails } from '../../utils/format';

/** The target as it was when it was reported, in full. */
export function ReportedContent({ report }: { report: ReportItem }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { title, text, stars, images } = report.snapshot;
  const ownerName = report.targetOwnerName ?? t('common.deletedUser');
  return (
    <View style={styles.content}>
      <AppText variant="secondary" color="onSurfaceVariant">
        {joinDetails(
          t(`moderation.targetTypes.${report.targetType}`),
          report.targetType !== 'user' && t('moderation.admin.owner', { name: ownerName }),
        )}
      </AppText>
      {title !== null && <AppText variant="button">{title}</AppText>}
      {stars !== null && <StarRow stars={stars} />}
      {images.length > 0 && (
        <View style={styles.images}>
          {images.map((image, index) => (
            <Touchable
              key={image.path}
              aria-label={t('moderation.admin.photo', { number: index + 1 })}
              onPress={() => navigation.navigate('ImageViewer', { images, initialIndex: index })}
            >
              <Thumbnail image={image} size={72} />
            </Touchable>
          ))}
        </View>
      )}
      {text !== '' && <AppText selectable>{text}</AppText>}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.background,
  },
  images: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginVertical: spacing.xs },
}));
