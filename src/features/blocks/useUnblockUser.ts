import { useTranslation } from 'react-i18next';

import { useApiMutation } from '../../hooks/useApiMutation';
import { useRequireAccount } from '../../hooks/useRequireAccount';
import { unblockUserMutation } from '../../services/api/generated/@tanstack/react-query.gen';

export interface BlockTarget {
  id: string;
  displayName: string;
}

export function useUnblockUser({ id, displayName: name }: BlockTarget): {
  unblockUser(): void;
  isPending: boolean;
} {
  const { t } = useTranslation();
  const requireAccount = useRequireAccount();
  const { mutate, isPending } = useApiMutation({
    ...unblockUserMutation(),
    successMessage: t('blocks.unblocked', { name }),
  });
  return {
    unblockUser: () => requireAccount({ action: 'block', name }, () => mutate({ path: { id } })),
    isPending,
  };
}
