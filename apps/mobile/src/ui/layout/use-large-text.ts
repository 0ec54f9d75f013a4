import { useWindowDimensions } from 'react-native';

const VERY_LARGE_FONT_SCALE = 1.5;

/** True if the system's text size is so large that words side by side would break. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= VERY_LARGE_FONT_SCALE;
}
