import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDeleteDraft } from './useDeleteDraft';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Thumbnail } from '../../components/RemoteImage';
import { Touchable } from '../../components/Touchable';
import { NextStepRow } from '../../components/trades/NextStepRow';
import { TimeTag } from '../../components/works/TimeTag';
import { WorkStatusPill } from '../../components/works/WorkStatusPill';
import { spacing } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useOpenEditor } from '../../hooks/useOpenEditor';
import type { ListingSummary } from '../../services/api/generated';
import { formatPrice, joinDetails } from '../../utils/format';

function DeleteDraftButton({ draft }: { draft: ListingSummary }): ReactElement {
  const { t } = useTranslation();
  const { confirmDeletion, isPending } = useDeleteDraft(draft);
  return (
    <IconButton
      icon="trash-outline"
      size={20}
      color="onSurfaceVariant"
      label={t('listings.list.deleteDraft', { title: draft.title })}
      isDisabled={isPending}
      onPress={confirmDeletion}
    />
  );
}

function WorkLink({ work }: { work: ListingSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openEditor = useOpenEditor();
  const isDraft = work.status === 'draft';
  const hasOfferCount = work.saleType === 'auction' && !isDraft;
  const details = joinDetails(
    t(`saleTypes.${work.saleType}`),
    hasOfferCount ? t('common.offerCount', { count: work.bidCount }) : work.medium,
  );
  const price =
    work.currentPrice === null ? t('listings.list.noPrice') : formatPrice(work.currentPrice);
  return (
    <Touchable
      role="link"
      aria-label={joinDetails(work.title, details, price, t(`workStatuses.${work.status}`))}
      onPress={() =>
        isDraft ? openEditor(work.id) : navigation.push('WorkDetail', { workId: work.id })
      }
      style={styles.link}
    >
      <Thumbnail image={work.cover} size={72} />
      <View style={styles.text}>
        <AppText weight="semiBold" numberOfLines={2}>
          {work.title}
        </AppText>
        <AppText variant="secondary" color="onSurfaceVariant" numberOfLines={1}>
          {details}
        </AppText>
        <View style={styles.priceRow}>
          <AppText
            weight={work.currentPrice === null ? 'regular' : 'bold'}
            color={work.currentPrice === null ? 'onSurfaceVariant' : 'price'}
          >
            {price}
          </AppText>
          {work.status === 'active' && work.endsAt !== null && <TimeTag endsAt={work.endsAt} />}
          {work.status !== 'active' && !isDraft && <WorkStatusPill status={work.status} />}
        </View>
      </View>
    </Touchable>
  );
}

export const ListingRow = memo(function ListingRow({
  work,
}: {
  work: ListingSummary;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Card style={styles.card}>
      <View style={styles.workRow}>
        <WorkLink work={work} />
        {work.status === 'draft' && <DeleteDraftButton key={work.id} draft={work} />}
      </View>
      {work.openRequestCount > 0 && (
        <Touchable role="link" onPress={() => navigation.push('Transactions', { tab: 'selling' })}>
          <NextStepRow>
            {t('listings.list.openRequests', { count: work.openRequestCount })}
          </NextStepRow>
        </Touchable>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginTop: spacing.md },
  workRow: { flexDirection: 'row', alignItems: 'center' },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  text: { flex: 1 },
  priceRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    marginTop: spacing.xs,
  },
});
