import { useWindowDimensions } from 'react-native';

const MINIMUM_REGULAR_WIDTH = 360;

/** True on a small phone, and on any phone whose font size leaves as little room. */
export function useIsNarrowScreen(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width < MINIMUM_REGULAR_WIDTH * fontScale;
}
