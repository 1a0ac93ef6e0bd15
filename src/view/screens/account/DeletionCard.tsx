import Clock from 'lucide-react-native/icons/clock';
import { View } from 'react-native';
import {
  AppText,
  Button,
  createThemedStyles,
  Icon,
  radius,
  spacing,
  useToast,
} from '../../../design-system';
import { useAction } from '../../../hooks/useAction';
import type { PendingDeletion } from './usePendingDeletions';

export function DeletionCard({
  deletion: { scope, title, canCancel },
}: {
  deletion: PendingDeletion;
}) {
  const styles = useStyles();
  const showToast = useToast();
  const cancel = useAction('cancelDeletion');

  async function cancelDeletion() {
    if (await cancel.submit({ scope })) {
      showToast('Deletion cancelled', 'success');
    }
  }

  return (
    <View style={styles.card}>
      <View style={styles.row}>
        <Icon icon={Clock} color="error" size={22} />
        <View style={styles.text}>
          <AppText variant="rowTitle">{title}</AppText>
          <AppText variant="subtitle" color="secondary">
            {canCancel
              ? 'You can change your mind until then.'
              : 'Your account goes with it. Only an owner can cancel.'}
          </AppText>
        </View>
      </View>
      {canCancel && (
        <Button
          variant="secondary"
          size="small"
          label="Cancel deletion"
          isLoading={cancel.isSubmitting}
          onPress={cancelDeletion}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.fill.error,
  },
  row: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: 2 },
}));
