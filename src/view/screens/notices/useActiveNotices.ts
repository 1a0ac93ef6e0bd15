import type { Notice } from '../../../../contracts/notices/models';
import type { Loadable } from '../../../hooks/data/loadable';
import { useLiveQuery } from '../../../hooks/data/useLiveQuery';
import { getActiveNoticesSource } from '../../../services/backend/notices';
import { useSession } from '../../../shared/context/SessionContext';

export function useActiveNotices(): Loadable<Notice[]> {
  return useLiveQuery(getActiveNoticesSource(useSession().business.id));
}
