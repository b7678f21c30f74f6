import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { TabParams } from '../../navigation/types';

export function useOpenExplore(): (params: TabParams['Explore']) => void {
  const navigation = useAppNavigation();
  return (params) => navigation.navigate('Tabs', { screen: 'Explore', params });
}
