import { PixelRatio, useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.5;

/** Returns true if the system's text size is too large for two texts to share a row. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}

/** Returns the line limit that shows about as much text as `lineCount` does at the default size. */
export function scaleLineCount(lineCount: number): number {
  return Math.max(lineCount, Math.round(lineCount * PixelRatio.getFontScale()));
}
