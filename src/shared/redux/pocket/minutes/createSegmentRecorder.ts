import { SECOND_MS } from '../../../../../contracts/durations';
import {
  MAX_MEETING_DURATION_MS,
  SEGMENT_DURATION_MS,
} from '../../../../../contracts/pocket/minutes/limits';
import { sumDurationsMs } from '../../../../../contracts/pocket/minutes/models';
import type { Recording, RecordingProgress } from '../../../../services/device/audioRecorder';
import { selectIsForeground } from '../../connectionSlice';
import type { SessionContext } from '../../session/sessionTask';
import { getMeetingDirectory } from './meetingFiles';
import {
  meetingPaused,
  recordingProgressed,
  segmentStored,
  selectLocalMeeting,
  stopRequested,
  type LocalMeeting,
} from './meetingsSlice';

/** A shorter file holds no word, and Android fails to close one that has no audio frame. */
const MIN_SEGMENT_DURATION_MS = SECOND_MS / 2;

interface OpenSegment {
  meetingId: string;
  startMs: number;
  durationMs: number;
}

/**
 * Records a meeting as a sequence of files. Calls must not overlap. A failure pauses the meeting and
 * keeps every stored file. `onRotationDue` is called while the open file is due to be closed.
 */
export function createSegmentRecorder(
  { device, store, userId }: SessionContext,
  onRotationDue: () => void,
) {
  const { appInfo, audioRecorder, files } = device;
  let openSegment: OpenSegment | undefined;

  /**
   * nitro-sound deactivates the iOS audio session on stop, and iOS refuses to start a recording in
   * the background. So there the file stays open until the app is in the foreground again.
   */
  function isRotationDue(): boolean {
    const canRestart = appInfo.platform !== 'ios' || selectIsForeground(store.getState());
    return canRestart && (openSegment?.durationMs ?? 0) >= SEGMENT_DURATION_MS;
  }

  function handleProgress(segment: OpenSegment, { durationMs, level }: RecordingProgress) {
    if (segment !== openSegment) {
      return;
    }
    segment.durationMs = durationMs;
    const elapsedMs = segment.startMs + durationMs;
    store.dispatch(recordingProgressed({ elapsedMs, level }));
    if (elapsedMs >= MAX_MEETING_DURATION_MS) {
      store.dispatch(stopRequested());
    } else if (isRotationDue()) {
      onRotationDue();
    }
  }

  async function startSegment(meetingId: string, startMs: number): Promise<void> {
    const segment = { meetingId, startMs, durationMs: 0 };
    openSegment = segment;
    try {
      await audioRecorder.start({
        onProgress: progress => handleProgress(segment, progress),
        onInterrupted: () => store.dispatch(meetingPaused('interrupted')),
      });
    } catch (error) {
      console.warn('The recorder did not start', error);
      openSegment = undefined;
      store.dispatch(meetingPaused('start_failed'));
    }
  }

  function reportLostSegment(error: unknown): undefined {
    console.warn('An audio segment was not stored', error);
    store.dispatch(meetingPaused('save_failed'));
  }

  function stopSegment(segment: OpenSegment): Promise<Recording | undefined> {
    openSegment = undefined;
    return audioRecorder
      .stop()
      .catch(error =>
        segment.durationMs < MIN_SEGMENT_DURATION_MS ? undefined : reportLostSegment(error),
      );
  }

  async function storeRecording(meetingId: string, recording: Recording): Promise<void> {
    const { uri, name, contentType, byteCount, durationMs } = recording;
    const relativePath = `${getMeetingDirectory(userId, meetingId)}/${name}`;
    await files.moveFile(uri, relativePath);
    if (durationMs < MIN_SEGMENT_DURATION_MS || !selectLocalMeeting(store.getState(), meetingId)) {
      await files.removeFile(relativePath);
      return;
    }
    const segment = { relativePath, contentType, byteCount, durationMs };
    store.dispatch(segmentStored({ id: meetingId, segment }));
  }

  return {
    isRotationDue,
    getOpenMeetingId: () => openSegment?.meetingId,

    openFile: (meeting: LocalMeeting) => startSegment(meeting.id, sumDurationsMs(meeting.segments)),

    /** With `shouldContinue`, the next file starts before this one is stored, to keep the gap short. */
    async closeFile(shouldContinue: boolean): Promise<void> {
      const segment = openSegment;
      const recording = segment && (await stopSegment(segment));
      if (segment && recording) {
        await Promise.all([
          shouldContinue && startSegment(segment.meetingId, segment.startMs + recording.durationMs),
          storeRecording(segment.meetingId, recording).catch(reportLostSegment),
        ]);
      }
    },

    async cancelFile(): Promise<void> {
      openSegment = undefined;
      await audioRecorder.cancel();
    },
  };
}
