import { useTranslation } from 'react-i18next';

import { useConfirmation } from '../../context/ConfirmationContext';
import { useApiMutation } from '../../hooks/useApiMutation';
import type { WorkSummary } from '../../services/api/generated';
import { deleteDraftMutation } from '../../services/api/generated/@tanstack/react-query.gen';

interface DraftDeletion {
  confirmDeletion(): void;
  isPending: boolean;
}

export function useDeleteDraft(draft: WorkSummary, onDeleted?: () => void): DraftDeletion {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const { mutate, isPending } = useApiMutation({
    ...deleteDraftMutation(),
    successMessage: t('listings.owner.deleteDraft.done'),
    onSuccess: onDeleted,
  });

  function confirmDeletion(): void {
    requestConfirmation({
      title: t('listings.owner.deleteDraft.title'),
      message: t('listings.owner.deleteDraft.message', { title: draft.title }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
      onConfirm: () => mutate({ path: { id: draft.id } }),
    });
  }

  return { confirmDeletion, isPending };
}
