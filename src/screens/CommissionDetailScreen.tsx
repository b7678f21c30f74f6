export function CommissionDetailScreen(): null {
  return null;
}
