import { useWindowDimensions } from 'react-native';
import { useIsLargeText } from '../accessibility/textScale';

const COMPACT_WINDOW_HEIGHT = 700;

/** Returns true if a short window or large text leaves little height for decoration. */
export function useIsCompact(): boolean {
  const isLargeText = useIsLargeText();
  return useWindowDimensions().height < COMPACT_WINDOW_HEIGHT || isLargeText;
}
