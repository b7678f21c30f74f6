import type { ReactElement, ReactNode } from 'react';

import { AuthGuard } from '../../components/states/AuthGuard';
import { ListGroupSkeleton } from '../../components/states/ListGroupSkeleton';
import { QueryView } from '../../components/states/QueryView';
import { useScreenQuery } from '../../hooks/useScreenQuery';
import { useIsSignedIn } from '../../hooks/useSession';
import type { CurrentUser } from '../../services/api/generated';
import { getCurrentUserOptions } from '../../services/api/generated/@tanstack/react-query.gen';

interface CurrentUserViewProps {
  guestTitle?: string;
  skeleton?: ReactNode;
  children(user: CurrentUser): ReactElement;
}

/** Renders the signed-in account, or its guest, loading, offline or error state. */
export function CurrentUserView({
  guestTitle,
  skeleton = <ListGroupSkeleton rowCounts={[2, 2]} />,
  children,
}: CurrentUserViewProps): ReactElement {
  const query = useScreenQuery({ ...getCurrentUserOptions(), enabled: useIsSignedIn() });
  return (
    <AuthGuard title={guestTitle}>
      <QueryView query={query} skeleton={skeleton}>
        {children}
      </QueryView>
    </AuthGuard>
  );
}
