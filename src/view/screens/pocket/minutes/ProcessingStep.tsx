import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';
import { Icon, ListRow, ProgressBar, spacing, Spinner } from '../../../../design-system';

interface ProcessingStepProps {
  title: string;
  isDone: boolean;
  /** Null while the step is not running. */
  fraction: number | null;
}

export function ProcessingStep({ title, isDone, fraction }: ProcessingStepProps) {
  if (fraction === null) {
    return (
      <ListRow
        leading={
          <Icon icon={isDone ? CircleCheck : Circle} color={isDone ? 'success' : 'tertiary'} />
        }
        title={title}
        trailing={isDone ? 'Done' : undefined}
      />
    );
  }
  return (
    <ListRow
      leading={<Spinner label="In progress" />}
      title={title}
      trailing={`${Math.round(fraction * 100)}%`}
    >
      <View style={styles.bar}>
        <ProgressBar label={title} progress={fraction} />
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({ bar: { marginTop: spacing.sm } });
