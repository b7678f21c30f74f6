export function WorkDetailScreen(): null {
  return null;
}
