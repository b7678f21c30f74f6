import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GuardianConsentForm } from './GuardianConsentForm';
import { GuardianEmailBar } from './GuardianEmailBar';
import { StateView } from '../../components/states/StateView';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useExploreAction } from '../../hooks/useExploreAction';
import type { CurrentUser } from '../../services/api/generated';

/** `children` are shown only with the form. */
export function GuardianConsentView({
  user,
  children,
}: PropsWithChildren<{ user: CurrentUser }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const exploreAction = useExploreAction();
  if (!user.isBrowseOnly) {
    return (
      <>
        <StateView
          icon="checkmark-circle-outline"
          tone="success"
          title={t('consent.granted.title')}
          message={t('consent.granted.message')}
          action={{ label: t('common.done'), onPress: navigation.goBack }}
        />
        <GuardianEmailBar user={user} />
      </>
    );
  }
  if (user.consentWithdrawnAt) {
    return (
      <>
        <StateView
          icon="people-outline"
          tone="warning"
          title={t('consent.withdrawn.title')}
          message={t('consent.withdrawn.message')}
          action={exploreAction}
        />
        <GuardianEmailBar user={user} />
      </>
    );
  }
  return <GuardianConsentForm ownEmail={user.email}>{children}</GuardianConsentForm>;
}
