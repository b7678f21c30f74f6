import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FollowButton } from './FollowButton';
import { Button, type ButtonProps } from '../../components/Button';
import { ButtonRow } from '../../components/layout/BottomBar';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRequireAccount } from '../../hooks/useRequireAccount';
import { useSessionState } from '../../hooks/useSession';
import type { ArtistProfile } from '../../services/api/generated';

function SecondaryButton(props: Pick<ButtonProps, 'label' | 'onPress'>): ReactElement {
  return <Button variant="neutral" size="medium" style={styles.button} {...props} />;
}

export function ProfileActions({ artist }: { artist: ArtistProfile }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const requireAccount = useRequireAccount();
  const { id, displayName: name } = artist;

  if (useSessionState().userId === id) {
    return (
      <ButtonRow>
        <SecondaryButton
          label={t('artists.profile.edit')}
          onPress={() => navigation.navigate('EditProfile')}
        />
        <SecondaryButton
          label={t('artists.profile.myListings')}
          onPress={() => navigation.navigate('MyListings')}
        />
      </ButtonRow>
    );
  }

  const openChat = (): void => navigation.navigate('Chat', { userId: id });
  const openCommissionForm = (): void => navigation.navigate('CommissionForm', { artistId: id });
  return (
    <ButtonRow>
      <FollowButton artist={artist} variant="primary" size="medium" style={styles.button} />
      <SecondaryButton
        label={t('common.message')}
        onPress={() => requireAccount({ action: 'message', name }, openChat)}
      />
      {artist.isArtist && (
        <SecondaryButton
          label={t('artists.profile.commission')}
          onPress={() => requireAccount({ action: 'commission', name }, openCommissionForm)}
        />
      )}
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: '29%', paddingHorizontal: 6 },
});
