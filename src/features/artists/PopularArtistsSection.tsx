export function PopularArtistsSection(): null {
  return null;
}
