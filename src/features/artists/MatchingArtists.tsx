export function MatchingArtists(_props: { query: string }): null {
  return null;
}
