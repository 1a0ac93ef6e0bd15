import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { FieldFrame } from './FieldFrame';
import { IconButton } from './IconButton';
import { InputBox, type InputBoxProps } from './InputBox';

export interface TextFieldProps extends Omit<InputBoxProps, 'hasError' | 'isCompact' | 'trailing'> {
  label: string;
  /** Replaces hint and marks the field as invalid. */
  error?: string;
  hint?: string;
  containerStyle?: StyleProp<ViewStyle>;
}

/** A labelled input. secureTextEntry adds a button that shows and hides the text. */
export function TextField({
  label,
  error,
  hint,
  secureTextEntry = false,
  containerStyle,
  ...inputProps
}: TextFieldProps) {
  const [isRevealed, setIsRevealed] = useState(false);
  const revealButton = (
    <IconButton
      variant="plain"
      icon={isRevealed ? EyeOff : Eye}
      label={isRevealed ? 'Hide password' : 'Show password'}
      onPress={() => setIsRevealed(!isRevealed)}
    />
  );

  return (
    <FieldFrame label={label} error={error} hint={hint} style={containerStyle}>
      <InputBox
        aria-label={label}
        accessibilityHint={error ?? hint}
        {...inputProps}
        hasError={Boolean(error)}
        secureTextEntry={secureTextEntry && !isRevealed}
        trailing={secureTextEntry && revealButton}
      />
    </FieldFrame>
  );
}
