export function SavedWorksScreen(): null {
  return null;
}
