import { useMemo } from 'react';
import { useLiveQuery } from '../../../hooks/data/useLiveQuery';
import { getReadMarkersSource } from '../../../services/backend/team';
import { useSession } from '../../../shared/context/SessionContext';
import { useAppSelector } from '../../../shared/redux/hooks';
import {
  selectUnsyncedReadMarkers,
  type ReadMarkers,
} from '../../../shared/redux/team/readMarkersSlice';

/** Returns how far the user has read each channel on any phone, or undefined while that is loading. */
export function useReadMarkers(): ReadMarkers | undefined {
  const { user } = useSession();
  const serverMarkers = useLiveQuery(getReadMarkersSource(user.id)).data;
  const unsyncedMarkers = useAppSelector(selectUnsyncedReadMarkers);

  return useMemo(() => {
    if (!serverMarkers) {
      return undefined;
    }
    const markers = { ...unsyncedMarkers };
    for (const { id, readUntilMs } of serverMarkers) {
      markers[id] = Math.max(readUntilMs, markers[id] ?? 0);
    }
    return markers;
  }, [serverMarkers, unsyncedMarkers]);
}
