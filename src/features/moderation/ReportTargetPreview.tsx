import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconCircle, type IconName } from '../../components/Icon';
import { radii, spacing } from '../../constants/theme';
import type { RootStackParams } from '../../navigation/types';
import type { ReportTargetType } from '../../services/api/generated';
import { resolveApiUrl } from '../../services/api/urls';

export type ReportTarget = RootStackParams['Report'];

const IMAGE_SIZE = 48;
const ICON_BY_TARGET_TYPE: Record<ReportTargetType, IconName> = {
  work: 'image-outline',
  message: 'chatbubble-outline',
  user: 'person-outline',
  rating: 'star-outline',
};

export function ReportTargetPreview({ target }: { target: ReportTarget }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card accessible style={styles.preview}>
      {target.imageUrl ? (
        <Image source={resolveApiUrl(target.imageUrl)} style={styles.image} />
      ) : (
        <IconCircle
          name={ICON_BY_TARGET_TYPE[target.targetType]}
          size={IMAGE_SIZE}
          tone="neutral"
        />
      )}
      <View style={styles.text}>
        <AppText variant="caption" color="onSurfaceVariant">
          {t(`moderation.targetTypes.${target.targetType}`)}
        </AppText>
        <AppText weight="semiBold" numberOfLines={2}>
          {target.title}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  preview: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  image: { width: IMAGE_SIZE, height: IMAGE_SIZE, borderRadius: radii.thumbnail },
  text: { flex: 1 },
});
