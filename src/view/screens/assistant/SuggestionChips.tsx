import { StyleSheet, View } from 'react-native';
import { Chip, spacing } from '../../../design-system';

interface SuggestionChipsProps {
  suggestions: string[];
  onSelect(text: string): void;
  isCentered?: boolean;
}

export function SuggestionChips({ suggestions, onSelect, isCentered }: SuggestionChipsProps) {
  return (
    <View style={[styles.chips, isCentered && styles.centered]}>
      {suggestions.map(text => (
        <Chip key={text} label={text} onPress={() => onSelect(text)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { alignSelf: 'stretch', flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  centered: { justifyContent: 'center', marginTop: spacing.sm },
});
