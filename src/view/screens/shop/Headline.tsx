import { useWindowDimensions } from 'react-native';
import { AppText, type TextColor, type TextVariant } from '../../../design-system';

/** The most characters of each variant that fit a 320-point screen at the default text size. */
const MAX_DISPLAY_LENGTH = 11;
const MAX_TITLE_LENGTH = 15;

function getVariant(scaledLength: number): TextVariant {
  if (scaledLength <= MAX_DISPLAY_LENGTH) {
    return 'display';
  }
  return scaledLength <= MAX_TITLE_LENGTH ? 'title' : 'section';
}

/** A large amount, in a smaller size when it is long, so that it does not wrap between digits. */
export function Headline({ text, color }: { text: string; color?: TextColor }) {
  const { fontScale } = useWindowDimensions();
  return (
    <AppText
      variant={getVariant(text.length * fontScale)}
      color={color}
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {text}
    </AppText>
  );
}
