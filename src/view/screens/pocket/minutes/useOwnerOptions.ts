import { useMembers } from '../../../../hooks/useMembers';
import { getFirstName } from '../../../../shared/utils/formatText';

/** Labels each member by first name, or by full name where two share one. */
export function useOwnerOptions() {
  const { members, getName } = useMembers();
  const firstNames = members.map(member => getFirstName(member.displayName));
  const ownerOptions = members.map(({ id, displayName }) => {
    const firstName = getFirstName(displayName);
    const isUnique = firstNames.indexOf(firstName) === firstNames.lastIndexOf(firstName);
    return { id, label: isUnique ? firstName : displayName };
  });
  return {
    ownerOptions,
    getOwnerLabel: (ownerId: string) =>
      ownerOptions.find(option => option.id === ownerId)?.label ?? getName(ownerId),
  };
}
