export function ListingEditorScreen(): null {
  return null;
}
