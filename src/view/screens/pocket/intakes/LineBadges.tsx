import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import type { LineField } from '../../../../../contracts/pocket/models';
import { Badge, spacing, type BadgeProps } from '../../../../design-system';
import { useFormatter } from '../../../../hooks/useFormatter';
import type { DraftLine } from './intakeDraft';

const FIELD_LABELS: Record<LineField, string> = {
  name: 'name',
  sku: 'SKU',
  quantity: 'quantity',
  unitCost: 'cost',
};

function getStatusBadge(
  { match, resolution, quantityMilli }: DraftLine,
  formatQuantity: (quantityMilli: number) => string,
): BadgeProps {
  if (resolution === 'skip') {
    return { label: 'Skipped' };
  }
  if (resolution === 'create') {
    return { label: 'New item', tone: 'info', icon: Plus };
  }
  if (!match) {
    return { label: 'Not in your stock list', tone: 'warning' };
  }
  const { onHandMilli } = match;
  const label =
    onHandMilli === undefined
      ? 'In your stock list'
      : `In stock ${formatQuantity(onHandMilli)} → ${formatQuantity(onHandMilli + quantityMilli)}`;
  return { label, tone: 'success', icon: Check };
}

/** Says what posting does with the line, and which of its values to compare with the photo. */
export function LineBadges({ line }: { line: DraftLine }) {
  const { formatQuantity } = useFormatter();
  const uncertainLabels = [
    ...line.uncertainFields.map(field => FIELD_LABELS[field]),
    ...(line.match?.isUncertain ? ['match'] : []),
  ];
  return (
    <View style={styles.badges}>
      <Badge {...getStatusBadge(line, formatQuantity)} />
      {uncertainLabels.length > 0 && line.resolution !== 'skip' && (
        <Badge tone="warning" icon={TriangleAlert} label={`Check ${uncertainLabels.join(', ')}`} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
});
