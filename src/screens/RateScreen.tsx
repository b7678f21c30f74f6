import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../components/layout/Screen';
import { ScreenHeader } from '../components/layout/ScreenHeader';
import { AuthGuard } from '../components/states/AuthGuard';
import { QueryView } from '../components/states/QueryView';
import { StateView } from '../components/states/StateView';
import { RatingForm } from '../features/ratings/RatingForm';
import { RatingFormSkeleton } from '../features/ratings/RatingFormSkeleton';
import { useScreenQuery } from '../hooks/useScreenQuery';
import { useIsSignedIn } from '../hooks/useSession';
import type { ScreenProps } from '../navigation/types';
import { getTransactionOptions } from '../services/api/generated/@tanstack/react-query.gen';

export function RateScreen({ route, navigation }: ScreenProps<'Rate'>): ReactElement {
  const { t } = useTranslation();
  const query = useScreenQuery({
    ...getTransactionOptions({ path: { id: route.params.transactionId } }),
    enabled: useIsSignedIn(),
  });
  return (
    <Screen
      background="surface"
      header={<ScreenHeader variant="modal" title={t('ratings.title')} />}
    >
      <AuthGuard icon="star-outline" title={t('ratings.guestTitle')}>
        <QueryView
          query={query}
          skeleton={<RatingFormSkeleton />}
          errorTitle={t('transactions.errorTitle')}
          notFoundTitle={t('transactions.notFoundTitle')}
        >
          {(transaction) =>
            transaction.allowedActions.includes('rate') ? (
              <RatingForm key={transaction.id} transaction={transaction} />
            ) : (
              <StateView
                icon="star-outline"
                title={t('ratings.closedTitle')}
                message={t('ratings.closedMessage')}
                action={{ label: t('common.back'), onPress: navigation.goBack }}
              />
            )
          }
        </QueryView>
      </AuthGuard>
    </Screen>
  );
}
