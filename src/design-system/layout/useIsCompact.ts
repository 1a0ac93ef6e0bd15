import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';
import { useIsLargeText } from '../accessibility/textScale';

const COMPACT_WINDOW_HEIGHT = 700;
const VERY_COMPACT_SCALED_HEIGHT = 400;

/** Provide true around content that has only a part of the screen, as in a sheet. */
export const CompactContext = createContext(false);

/** Returns true if CompactContext, a short window or large text leaves little height for decoration. */
export function useIsCompact(): boolean {
  const isLargeText = useIsLargeText();
  const isShortWindow = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  return use(CompactContext) || isShortWindow || isLargeText;
}

/** Returns true if large text in a short window leaves no height for anything optional. */
export function useIsVeryCompact(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < VERY_COMPACT_SCALED_HEIGHT;
}
