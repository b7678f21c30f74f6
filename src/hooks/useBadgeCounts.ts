import { useQuery } from '@tanstack/react-query';

import { useIsSignedIn } from './useSession';
import type { BadgeCounts } from '../services/api/generated';
import { getBadgeCountsOptions } from '../services/api/generated/@tanstack/react-query.gen';

const ZERO_COUNTS: BadgeCounts = {
  unreadNotificationCount: 0,
  unreadMessageCount: 0,
  pendingRequestCount: 0,
  pendingCommissionCount: 0,
};

export function useBadgeCounts(): BadgeCounts {
  const isSignedIn = useIsSignedIn();
  return useQuery({ ...getBadgeCountsOptions(), enabled: isSignedIn }).data ?? ZERO_COUNTS;
}
