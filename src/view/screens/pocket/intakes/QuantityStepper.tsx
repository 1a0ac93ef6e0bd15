import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { MAX_QUANTITY, toQuantityMilli } from '../../../../../contracts/quantity';
import {
  AppText,
  createThemedStyles,
  IconButton,
  radius,
  useChangeAnnouncement,
} from '../../../../design-system';
import { useFormatter } from '../../../../hooks/useFormatter';

const STEP_MILLI = toQuantityMilli(1);

interface QuantityStepperProps {
  itemName: string;
  quantityMilli: number;
  isUncertain: boolean;
  onChange(quantityMilli: number): void;
}

export function QuantityStepper({
  itemName,
  quantityMilli,
  isUncertain,
  onChange,
}: QuantityStepperProps) {
  const styles = useStyles();
  const { formatQuantity } = useFormatter();
  useChangeAnnouncement(formatQuantity(quantityMilli));
  return (
    <View style={[styles.stepper, isUncertain && styles.uncertain]}>
      <IconButton
        variant="plain"
        icon={Minus}
        label={`One fewer ${itemName}`}
        isDisabled={quantityMilli <= STEP_MILLI}
        onPress={() => onChange(quantityMilli - STEP_MILLI)}
      />
      <AppText variant="rowTitle" align="center" style={styles.quantity}>
        {formatQuantity(quantityMilli)}
      </AppText>
      <IconButton
        variant="plain"
        icon={Plus}
        label={`One more ${itemName}`}
        isDisabled={quantityMilli + STEP_MILLI > toQuantityMilli(MAX_QUANTITY)}
        onPress={() => onChange(quantityMilli + STEP_MILLI)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.tile,
  },
  uncertain: { borderColor: colors.text.warning, backgroundColor: colors.fill.warning },
  quantity: { minWidth: 22 },
}));
