import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StateView } from './StateView';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsSignedIn } from '../../hooks/useSession';
import type { IconName } from '../Icon';

interface AuthGuardProps extends PropsWithChildren {
  icon?: IconName;
  /** For example "Sign in to see your messages". */
  title?: string;
}

/** Mounts its children for a signed-in user, and shows the guest state otherwise. */
export function AuthGuard({ icon = 'person-outline', title, children }: AuthGuardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (useIsSignedIn()) {
    return children;
  }
  return (
    <StateView
      icon={icon}
      title={title ?? t('states.guestTitle')}
      message={t('states.guestMessage')}
      action={{ label: t('common.signIn'), onPress: () => navigation.navigate('SignIn') }}
    />
  );
}
