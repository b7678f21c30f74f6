export function AdminReportsScreen(): null {
  return null;
}
