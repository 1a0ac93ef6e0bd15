import { AppText, type TextColor } from '../../../design-system';

/** The longest text that fits a 320-point screen in the display size. */
const MAX_DISPLAY_LENGTH = 11;

/** A large amount, in a smaller size when it is long, so that it does not wrap between digits. */
export function Headline({ text, color }: { text: string; color?: TextColor }) {
  return (
    <AppText
      variant={text.length > MAX_DISPLAY_LENGTH ? 'title' : 'display'}
      color={color}
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {text}
    </AppText>
  );
}
