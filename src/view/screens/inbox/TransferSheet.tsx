import { AppText, ListGroup, Sheet } from '../../../design-system';
import { useMembers } from '../../../hooks/useMembers';
import { ColleagueRow } from '../../elements/ColleagueRow';

interface TransferSheetProps {
  isVisible: boolean;
  assigneeId: string | null;
  onClose(): void;
  onSelect(userId: string): void;
}

/** Lists the user's colleagues except the assignee, those on duty first. */
export function TransferSheet({ isVisible, assigneeId, onClose, onSelect }: TransferSheetProps) {
  const candidates = useMembers()
    .colleagues.filter(({ id }) => id !== assigneeId)
    .sort((a, b) => Number(b.onDuty) - Number(a.onDuty));

  return (
    <Sheet isVisible={isVisible} onClose={onClose} title="Transfer to">
      {candidates.length === 0 ? (
        <AppText color="secondary">
          Nobody else can take it. Colleagues show up here once they're added to the business
          account.
        </AppText>
      ) : (
        <ListGroup>
          {candidates.map(colleague => (
            <ColleagueRow
              key={colleague.id}
              colleague={colleague}
              onPress={() => {
                onClose();
                onSelect(colleague.id);
              }}
            />
          ))}
        </ListGroup>
      )}
    </Sheet>
  );
}
