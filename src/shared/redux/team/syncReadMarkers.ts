import { getReadMarkersPath } from '../../../../contracts/team/models';
import { toErrorDetails } from '../../errors/toErrorDetails';
import { selectIsOnline, selectResumeCount } from '../connectionSlice';
import type { SessionTask } from '../session/sessionTask';
import { watchState } from '../watchState';
import { readMarkerSynced, selectUnsyncedReadMarkers } from './readMarkersSlice';

/** Writes each unsynced read marker to the server. After a failure it tries again when the connection resumes. */
export const syncReadMarkers: SessionTask = ({ backend, store, userId }) => {
  const writingChannelIds = new Set<string>();
  let isStopped = false;

  async function writeMarker(channelId: string, readUntilMs: number): Promise<void> {
    writingChannelIds.add(channelId);
    const error = await backend
      .setDocument(`${getReadMarkersPath(userId)}/${channelId}`, { readUntilMs })
      .then(() => undefined, toErrorDetails);
    writingChannelIds.delete(channelId);
    // The rules refuse the write if another phone has already read further.
    if (!isStopped && (!error || error.code === 'forbidden')) {
      store.dispatch(readMarkerSynced({ id: channelId, readUntilMs }));
      writeMarkers();
    }
  }

  function writeMarkers(): void {
    const state = store.getState();
    for (const [channelId, readUntilMs] of Object.entries(selectUnsyncedReadMarkers(state))) {
      if (selectIsOnline(state) && !writingChannelIds.has(channelId)) {
        void writeMarker(channelId, readUntilMs);
      }
    }
  }

  const stopWatchingMarkers = watchState(store, selectUnsyncedReadMarkers, writeMarkers);
  const stopWatchingConnection = watchState(store, selectResumeCount, writeMarkers);
  return () => {
    isStopped = true;
    stopWatchingMarkers();
    stopWatchingConnection();
  };
};
