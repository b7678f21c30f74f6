export function PopularArtistsScreen(): null {
  return null;
}
