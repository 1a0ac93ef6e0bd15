import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { useIsLargeText } from '../accessibility/textScale';
import { IconButton } from './IconButton';
import { InputBox } from './InputBox';

interface SearchFieldProps extends Omit<TextInputProps, 'style'> {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessible name. Large text shows only "Search", because a placeholder cannot wrap. */
  placeholder: string;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ style, ...inputProps }: SearchFieldProps) {
  const { value, onChangeText, placeholder } = inputProps;
  const isLargeText = useIsLargeText();
  return (
    <View style={style}>
      <InputBox
        isCompact
        role="searchbox"
        aria-label={placeholder}
        icon={Search}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        trailing={
          value !== '' && (
            <IconButton
              variant="plain"
              icon={X}
              label="Clear search"
              onPress={() => onChangeText('')}
            />
          )
        }
        {...inputProps}
        placeholder={isLargeText ? 'Search' : placeholder}
      />
    </View>
  );
}
