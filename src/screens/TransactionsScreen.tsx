export function TransactionsScreen(): null {
  return null;
}
