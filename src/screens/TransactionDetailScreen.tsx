export function TransactionDetailScreen(): null {
  return null;
}
