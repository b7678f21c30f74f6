import { onlineManager } from '@tanstack/react-query';
import { t } from 'i18next';

import { useAppNavigation } from './useAppNavigation';
import { useServices } from '../context/ServicesContext';
import { useSnackbar } from '../context/SnackbarContext';
import type { SignInReason } from '../navigation/types';
import { getCurrentUserOptions } from '../services/api/generated/@tanstack/react-query.gen';

/**
 * Returns a guard for any action that needs an account. It sends a guest to Sign in and a
 * browse-only user to the consent screen, and explains a refusal to a hidden or offline user.
 */
export function useRequireAccount(): (reason: SignInReason, performAction: () => void) => void {
  const navigation = useAppNavigation();
  const showSnackbar = useSnackbar();
  const { session, queryClient } = useServices();

  return (reason, performAction) => {
    const user = queryClient.getQueryData(getCurrentUserOptions().queryKey);
    // Chat queues its messages, and the editor disables only its own save buttons.
    const worksOffline = reason.action === 'message' || reason.action === 'sell';
    if (session.state.getValue().status !== 'signedIn') {
      navigation.navigate('SignIn', reason);
    } else if (user?.status === 'hidden') {
      showSnackbar(t('errors.accountHidden'));
    } else if (user?.isBrowseOnly && reason.action !== 'report') {
      navigation.navigate('GuardianConsent');
    } else if (!onlineManager.isOnline() && !worksOffline) {
      showSnackbar(t('states.offlineAction'));
    } else {
      performAction();
    }
  };
}
