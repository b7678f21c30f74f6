import { useTranslation } from 'react-i18next';

import { useDeleteDraft } from './useDeleteDraft';
import type { ButtonProps } from '../../components/Button';
import { useConfirmation } from '../../context/ConfirmationContext';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useClientId } from '../../hooks/useClientId';
import { useOpenEditor } from '../../hooks/useOpenEditor';
import type { WorkDetail } from '../../services/api/generated';
import {
  relistWorkMutation,
  withdrawWorkMutation,
} from '../../services/api/generated/@tanstack/react-query.gen';

// Publishing is the editor's last step, so it has no button of its own.
const ACTIONS_IN_DISPLAY_ORDER = ['delete', 'withdraw', 'edit', 'relist'] as const;

/** Returns a button for each action that the server allows the seller. */
export function useOwnerActions(work: WorkDetail): ButtonProps[] {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openEditor = useOpenEditor();
  const requestConfirmation = useConfirmation();
  const { addClientId, resetClientId } = useClientId();
  const path = { id: work.id };
  const deletion = useDeleteDraft(work, closeScreen);
  const withdrawal = useApiMutation({
    ...withdrawWorkMutation(),
    successMessage: t('listings.owner.withdraw.done'),
  });
  const relisting = useApiMutation({
    ...relistWorkMutation(),
    successMessage: t('listings.owner.relisted'),
    onSuccess(draft) {
      resetClientId();
      openEditor(draft.id);
    },
  });

  function closeScreen(): void {
    // If the user left during the request, goBack() would close another screen.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  function confirmWithdrawal(): void {
    requestConfirmation({
      title: t('listings.owner.withdraw.title'),
      message: t('listings.owner.withdraw.message'),
      confirmLabel: t('listings.owner.withdraw.action'),
      isDestructive: true,
      onConfirm: () => withdrawal.mutate({ path }),
    });
  }

  const buttonByAction: Record<(typeof ACTIONS_IN_DISPLAY_ORDER)[number], ButtonProps> = {
    delete: {
      label: t('common.delete'),
      variant: 'destructive',
      isLoading: deletion.isPending,
      onPress: deletion.confirmDeletion,
    },
    withdraw: {
      label: t('listings.owner.withdraw.action'),
      variant: 'destructive',
      isLoading: withdrawal.isPending,
      onPress: confirmWithdrawal,
    },
    edit: {
      label: t(work.status === 'draft' ? 'listings.owner.finishDraft' : 'common.edit'),
      onPress: () => openEditor(work.id),
    },
    relist: {
      label: t('listings.owner.relist'),
      isLoading: relisting.isPending,
      onPress: () => relisting.mutate({ path, body: addClientId({}) }),
    },
  };
  return ACTIONS_IN_DISPLAY_ORDER.filter((action) => work.allowedActions.includes(action)).map(
    (action) => buttonByAction[action],
  );
}
