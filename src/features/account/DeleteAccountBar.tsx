import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SubmitBar } from '../../components/forms/SubmitBar';
import { useConfirmation } from '../../context/ConfirmationContext';
import { useServices } from '../../context/ServicesContext';
import { useApiMutation } from '../../hooks/useApiMutation';
import { deleteAccountMutation } from '../../services/api/generated/@tanstack/react-query.gen';

export function DeleteAccountBar(): ReactElement {
  const { t } = useTranslation();
  const { session, device } = useServices();
  const requestConfirmation = useConfirmation();
  const deletion = useApiMutation({
    ...deleteAccountMutation(),
    // Signing out clears the cache. A refetch would get 401 and open Sign in.
    meta: { updatesCache: true },
    successMessage: t('account.deletion.success'),
    onSuccess: () => session.signOut().catch(device.crashReporter.reportError),
  });

  function confirmDeletion(): void {
    requestConfirmation({
      title: t('account.deletion.confirmTitle'),
      message: t('account.deletion.confirmMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
      onConfirm: () => deletion.mutate({}),
    });
  }

  return (
    <SubmitBar
      variant="destructive"
      label={t('account.deletion.submit')}
      isLoading={deletion.isPending}
      onPress={confirmDeletion}
    />
  );
}
