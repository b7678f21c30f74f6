import { useQueryClient } from '@tanstack/react-query';

import { useDevice } from '../../context/ServicesContext';
import { useApiMutation } from '../../hooks/useApiMutation';
import type { ArtistSummary, WorkSummary } from '../../services/api/generated';
import { getAppConfigOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { joinDetails } from '../../utils/format';

interface ShareActions {
  shareWork(work: Pick<WorkSummary, 'id' | 'title' | 'sellerName'>): void;
  shareArtist(artist: Pick<ArtistSummary, 'id' | 'displayName'>): void;
}

/** Opens the system share sheet with a link to one of the server's share pages. */
export function useShare(): ShareActions {
  const queryClient = useQueryClient();
  const device = useDevice();
  const { mutate: sharePage } = useApiMutation({
    meta: { updatesCache: true },
    async mutationFn({ title, path }: { title: string; path: string }) {
      // Offline without a cached config, this fails instead of opening the sheet on reconnection.
      const { publicUrl } = await queryClient.ensureQueryData({
        ...getAppConfigOptions(),
        networkMode: 'always',
      });
      await device.shareLink(title, `${publicUrl}/share/${path}`);
    },
  });

  return {
    shareWork: (work) =>
      sharePage({ title: joinDetails(work.title, work.sellerName), path: `works/${work.id}` }),
    shareArtist: (artist) => sharePage({ title: artist.displayName, path: `artists/${artist.id}` }),
  };
}
