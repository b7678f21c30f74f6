import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CommissionStatePill } from './CommissionStatePill';
import { getCommissionSubject } from './commissionSubject';
import { AppText } from '../../components/AppText';
import { PagedList } from '../../components/PagedList';
import { TradeCard, TradeCardsSkeleton } from '../../components/trades/TradeCard';
import { spacing } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { type CommissionSummary, listCommissions } from '../../services/api/generated';
import { listCommissionsQueryKey } from '../../services/api/generated/@tanstack/react-query.gen';
import { formatUserName, joinDetails } from '../../utils/format';
import { formatRelativeTime } from '../../utils/formatTime';

/** The server lists sent commissions first, so each section is contiguous. */
function getSection({ state }: CommissionSummary): 'requests' | 'history' {
  return state === 'sent' ? 'requests' : 'history';
}

interface CommissionRowProps {
  commission: CommissionSummary;
  previousCommission: CommissionSummary | undefined;
}

function CommissionRow({ commission, previousCommission }: CommissionRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id, role, counterparty, description, transactionId } = commission;
  const section = getSection(commission);
  const isSectionStart = !previousCommission || getSection(previousCommission) !== section;
  const subject = getCommissionSubject(commission);

  function openDetail(): void {
    if (transactionId) {
      navigation.push('TransactionDetail', { transactionId });
    } else {
      navigation.push('CommissionDetail', { commissionId: id });
    }
  }

  return (
    <>
      {isSectionStart && (
        <AppText variant="heading" role="heading" style={styles.sectionTitle}>
          {t(`commissions.sections.${section}`)}
        </AppText>
      )}
      <TradeCard
        subject={{ ...subject, title: description ?? subject.title }}
        detail={joinDetails(
          t(`commissions.counterparty.${role}`, { name: formatUserName(counterparty) }),
          formatRelativeTime(commission.createdAt),
        )}
        statePill={<CommissionStatePill commission={commission} />}
        nextStep={commission.allowedActions.includes('accept') && t('commissions.nextStep')}
        onPress={openDetail}
      />
    </>
  );
}

export function CommissionList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = usePagedQuery({
    queryKey: listCommissionsQueryKey(),
    fetchPage: (cursor, signal) => listCommissions({ query: { cursor }, signal }),
  });
  return (
    <PagedList
      query={query}
      keyExtractor={(commission) => commission.id}
      renderItem={({ item, index }) => (
        <CommissionRow commission={item} previousCommission={query.data?.[index - 1]} />
      )}
      skeleton={<TradeCardsSkeleton />}
      errorTitle={t('commissions.listErrorTitle')}
      emptyState={{
        icon: 'brush-outline',
        title: t('commissions.emptyTitle'),
        message: t('commissions.emptyMessage'),
        action: {
          label: t('commissions.findArtist'),
          onPress: () => navigation.navigate('PopularArtists'),
        },
      }}
    />
  );
}

const styles = StyleSheet.create({
  sectionTitle: { paddingHorizontal: spacing.lg, paddingTop: spacing.xl },
});
