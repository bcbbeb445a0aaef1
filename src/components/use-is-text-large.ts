import { useWindowDimensions } from 'react-native';

const MAX_DENSE_FONT_SCALE = 1.5;

/** Whether the system text size would break long words in a column that shares a phone's width. */
export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale > MAX_DENSE_FONT_SCALE;
}
