import type { LucideIcon } from 'lucide-react-native';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../tokens';
import { Chip } from './Chip';
import { formatCappedCount } from './countDisplay';

export interface ChipOption<Value extends string> {
  value: Value;
  label: string;
  /** Appended to label when greater than 0. */
  count?: number;
  icon?: LucideIcon;
}

interface ChipGroupProps<Value extends string> {
  options: readonly ChipOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Accessible name of the group. */
  label?: string;
}

/** A single choice that scrolls from edge to edge; it includes the screen margin and a gap below. */
export function ChipGroup<Value extends string>({
  options,
  value,
  onChange,
  label,
}: ChipGroupProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {options.map(option => (
          <Chip
            key={option.value}
            label={
              option.count ? `${option.label} · ${formatCappedCount(option.count)}` : option.label
            }
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { paddingBottom: spacing.sm },
  content: { gap: spacing.sm, paddingHorizontal: spacing.screen },
});
