import { useTranslation } from 'react-i18next';

import { useOpenEditor } from './useOpenEditor';
import type { StateViewProps } from '../components/states/StateView';

/** The next step of an empty state that publishing a work would fill. */
export function useSellAction(): StateViewProps['action'] {
  const { t } = useTranslation();
  const openEditor = useOpenEditor();
  return { label: t('listings.sellWork'), onPress: () => openEditor() };
}
