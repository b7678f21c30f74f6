export function ImageViewerScreen(): null {
  return null;
}
