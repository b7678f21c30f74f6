import type { ReactElement } from 'react';

import { ArtistRow } from './ArtistRow';
import { FollowButton } from './FollowButton';
import { useScreenQuery } from '../../hooks/useScreenQuery';
import type { WorkDetail } from '../../services/api/generated';
import { getArtistOptions } from '../../services/api/generated/@tanstack/react-query.gen';

/** Shows the work's seller at once, and adds followers and Follow when the profile has loaded. */
export function ArtistChip({ work }: { work: WorkDetail }): ReactElement {
  const { data: artist } = useScreenQuery(getArtistOptions({ path: { id: work.sellerId } }));
  return (
    <ArtistRow artist={artist ?? work.seller}>
      {artist && <FollowButton artist={artist} />}
    </ArtistRow>
  );
}
