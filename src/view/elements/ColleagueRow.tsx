import type { User } from '../../../contracts/account/models';
import type { Role } from '../../../contracts/roles';
import { Avatar, Badge, ListRow } from '../../design-system';

export const ROLE_LABELS: Record<Role, string> = {
  staff: 'Staff',
  manager: 'Manager',
  owner: 'Owner',
};

export function ColleagueRow({ colleague, onPress }: { colleague: User; onPress?(): void }) {
  return (
    <ListRow
      leading={<Avatar name={colleague.displayName} />}
      title={colleague.displayName}
      subtitle={ROLE_LABELS[colleague.role]}
      trailing={colleague.onDuty && <Badge label="On duty" tone="success" />}
      onPress={onPress}
    />
  );
}
