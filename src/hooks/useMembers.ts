import { useMemo } from 'react';
import { getMembersSource } from '../services/backend/account';
import { useSession } from '../shared/context/SessionContext';
import { FORMER_COLLEAGUE_NAME } from '../shared/utils/formatText';
import { useLiveQuery } from './data/useLiveQuery';

/** Returns the business's members in name order, and a lookup of names by user id. */
export function useMembers() {
  const { business, user } = useSession();
  const query = useLiveQuery(getMembersSource(business.id));
  const { data } = query;

  const lookup = useMemo(() => {
    const members = [...(data ?? [])].sort((a, b) => a.displayName.localeCompare(b.displayName));
    const fallbackName = data ? FORMER_COLLEAGUE_NAME : 'Colleague';
    return {
      members,
      colleagues: members.filter(member => member.id !== user.id),
      getName: (userId: string) =>
        members.find(member => member.id === userId)?.displayName ?? fallbackName,
    };
  }, [data, user.id]);

  return { query, ...lookup };
}
