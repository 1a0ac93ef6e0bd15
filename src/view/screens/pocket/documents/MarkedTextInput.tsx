import { useState } from 'react';
import {
  StyleSheet,
  Text,
  TextInput,
  View,
  type StyleProp,
  type TextStyle,
  type ViewStyle,
} from 'react-native';
import { createThemedStyles, useTheme } from '../../../../design-system';
import { markUncertainWords } from './handwritingText';

interface MarkedTextInputProps {
  label: string;
  placeholder: string;
  value: string;
  uncertainWords: readonly string[];
  onChangeText(text: string): void;
  textStyle: StyleProp<TextStyle>;
  style?: StyleProp<ViewStyle>;
}

/**
 * A multiline input. While it is not focused, a copy of its text with the uncertain words marked
 * covers it. The copy passes touches through, so a tap puts the caret in the tapped word.
 */
export function MarkedTextInput({
  label,
  uncertainWords,
  textStyle,
  style,
  ...inputProps
}: MarkedTextInputProps) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const { value } = inputProps;

  return (
    <View style={style}>
      <TextInput
        {...inputProps}
        multiline
        scrollEnabled={false}
        aria-label={label}
        placeholderTextColor={colors.text.tertiary}
        cursorColor={colors.action}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[StyleSheet.absoluteFill, textStyle, styles.text, styles.input]}
      />
      <View aria-hidden style={[styles.copy, (isFocused || value === '') && styles.hidden]}>
        <Text textBreakStrategy="simple" style={[textStyle, styles.text]}>
          {markUncertainWords(value, uncertainWords).map(({ text, isUncertain }, index) => (
            <Text key={index} style={isUncertain && styles.mark}>
              {text}
            </Text>
          ))}
          {/* The copy sets the height. The space makes an empty last line count. */}{' '}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  text: { color: colors.text.primary },
  input: {
    padding: 0,
    paddingTop: 0,
    textAlignVertical: 'top',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  copy: { flexGrow: 1, pointerEvents: 'none', backgroundColor: colors.card },
  hidden: { opacity: 0 },
  mark: {
    backgroundColor: colors.fill.warning,
    textDecorationLine: 'underline',
    textDecorationColor: colors.text.warning,
  },
}));
