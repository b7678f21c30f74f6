import { type PagedQuery, usePagedQuery } from '../../hooks/usePagedQuery';
import {
  type ArtistSummary,
  type ArtistWithLatestWork,
  listArtistWorks,
  listFollowedArtists,
  listPopularArtists,
  type WorkSummary,
} from '../../services/api/generated';
import {
  listArtistWorksQueryKey,
  listFollowedArtistsQueryKey,
  listPopularArtistsQueryKey,
} from '../../services/api/generated/@tanstack/react-query.gen';

export function usePopularArtists(): PagedQuery<ArtistSummary> {
  return usePagedQuery({
    queryKey: listPopularArtistsQueryKey(),
    fetchPage: (cursor, signal) => listPopularArtists({ query: { cursor }, signal }),
  });
}

export function useFollowedArtists(): PagedQuery<ArtistWithLatestWork> {
  return usePagedQuery({
    queryKey: listFollowedArtistsQueryKey(),
    fetchPage: (cursor, signal) => listFollowedArtists({ query: { cursor }, signal }),
  });
}

export function useArtistWorks(artistId: string): PagedQuery<WorkSummary> {
  const path = { id: artistId };
  return usePagedQuery({
    queryKey: listArtistWorksQueryKey({ path }),
    fetchPage: (cursor, signal) => listArtistWorks({ path, query: { cursor }, signal }),
  });
}
