import { useAppNavigation } from './useAppNavigation';
import { useRequireAccount } from './useRequireAccount';

/** Without `workId`, the editor starts a new work. */
export function useOpenEditor(): (workId?: string) => void {
  const navigation = useAppNavigation();
  const requireAccount = useRequireAccount();
  return (workId) =>
    requireAccount({ action: 'sell' }, () => navigation.navigate('ListingEditor', { workId }));
}
