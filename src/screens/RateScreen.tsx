export function RateScreen(): null {
  return null;
}
