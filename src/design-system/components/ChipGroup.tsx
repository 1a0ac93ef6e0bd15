import type { LucideIcon } from 'lucide-react-native';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../accessibility/textScale';
import { useIsVeryCompact } from '../layout/useIsCompact';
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

/**
 * A single choice that scrolls from edge to edge; it includes the screen margin and a gap below.
 * With large text the chips wrap, if the window has the height for it.
 */
export function ChipGroup<Value extends string>({
  options,
  value,
  onChange,
  label,
}: ChipGroupProps<Value>) {
  const isLargeText = useIsLargeText();
  const isVeryCompact = useIsVeryCompact();
  const chips = options.map(option => (
    <Chip
      key={option.value}
      label={option.count ? `${option.label} · ${formatCappedCount(option.count)}` : option.label}
      icon={option.icon}
      isSelected={option.value === value}
      onPress={() => onChange(option.value)}
    />
  ));

  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {isLargeText && !isVeryCompact ? (
        <View style={[styles.content, styles.wrapping]}>{chips}</View>
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {chips}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { paddingBottom: spacing.sm },
  content: { gap: spacing.sm, paddingHorizontal: spacing.screen },
  wrapping: { flexDirection: 'row', flexWrap: 'wrap' },
});
