import { Avatar, ListGroup, ListRow, SectionHeader } from '../../../design-system';
import { useMembers } from '../../../hooks/useMembers';

/** A section of members in name order. It renders nothing if `userIds` is empty. */
export function RecipientList({ title, userIds }: { title: string; userIds: string[] }) {
  const { getName } = useMembers();
  if (userIds.length === 0) {
    return null;
  }
  const recipients = userIds
    .map(id => ({ id, name: getName(id) }))
    .sort((a, b) => a.name.localeCompare(b.name));
  return (
    <>
      <SectionHeader title={`${title} · ${userIds.length}`} />
      <ListGroup>
        {recipients.map(({ id, name }) => (
          <ListRow key={id} leading={<Avatar name={name} size={36} />} title={name} />
        ))}
      </ListGroup>
    </>
  );
}
