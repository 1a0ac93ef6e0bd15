import { AppError } from '../../../../../contracts/errors';
import { sumByteCounts } from '../../../../../contracts/pocket/minutes/models';
import { toErrorDetails } from '../../../errors/toErrorDetails';
import { selectIsOnline, selectResumeCount } from '../../connectionSlice';
import type { RootState } from '../../rootReducer';
import type { SessionContext, SessionTask } from '../../session/sessionTask';
import { watchState } from '../../watchState';
import { removeLocalMeeting } from './meetingFiles';
import {
  selectLocalMeeting,
  selectLocalMeetings,
  uploadErrorChanged,
  uploadProgressed,
  type LocalMeeting,
} from './meetingsSlice';

const TRANSIENT_ERROR_CODES = ['unavailable', 'upload_failed'];

function selectNextUpload(state: RootState): LocalMeeting | undefined {
  return selectLocalMeetings(state).find(
    meeting => meeting.status === 'stopped' && !meeting.uploadError,
  );
}

/** Every step is safe to repeat, so an upload continues after its last confirmed segment. */
async function uploadMeeting(
  { backend, device, store, userId }: SessionContext,
  { id: minutesId, title, startedAtMs, bookmarksMs, segments }: LocalMeeting,
): Promise<void> {
  if (!selectIsOnline(store.getState())) {
    throw new AppError({ code: 'offline' });
  }
  await backend.callAction('createMinutes', {
    minutesId,
    title,
    startedAtMs,
    bookmarksMs,
    segments: segments.map(({ durationMs, byteCount, contentType }) => ({
      durationMs,
      byteCount,
      contentType,
    })),
  });
  for (const [segmentIndex, { relativePath, byteCount }] of segments.entries()) {
    // A discard or a sign-out removes the meeting.
    if (!selectLocalMeeting(store.getState(), minutesId)) {
      return;
    }
    const reportProgress = (segmentFraction: number) => {
      const sentByteCount =
        sumByteCounts(segments.slice(0, segmentIndex)) + segmentFraction * byteCount;
      const fraction = sentByteCount / sumByteCounts(segments);
      store.dispatch(uploadProgressed({ id: minutesId, fraction }));
    };
    const { target } = await backend.callAction('createSegmentUpload', { minutesId, segmentIndex });
    if (target) {
      const uri = await device.files.getUri(relativePath);
      if (!uri) {
        throw new AppError({ code: 'recording_missing' });
      }
      await device.files.uploadFile(uri, target, reportProgress);
      await backend.callAction('confirmSegmentUpload', { minutesId, segmentIndex });
    }
    reportProgress(1);
  }
  await store.dispatch(removeLocalMeeting(userId, minutesId));
}

/**
 * Uploads stopped meetings, one at a time. An interrupted upload continues when the connection
 * resumes. One that was refused, or attempted offline, waits for the user's Retry.
 */
export const uploadMeetings: SessionTask = context => {
  const { store } = context;
  let isUploading = false;
  let isStopped = false;

  async function uploadNextMeeting(): Promise<void> {
    const meeting = selectNextUpload(store.getState());
    if (!meeting || isUploading || isStopped) {
      return;
    }
    isUploading = true;
    await uploadMeeting(context, meeting).catch(error =>
      store.dispatch(uploadErrorChanged({ id: meeting.id, error: toErrorDetails(error) })),
    );
    isUploading = false;
    await uploadNextMeeting();
  }

  function clearTransientErrors(): void {
    selectLocalMeetings(store.getState())
      .filter(({ uploadError }) => uploadError && TRANSIENT_ERROR_CODES.includes(uploadError.code))
      .forEach(({ id }) => store.dispatch(uploadErrorChanged({ id })));
  }

  const unsubscribers = [
    watchState(store, selectNextUpload, uploadNextMeeting),
    watchState(store, selectResumeCount, clearTransientErrors),
  ];
  return () => {
    isStopped = true;
    unsubscribers.forEach(unsubscribe => unsubscribe());
  };
};
