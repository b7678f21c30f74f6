import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../components/IconButton';
import { Screen } from '../components/layout/Screen';
import { ScreenHeader } from '../components/layout/ScreenHeader';
import { ScrollContent } from '../components/layout/ScrollContent';
import { Notice } from '../components/Notice';
import { AuthGuard } from '../components/states/AuthGuard';
import { QueryView } from '../components/states/QueryView';
import { TradeDetailSkeleton } from '../components/trades/TradeDetailSkeleton';
import { TradeOverview } from '../components/trades/TradeOverview';
import { useReportUserAction } from '../components/trades/useReportUserAction';
import { CommissionActionBar } from '../features/commissions/CommissionActionBar';
import { CommissionBrief } from '../features/commissions/CommissionBrief';
import { CommissionStatePill } from '../features/commissions/CommissionStatePill';
import { getCommissionSubject } from '../features/commissions/commissionSubject';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { useScreenQuery } from '../hooks/useScreenQuery';
import { useIsSignedIn } from '../hooks/useSession';
import type { ScreenProps } from '../navigation/types';
import type { UserSummary } from '../services/api/generated';
import { getCommissionOptions } from '../services/api/generated/@tanstack/react-query.gen';
import { formatUserName } from '../utils/format';

function ReportButton({ user }: { user: UserSummary }): ReactElement {
  return <IconButton {...useReportUserAction(user)} />;
}

export function CommissionDetailScreen({ route }: ScreenProps<'CommissionDetail'>): ReactElement {
  const { t } = useTranslation();
  const query = useScreenQuery({
    ...getCommissionOptions({ path: { id: route.params.commissionId } }),
    enabled: useIsSignedIn(),
  });
  const refreshControl = usePullToRefresh(query.refetch);
  const counterparty = query.data?.counterparty;
  const reportButton = counterparty?.displayName ? <ReportButton user={counterparty} /> : null;
  return (
    <Screen header={<ScreenHeader title={t('commissions.title')} actions={reportButton} />}>
      <AuthGuard icon="brush-outline" title={t('commissions.guestTitle')}>
        <QueryView
          query={query}
          skeleton={<TradeDetailSkeleton />}
          errorTitle={t('commissions.errorTitle')}
          notFoundTitle={t('commissions.notFoundTitle')}
        >
          {(commission) => (
            <>
              <ScrollContent refreshControl={refreshControl}>
                <TradeOverview
                  subject={getCommissionSubject(commission)}
                  statePill={<CommissionStatePill commission={commission} />}
                  parties={commission}
                />
                <CommissionBrief commission={commission} />
                {commission.state === 'sent' && (
                  <Notice
                    icon="time-outline"
                    message={t(`commissions.awaitingAnswer.${commission.role}`, {
                      name: formatUserName(commission.counterparty),
                    })}
                  />
                )}
              </ScrollContent>
              <CommissionActionBar commission={commission} />
            </>
          )}
        </QueryView>
      </AuthGuard>
    </Screen>
  );
}
