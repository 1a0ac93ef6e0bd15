import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet } from 'react-native';
import type { StockIntake } from '../../../../../contracts/pocket/models';
import {
  AppText,
  Badge,
  Banner,
  DetailRow,
  ListGroup,
  ListRow,
  ListSkeleton,
  SectionHeader,
  spacing,
} from '../../../../design-system';
import { useLiveDocument } from '../../../../hooks/data/useLiveQuery';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useMembers } from '../../../../hooks/useMembers';
import type { ScreenProps } from '../../../../navigation/types';
import { getIntakeSource } from '../../../../services/backend/pocket';
import { useServices } from '../../../../shared/context/ServicesContext';
import { useSession } from '../../../../shared/context/SessionContext';
import { formatCount } from '../../../../shared/utils/formatText';
import { LoadableView } from '../../../elements/LoadableView';
import { StackScreen } from '../../../elements/StackScreen';
import { ScreenScrollView } from '../../../elements/ScreenScrollView';
import { describeLine } from './describeLine';
import { getIntakeTitle } from './intakeDraft';
import { sumLineAmounts } from './intakeTotals';
import { PagePhotosButton } from './PagePhotosButton';

function PostedIntake({ intake }: { intake: StockIntake }) {
  const { getName } = useMembers();
  const { formatMoney, formatQuantity } = useFormatter();
  const { lines, currency, postedBy } = intake;
  const formatCost = (amountMinor: number) => formatMoney(amountMinor, currency);
  const totalMinor = sumLineAmounts(lines);

  return (
    <ScreenScrollView>
      <Banner tone="success" icon={CircleCheck} text={`Added to stock by ${getName(postedBy)}`} />
      <SectionHeader title={formatCount(lines.length, 'line')} />
      <ListGroup>
        {lines.map((line, index) => (
          <ListRow
            key={index}
            title={line.name}
            subtitle={describeLine(line, formatCost)}
            trailing={<AppText variant="rowTitle">+{formatQuantity(line.quantityMilli)}</AppText>}
          >
            {line.isNewItem && <Badge label="New item" tone="info" style={styles.badge} />}
          </ListRow>
        ))}
        {totalMinor !== undefined && (
          <DetailRow isStrong label="Total cost" value={formatCost(totalMinor)} />
        )}
      </ListGroup>
    </ScreenScrollView>
  );
}

/** A posted intake, which is read-only. */
export function IntakeScreen({ route }: ScreenProps<'Intake'>) {
  const { intakeId } = route.params;
  const { backend } = useServices();
  const { business } = useSession();
  const { formatDay, formatTime } = useFormatter();
  const intake = useLiveDocument(getIntakeSource(business.id, intakeId));
  const { data } = intake;

  return (
    <StackScreen
      title={getIntakeTitle(data?.supplierName)}
      subtitle={data ? `${formatDay(data.postedAt)} · ${formatTime(data.postedAt)}` : undefined}
      actions={
        <PagePhotosButton
          pageCount={data?.sourceImageKeys.length ?? 0}
          getUri={async index =>
            (await backend.callAction('getIntakePhotoUrls', { intakeId })).urls[index]
          }
        />
      }
    >
      <LoadableView loadable={intake} skeleton={<ListSkeleton hasAvatars={false} />}>
        {posted => <PostedIntake intake={posted} />}
      </LoadableView>
    </StackScreen>
  );
}

const styles = StyleSheet.create({ badge: { marginTop: spacing.xs } });
