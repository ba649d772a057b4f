import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.35;

/** Returns true when the system text size is so large that side-by-side layouts must stack. */
export function useIsLargeText() {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
