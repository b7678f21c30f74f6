import { useTranslation } from 'react-i18next';

import { type BlockTarget, useUnblockUser } from './useUnblockUser';
import type { ListRowProps } from '../../components/ListRow';
import { useConfirmation } from '../../context/ConfirmationContext';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useRequireAccount } from '../../hooks/useRequireAccount';
import { useScreenQuery } from '../../hooks/useScreenQuery';
import { useIsSignedIn } from '../../hooks/useSession';
import {
  blockUserMutation,
  getBlockStatusOptions,
} from '../../services/api/generated/@tanstack/react-query.gen';

/** Returns the Block or Unblock row of an ActionSheet. */
export function useBlockAction(user: BlockTarget): ListRowProps {
  const { id, displayName: name } = user;
  const { t } = useTranslation();
  const requireAccount = useRequireAccount();
  const requestConfirmation = useConfirmation();
  const { data: status } = useScreenQuery({
    ...getBlockStatusOptions({ path: { id } }),
    enabled: useIsSignedIn(),
  });
  const { unblockUser } = useUnblockUser(user);
  const blockMutation = useApiMutation({
    ...blockUserMutation(),
    successMessage: t('blocks.blocked', { name }),
  });

  function confirmBlock(): void {
    requestConfirmation({
      title: t('blocks.confirmTitle', { name }),
      message: t('blocks.confirmMessage'),
      confirmLabel: t('blocks.block'),
      isDestructive: true,
      onConfirm: () => blockMutation.mutate({ path: { id } }),
    });
  }

  if (status?.isBlocked) {
    return { label: t('blocks.unblock'), icon: 'lock-open-outline', onPress: unblockUser };
  }
  return {
    label: t('blocks.block'),
    icon: 'ban-outline',
    isDestructive: true,
    onPress: () => requireAccount({ action: 'block', name }, confirmBlock),
  };
}
