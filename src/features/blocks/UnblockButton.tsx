import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type BlockTarget, useUnblockUser } from './useUnblockUser';
import { Button, type ButtonProps } from '../../components/Button';

interface UnblockButtonProps extends Pick<ButtonProps, 'size'> {
  user: BlockTarget;
}

export function UnblockButton({ user, size }: UnblockButtonProps): ReactElement {
  const { t } = useTranslation();
  const { unblockUser, isPending } = useUnblockUser(user);
  return (
    <Button
      label={t('blocks.unblock')}
      accessibilityLabel={t('blocks.unblockUser', { name: user.displayName })}
      variant="tinted"
      size={size}
      needsConnection
      isLoading={isPending}
      onPress={unblockUser}
    />
  );
}
