import Calendar from 'lucide-react-native/icons/calendar';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ActionPoint, Decision } from '../../../../../contracts/pocket/minutes/models';
import {
  AppText,
  Badge,
  Icon,
  PressableScale,
  sizes,
  spacing,
  useIsLargeText,
} from '../../../../design-system';
import { useFormatter } from '../../../../hooks/useFormatter';
import { PlayButton } from './PlayButton';
import type { MeetingPlayback } from './useMeetingPlayback';
import { useOwnerOptions } from './useOwnerOptions';

const DUE_DATE_OPTIONS = { weekday: 'short', day: 'numeric', month: 'short' } as const;

interface ItemRowProps<Item> {
  item: Item;
  player: MeetingPlayback;
  onPress(): void;
}

function ItemRow({
  item,
  player,
  onPress,
  children,
}: ItemRowProps<Decision> & { children: ReactNode }) {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.item, !isLargeText && styles.row]}>
      <PressableScale
        accessibilityHint="Edits this line"
        onPress={() => onPress()}
        style={[styles.main, !isLargeText && styles.fill]}
      >
        {children}
      </PressableScale>
      {item.positionMs !== null && <PlayButton player={player} positionMs={item.positionMs} />}
    </View>
  );
}

export function DecisionRow(props: ItemRowProps<Decision>) {
  return (
    <ItemRow {...props}>
      <View style={styles.decision}>
        <Icon icon={CircleCheck} color="success" />
        <AppText style={styles.fill}>{props.item.text}</AppText>
      </View>
    </ItemRow>
  );
}

export function ActionPointRow(props: ItemRowProps<ActionPoint>) {
  const { text, ownerId, ownerName, dueDate } = props.item;
  const { formatCalendarDate } = useFormatter();
  const { getOwnerLabel } = useOwnerOptions();
  const ownerLabel = ownerId ? getOwnerLabel(ownerId) : ownerName;
  return (
    <ItemRow {...props}>
      <AppText>{text}</AppText>
      <View style={styles.badges}>
        <Badge
          icon={User}
          tone={ownerLabel ? 'info' : 'neutral'}
          label={ownerLabel || 'Add a name'}
        />
        <Badge
          icon={Calendar}
          label={dueDate ? formatCalendarDate(dueDate, DUE_DATE_OPTIONS) : 'Add a date'}
        />
      </View>
    </ItemRow>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: 14 },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  main: { gap: 6, minHeight: sizes.touchTarget, paddingVertical: spacing.md },
  decision: { flexDirection: 'row', gap: 10 },
  fill: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
