import { useAppNavigation } from './useAppNavigation';
import { useRequireAccount } from './useRequireAccount';
import type { RootStackParams } from '../navigation/types';

export function useOpenReport(): (target: RootStackParams['Report']) => void {
  const navigation = useAppNavigation();
  const requireAccount = useRequireAccount();
  return (target) =>
    requireAccount({ action: 'report' }, () => navigation.navigate('Report', target));
}
