import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card, Divider } from '../../components/Card';
import { ButtonRow } from '../../components/layout/BottomBar';
import { Thumbnail } from '../../components/RemoteImage';
import { Touchable } from '../../components/Touchable';
import { spacing } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { CommissionDetail, StoredImage } from '../../services/api/generated';
import { formatPrice } from '../../utils/format';
import { formatDate } from '../../utils/formatTime';

function ReferenceImages({ images }: { images: StoredImage[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ButtonRow>
      {images.map((image, index) => (
        <Touchable
          key={image.path}
          aria-label={t('commissions.imageLabel', { position: index + 1 })}
          onPress={() => navigation.navigate('ImageViewer', { images, initialIndex: index })}
        >
          <Thumbnail image={image} size={78} />
        </Touchable>
      ))}
    </ButtonRow>
  );
}

/** Everything that the buyer asked for. */
export function CommissionBrief({ commission }: { commission: CommissionDetail }): ReactElement {
  const { t } = useTranslation();
  const { description, refImages, subjectType, sizeNote, budget, quotedPrice } = commission;
  const rows = [
    [t('commissions.fields.subjectType'), t(`commissions.subjectTypes.${subjectType}`)],
    [t('commissions.fields.sizeNote'), sizeNote],
    [t('commissions.fields.budget'), formatPrice(budget)],
    [t('commissions.fields.quote'), quotedPrice === null ? null : formatPrice(quotedPrice)],
    [t('commissions.fields.deadline'), formatDate(commission.deadline, 'date')],
    [t('commissions.fields.sentAt'), formatDate(commission.createdAt, 'date')],
  ].filter(([, value]) => value !== null);

  return (
    <Card style={styles.card}>
      {description !== null && (
        <>
          <AppText selectable>{description}</AppText>
          {refImages.length > 0 && <ReferenceImages images={refImages} />}
          <Divider />
        </>
      )}
      {rows.map(([label, value]) => (
        <View key={label} accessible style={styles.row}>
          <AppText color="onSurfaceVariant" style={styles.label}>
            {label}
          </AppText>
          <AppText style={styles.value}>{value}</AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg },
  row: { flexDirection: 'row', gap: spacing.md },
  label: { minWidth: 72 },
  value: { flex: 1 },
});
