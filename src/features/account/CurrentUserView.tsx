import type { ReactElement } from 'react';

import { AuthGuard } from '../../components/states/AuthGuard';
import { QueryView } from '../../components/states/QueryView';
import { RowListSkeleton } from '../../components/states/Skeleton';
import { useScreenQuery } from '../../hooks/useScreenQuery';
import { useIsSignedIn } from '../../hooks/useSession';
import type { CurrentUser } from '../../services/api/generated';
import { getCurrentUserOptions } from '../../services/api/generated/@tanstack/react-query.gen';

interface CurrentUserViewProps {
  guestTitle?: string;
  children(user: CurrentUser): ReactElement;
}

/** Renders the signed-in account, or its guest, loading, offline or error state. */
export function CurrentUserView({ guestTitle, children }: CurrentUserViewProps): ReactElement {
  const query = useScreenQuery({ ...getCurrentUserOptions(), enabled: useIsSignedIn() });
  return (
    <AuthGuard title={guestTitle}>
      <QueryView query={query} skeleton={<RowListSkeleton />}>
        {children}
      </QueryView>
    </AuthGuard>
  );
}
