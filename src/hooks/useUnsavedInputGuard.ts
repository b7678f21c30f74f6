import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from '../context/ConfirmationContext';

/** Asks before the screen closes with unsaved input. Call the result before leaving after a save. */
export function useUnsavedInputGuard(hasUnsavedInput: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    const leaveScreen = (): void => navigation.dispatch(data.action);
    if (isLeavingAllowed.current) {
      leaveScreen();
      return;
    }
    requestConfirmation({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
      onConfirm: leaveScreen,
    });
  });

  return function allowLeaving() {
    isLeavingAllowed.current = true;
  };
}
