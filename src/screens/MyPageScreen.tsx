export function MyPageScreen(): null {
  return null;
}
