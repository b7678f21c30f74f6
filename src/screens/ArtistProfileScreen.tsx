export function ArtistProfileScreen(): null {
  return null;
}
