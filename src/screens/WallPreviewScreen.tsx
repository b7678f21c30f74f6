export function WallPreviewScreen(): null {
  return null;
}
