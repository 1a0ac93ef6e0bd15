import { View } from 'react-native';
import { getNameKey } from '../../../../../contracts/shop/stock';
import {
  AppText,
  Button,
  Card,
  createThemedStyles,
  PressableScale,
  spacing,
  useIsLargeText,
} from '../../../../design-system';
import { useFormatter } from '../../../../hooks/useFormatter';
import { describeLine } from './describeLine';
import { isUnresolved, type DraftLine } from './intakeDraft';
import { LineBadges } from './LineBadges';
import { QuantityStepper } from './QuantityStepper';
import type { IntakeLines } from './useIntakeLines';

interface LineCardProps {
  line: DraftLine;
  edits: IntakeLines;
  onEdit(): void;
  onMatch(): void;
}

export function LineCard({ line, edits, onEdit, onMatch }: LineCardProps) {
  const styles = useStyles();
  const { formatMoney } = useFormatter();
  const isLargeText = useIsLargeText();
  const { name, match } = line;
  const isSkipped = line.resolution === 'skip';
  const details = describeLine(line, formatMoney);

  return (
    <Card style={[styles.card, isUnresolved(line) && styles.unresolved]}>
      <View style={styles.row}>
        <PressableScale
          accessibilityHint="Edit or delete"
          onPress={onEdit}
          style={[styles.texts, isLargeText && styles.fullWidth]}
        >
          <AppText variant="rowTitle" color={isSkipped ? 'tertiary' : 'primary'}>
            {name}
          </AppText>
          {details !== '' && (
            <AppText variant="detail" color="tertiary">
              {details}
            </AppText>
          )}
          {match && getNameKey(match.name) !== getNameKey(name) && (
            <AppText variant="detail" color="secondary">
              Adds to {match.name}
            </AppText>
          )}
          <LineBadges line={line} />
        </PressableScale>
        {isSkipped ? (
          <Button
            label="Undo"
            aria-label={`Undo skipping ${name}`}
            variant="secondary"
            size="small"
            onPress={() => edits.reopenLine(line)}
          />
        ) : (
          <QuantityStepper
            itemName={name}
            quantityMilli={line.quantityMilli}
            isUncertain={line.uncertainFields.includes('quantity')}
            onChange={quantityMilli => edits.setQuantity(line, quantityMilli)}
          />
        )}
      </View>
      {isUnresolved(line) && (
        <View style={styles.actions}>
          <Button
            label="Add as new"
            aria-label={`Add as new: ${name}`}
            size="small"
            onPress={() => edits.resolveLine(line, 'create')}
            style={styles.mainAction}
          />
          <Button
            label="Match"
            aria-label={`Match ${name}`}
            variant="secondary"
            size="small"
            onPress={onMatch}
            style={styles.action}
          />
          <Button
            label="Skip"
            aria-label={`Skip ${name}`}
            variant="secondary"
            size="small"
            onPress={() => edits.resolveLine(line, 'skip')}
            style={styles.action}
          />
        </View>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { gap: spacing.md, padding: 14 },
  unresolved: { borderColor: colors.text.warning },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
  fullWidth: { flexBasis: '100%' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  action: { flexGrow: 1 },
  mainAction: { flexGrow: 100, paddingHorizontal: spacing.sm },
}));
