import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { useTheme } from '../theme/ThemeProvider';
import { inputTypography, radius, sizes, spacing } from '../tokens';
import { Icon } from './Icon';

export interface InputBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  icon?: LucideIcon;
  trailing?: ReactNode;
  hasError?: boolean;
  isCompact?: boolean;
}

/** The bordered input that TextField and SearchField share. */
export function InputBox({
  icon,
  trailing,
  hasError = false,
  isCompact = false,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: InputBoxProps) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const enclosingSheet = useBottomSheetInternal(true);
  const [isFocused, setIsFocused] = useState(false);

  const handleFocus: TextInputProps['onFocus'] = event => {
    const { target } = event.nativeEvent;
    // A bottom sheet avoids the keyboard only after one of its inputs registers as the target.
    enclosingSheet?.animatedKeyboardState.set(state => ({ ...state, target }));
    setIsFocused(true);
    onFocus?.(event);
  };

  const handleBlur: TextInputProps['onBlur'] = event => {
    setIsFocused(false);
    onBlur?.(event);
  };

  return (
    <View
      style={[
        styles.box,
        isCompact && styles.compact,
        !trailing && styles.withoutTrailing,
        isFocused && styles.focused,
        hasError && styles.invalid,
      ]}
    >
      {icon && <Icon icon={icon} size={18} color="tertiary" />}
      <TextInput
        placeholderTextColor={colors.text.tertiary}
        cursorColor={colors.action}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        {...inputProps}
        onFocus={handleFocus}
        onBlur={handleBlur}
        style={[styles.input, inputProps.multiline && styles.multiline, style]}
      />
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.control,
    paddingLeft: 14,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  compact: { minHeight: sizes.touchTarget + 2 },
  withoutTrailing: { paddingRight: 14 },
  focused: {
    borderColor: colors.action,
    outlineColor: colors.action,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.text.error, outlineColor: colors.text.error },
  input: {
    ...inputTypography,
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    color: colors.text.primary,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 112, paddingTop: 14, paddingBottom: 14, textAlignVertical: 'top' },
}));
