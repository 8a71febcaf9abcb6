import { useWindowDimensions } from 'react-native';

const MAX_REGULAR_FONT_SCALE = 1.5;

/** True if the phone's text size setting leaves no room for two columns of text. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
}
