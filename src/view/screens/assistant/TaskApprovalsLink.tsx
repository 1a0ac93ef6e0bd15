import { useNavigation } from '@react-navigation/native';
import Laptop from 'lucide-react-native/icons/laptop';
import { StyleSheet } from 'react-native';
import { formatCappedCount, IconTile, ListGroup, ListRow, spacing } from '../../../design-system';
import { usePendingTaskCount } from './usePendingTaskCount';

function describePendingCount(pendingCount: number | undefined): string {
  if (pendingCount === undefined) {
    return 'Requests from your computer';
  }
  return pendingCount === 0
    ? 'Nothing waiting'
    : `${formatCappedCount(pendingCount)} waiting for you`;
}

export function TaskApprovalsLink() {
  const navigation = useNavigation();
  const pendingCount = usePendingTaskCount();
  return (
    <ListGroup style={styles.link}>
      <ListRow
        leading={<IconTile icon={Laptop} tone={pendingCount ? 'warning' : 'neutral'} />}
        title="Task approvals"
        subtitle={describePendingCount(pendingCount)}
        hasChevron
        onPress={() => navigation.navigate('AssistantTasks')}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  link: { marginHorizontal: spacing.screen, marginBottom: spacing.sm },
});
