import * as Haptics from 'expo-haptics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '../../components/Button';
import { useConfirmation } from '../../context/ConfirmationContext';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useRequireAccount } from '../../hooks/useRequireAccount';
import { useSessionState } from '../../hooks/useSession';
import type { ArtistSummary } from '../../services/api/generated';
import {
  followArtistMutation,
  unfollowArtistMutation,
} from '../../services/api/generated/@tanstack/react-query.gen';

interface FollowButtonProps extends Pick<ButtonProps, 'size' | 'style'> {
  artist: ArtistSummary;
  /** The look while the artist is not followed. */
  variant?: 'primary' | 'tinted';
  /** For a list that an unfollowed artist leaves, where a second tap cannot undo the first. */
  confirmsUnfollow?: boolean;
}

/** Renders nothing for the viewer's own account. */
export function FollowButton({
  artist: { id, displayName: name, isFollowing },
  variant = 'tinted',
  size = 'small',
  confirmsUnfollow = false,
  style,
}: FollowButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const requireAccount = useRequireAccount();
  const requestConfirmation = useConfirmation();
  const { userId } = useSessionState();
  const follow = useApiMutation({
    ...followArtistMutation(),
    successMessage: t('artists.follow.followed', { name }),
  });
  const unfollow = useApiMutation({
    ...unfollowArtistMutation(),
    successMessage: t('artists.follow.unfollowed', { name }),
  });
  if (userId === id) {
    return null;
  }

  function toggleFollow(): void {
    void Haptics.selectionAsync();
    (isFollowing ? unfollow : follow).mutate({ path: { id } });
  }

  function confirmUnfollow(): void {
    requestConfirmation({
      title: t('artists.follow.confirmTitle', { name }),
      message: t('artists.follow.confirmMessage'),
      confirmLabel: t('artists.follow.unfollow'),
      isDestructive: true,
      onConfirm: toggleFollow,
    });
  }

  const performAction = isFollowing && confirmsUnfollow ? confirmUnfollow : toggleFollow;
  return (
    <Button
      variant={isFollowing ? 'neutral' : variant}
      size={size}
      label={t(isFollowing ? 'artists.follow.following' : 'artists.follow.follow')}
      accessibilityLabel={t(`artists.follow.${isFollowing ? 'unfollowLabel' : 'followLabel'}`, {
        name,
      })}
      isLoading={follow.isPending || unfollow.isPending}
      onPress={() => requireAccount({ action: 'follow', name }, performAction)}
      style={style}
    />
  );
}
