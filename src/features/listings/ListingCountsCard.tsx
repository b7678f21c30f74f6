export function ListingCountsCard(): null {
  return null;
}
