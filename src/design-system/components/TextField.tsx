import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { spacing } from '../tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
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
    <View style={[styles.field, containerStyle]}>
      <AppText variant="detailStrong" color="tertiary" style={styles.inset}>
        {label}
      </AppText>
      <InputBox
        aria-label={label}
        accessibilityHint={error ?? hint}
        {...inputProps}
        hasError={Boolean(error)}
        secureTextEntry={secureTextEntry && !isRevealed}
        trailing={secureTextEntry && revealButton}
      />
      {error ? (
        <View accessible role="alert" aria-live="polite" style={[styles.error, styles.inset]}>
          <Icon icon={CircleAlert} size={16} color="error" />
          <AppText variant="detail" color="error" style={styles.errorText}>
            {error}
          </AppText>
        </View>
      ) : (
        Boolean(hint) && (
          <AppText variant="detail" color="tertiary" style={styles.inset}>
            {hint}
          </AppText>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  inset: { paddingHorizontal: spacing.xs },
  error: { flexDirection: 'row', gap: 6 },
  errorText: { flex: 1 },
});
