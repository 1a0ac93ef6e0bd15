import { useNavigation } from '@react-navigation/native';
import Laptop from 'lucide-react-native/icons/laptop';
import { StyleSheet } from 'react-native';
import {
  formatCappedCount,
  ListGroup,
  ListRow,
  spacing,
  useIsCompact,
} from '../../../design-system';
import { usePendingTaskCount } from './usePendingTaskCount';

function describePendingCount(pendingCount: number | undefined): string {
  if (pendingCount === undefined) {
    return 'Requests from your computer';
  }
  return pendingCount === 0
    ? 'Nothing waiting'
    : `${formatCappedCount(pendingCount)} waiting for you`;
}

/** The link does not scroll, so it takes one line where the chat is short of height. */
export function TaskApprovalsLink() {
  const navigation = useNavigation();
  const pendingCount = usePendingTaskCount();
  const isCompact = useIsCompact();
  const countSuffix = pendingCount ? ` · ${formatCappedCount(pendingCount)}` : '';
  return (
    <ListGroup style={styles.link}>
      <ListRow
        icon={Laptop}
        hasChevron
        onPress={() => navigation.navigate('AssistantTasks')}
        {...(isCompact
          ? { title: `Task approvals${countSuffix}` }
          : {
              title: 'Task approvals',
              subtitle: describePendingCount(pendingCount),
              iconTone: pendingCount ? 'warning' : 'neutral',
            })}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  link: { marginHorizontal: spacing.screen, marginBottom: spacing.sm },
});
