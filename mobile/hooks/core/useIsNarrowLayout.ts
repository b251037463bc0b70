import { useWindowDimensions } from 'react-native';

/** Whether the window is narrower than minWidth, which grows with the font scale. */
export function useIsNarrowLayout(minWidth: number): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width < minWidth * fontScale;
}
