import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Laptop from 'lucide-react-native/icons/laptop';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { View } from 'react-native';
import type { AssistantTask, AssistantTaskState } from '../../../../contracts/assistant/models';
import {
  AppText,
  Badge,
  Button,
  ButtonRow,
  createThemedStyles,
  IconTile,
  radius,
  spacing,
  useIsLargeText,
  useToast,
  type BadgeProps,
} from '../../../design-system';
import { useAction } from '../../../hooks/useAction';
import { useFormatter } from '../../../hooks/useFormatter';

type Decision = 'approved' | 'rejected';

const BADGES: Record<Exclude<AssistantTaskState, 'pending'>, BadgeProps> = {
  approved: { label: 'Approved, not done yet', tone: 'info', icon: Clock },
  rejected: { label: 'Rejected', tone: 'error', icon: X },
  done: { label: 'Done', tone: 'success', icon: Check },
};

function DecisionButtons({ taskId }: { taskId: string }) {
  const showToast = useToast();
  const { submit, isSubmitting } = useAction('decideAssistantTask');
  const [chosenDecision, setChosenDecision] = useState<Decision>();

  function getButtonProps(decision: Decision) {
    return {
      size: 'small' as const,
      isLoading: isSubmitting && chosenDecision === decision,
      isDisabled: isSubmitting && chosenDecision !== decision,
      async onPress() {
        setChosenDecision(decision);
        if (await submit({ taskId, decision })) {
          showToast(`Task ${decision}`, 'success');
        }
      },
    };
  }

  return (
    <ButtonRow hasEqualWidths>
      <Button label="Reject" variant="dangerOutline" {...getButtonProps('rejected')} />
      <Button label="Approve" {...getButtonProps('approved')} />
    </ButtonRow>
  );
}

/** A task as a row of a grouped list. Its action is never shortened. */
export function TaskSummary({ task }: { task: AssistantTask }) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { formatDateTime } = useFormatter();
  const time = formatDateTime(task.completedAt ?? task.decidedAt ?? task.createdAt);

  return (
    <View role="group" aria-label={task.description} style={styles.summary}>
      <View style={styles.row}>
        {!isLargeText && (
          <IconTile icon={Laptop} tone={task.state === 'pending' ? 'warning' : 'neutral'} />
        )}
        <View style={styles.grow}>
          <AppText variant="rowTitle">{task.description}</AppText>
          <AppText variant="detail" color="tertiary">{`${task.computerName} · ${time}`}</AppText>
        </View>
      </View>
      <View style={styles.action}>
        <AppText variant="badge" color="secondary">
          Exact action
        </AppText>
        <AppText selectable variant="subtitle">
          {task.action}
        </AppText>
      </View>
      {task.state === 'pending' ? (
        // The key keeps a recycled row from showing another task's progress.
        <DecisionButtons key={task.id} taskId={task.id} />
      ) : (
        <Badge {...BADGES[task.state]} />
      )}
      {task.result !== null && (
        <AppText variant="subtitle" color="secondary">
          {task.result}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  summary: { gap: spacing.md, padding: spacing.lg },
  row: { flexDirection: 'row', gap: spacing.md },
  grow: { flex: 1 },
  action: { gap: 2, padding: spacing.md, borderRadius: radius.tile, backgroundColor: colors.muted },
}));
