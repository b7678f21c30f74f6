export function OfferHistoryScreen(): null {
  return null;
}
