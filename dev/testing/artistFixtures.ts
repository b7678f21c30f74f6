import { fakeServer } from './fakeServer';
import { createPage, createWork } from './fixtures';
import type { ArtistProfile } from '../../src/services/api/generated';

/** The seller of createWork(). It also serves as an ArtistSummary. */
export function createArtist(overrides: Partial<ArtistProfile> = {}): ArtistProfile {
  return {
    id: 'artist-1',
    displayName: 'Sea Studio',
    avatarPath: null,
    avatarUrl: null,
    bio: 'I paint the sea.',
    region: 'jeju',
    isArtist: true,
    isFollowing: false,
    followerCount: 1284,
    ratingAvg: 4.9,
    ratingCount: 38,
    workCount: 1,
    latestWork: createWork(),
    createdAt: '2026-03-15T09:00:00Z',
    ...overrides,
  };
}

/** Serves the profile, with its latest work as its only work. */
export function serveArtist(overrides: Partial<ArtistProfile> = {}): void {
  const artist = createArtist(overrides);
  const works = artist.latestWork ? [artist.latestWork] : [];
  fakeServer.setRoute(`GET /artists/${artist.id}`, () => artist);
  fakeServer.setRoute(`GET /artists/${artist.id}/works`, () => createPage(works));
}
