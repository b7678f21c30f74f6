import { useTranslation } from 'react-i18next';

import { useAppNavigation } from './useAppNavigation';
import type { StateViewProps } from '../components/states/StateView';

/** The action of an empty or not-found state that opens Explore. */
export function useExploreAction(): StateViewProps['action'] {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return {
    label: t('common.exploreWorks'),
    onPress: () => navigation.popTo('Tabs', { screen: 'Explore' }),
  };
}
