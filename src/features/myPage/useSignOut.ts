import { useTranslation } from 'react-i18next';

import { useConfirmation } from '../../context/ConfirmationContext';
import { useServices } from '../../context/ServicesContext';
import { useSnackbar } from '../../context/SnackbarContext';

/** Returns a function that asks for confirmation and then signs out. */
export function useSignOut(): () => void {
  const { t } = useTranslation();
  const { session, device } = useServices();
  const requestConfirmation = useConfirmation();
  const showSnackbar = useSnackbar();

  async function signOut(): Promise<void> {
    await session.signOut().catch(device.crashReporter.reportError);
    showSnackbar(t('myPage.signOut.success'));
  }

  return () =>
    requestConfirmation({
      title: t('myPage.signOut.title'),
      message: t('myPage.signOut.message'),
      confirmLabel: t('myPage.signOut.label'),
      isDestructive: true,
      onConfirm: signOut,
    });
}
