import { useTranslation } from 'react-i18next';

import { useAppNavigation } from './useAppNavigation';
import { useRequireAccount } from './useRequireAccount';
import type { StateViewProps } from '../components/states/StateView';

/** The next step of an empty state that publishing a work would fill. */
export function useSellAction(): StateViewProps['action'] {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const requireAccount = useRequireAccount();
  return {
    label: t('listings.sellWork'),
    onPress: () => requireAccount({ action: 'sell' }, () => navigation.navigate('ListingEditor')),
  };
}
