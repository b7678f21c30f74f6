import type { PropsWithChildren, ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Touchable } from '../../components/Touchable';
import { useAppNavigation } from '../../hooks/useAppNavigation';

interface ArtistLinkProps extends PropsWithChildren {
  artistId: string;
  style: StyleProp<ViewStyle>;
}

export function ArtistLink({ artistId, ...touchableProps }: ArtistLinkProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Touchable
      role="link"
      onPress={() => navigation.push('ArtistProfile', { artistId })}
      {...touchableProps}
    />
  );
}
