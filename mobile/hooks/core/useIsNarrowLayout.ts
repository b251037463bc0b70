import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 375;

/** True on a small screen or with a large font, where decoration gives its room to text. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
