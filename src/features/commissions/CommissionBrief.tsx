import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card, Divider } from '../../components/Card';
import { FactList } from '../../components/FactList';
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
  const facts = [
    {
      label: t('commissions.fields.subjectType'),
      value: t(`commissions.subjectTypes.${subjectType}`),
    },
    { label: t('commissions.fields.sizeNote'), value: sizeNote },
    { label: t('commissions.fields.budget'), value: formatPrice(budget) },
    {
      label: t('commissions.fields.quote'),
      value: quotedPrice === null ? null : formatPrice(quotedPrice),
    },
    { label: t('commissions.fields.deadline'), value: formatDate(commission.deadline, 'date') },
    { label: t('commissions.fields.sentAt'), value: formatDate(commission.createdAt, 'date') },
  ];

  return (
    <Card style={styles.card}>
      {description !== null && (
        <>
          <AppText selectable>{description}</AppText>
          {refImages.length > 0 && <ReferenceImages images={refImages} />}
          <Divider />
        </>
      )}
      <FactList facts={facts} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg },
});
