import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ErrorDetails } from '../../../../../contracts/errors';
import { MAX_BOOKMARK_COUNT } from '../../../../../contracts/pocket/minutes/limits';
import { sumDurationsMs } from '../../../../../contracts/pocket/minutes/models';

export type PauseReason =
  'user' | 'call' | 'interrupted' | 'start_failed' | 'save_failed' | 'restart';

/** A closed audio file. */
export interface LocalSegment {
  relativePath: string;
  contentType: string;
  byteCount: number;
  durationMs: number;
}

/** A meeting whose audio is on this phone. Its id becomes the id of its minutes. */
export interface LocalMeeting {
  id: string;
  title: string;
  startedAtMs: number;
  /** `stopping` lasts until the last file is stored. */
  status: 'recording' | 'paused' | 'stopping' | 'stopped';
  pauseReason?: PauseReason;
  segments: LocalSegment[];
  bookmarksMs: number[];
  /** No upload runs while this is set. */
  uploadError?: ErrorDetails;
}

interface MeetingsState {
  /** Stored on the phone. At most one has a status other than `stopped`. */
  meetings: LocalMeeting[];
  /** The length of the active meeting, including its open file. */
  elapsedMs: number;
  /** The most recent input levels, oldest first. */
  levels: number[];
  uploadFractionsById: Record<string, number>;
}

export const LEVEL_HISTORY_LENGTH = 32;

const initialState: MeetingsState = {
  meetings: [],
  elapsedMs: 0,
  levels: [],
  uploadFractionsById: {},
};

function findActiveMeeting({ meetings }: MeetingsState): LocalMeeting | undefined {
  return meetings.find(meeting => meeting.status !== 'stopped');
}

function findMeeting({ meetings }: MeetingsState, id: string): LocalMeeting | undefined {
  return meetings.find(meeting => meeting.id === id);
}

/** A restart loses the open file, so the meeting continues from the end of its stored audio. */
function recoverMeeting(meeting: LocalMeeting): LocalMeeting {
  const durationMs = sumDurationsMs(meeting.segments);
  const bookmarksMs = meeting.bookmarksMs.filter(bookmarkMs => bookmarkMs <= durationMs);
  return meeting.status === 'recording'
    ? { ...meeting, bookmarksMs, status: 'paused', pauseReason: 'restart' }
    : { ...meeting, bookmarksMs };
}

export const meetingsSlice = createSlice({
  name: 'meetings',
  initialState,
  reducers: {
    meetingsRestored(state, action: PayloadAction<LocalMeeting[]>) {
      state.meetings.unshift(...action.payload.map(recoverMeeting));
      state.elapsedMs = sumDurationsMs(findActiveMeeting(state)?.segments ?? []);
    },
    meetingStarted(
      state,
      { payload }: PayloadAction<Pick<LocalMeeting, 'id' | 'title' | 'startedAtMs'>>,
    ) {
      if (!findActiveMeeting(state)) {
        state.meetings.push({ ...payload, status: 'recording', segments: [], bookmarksMs: [] });
        state.elapsedMs = 0;
        state.levels = [];
      }
    },
    meetingPaused(state, { payload: reason }: PayloadAction<PauseReason>) {
      const meeting = findActiveMeeting(state);
      // A file that fails to close after a pause must still be reported.
      if (
        meeting?.status === 'recording' ||
        (meeting?.status === 'paused' && reason === 'save_failed')
      ) {
        meeting.status = 'paused';
        meeting.pauseReason = reason;
        state.levels = [];
      }
    },
    meetingResumed(state) {
      const meeting = findActiveMeeting(state);
      if (meeting?.status === 'paused') {
        meeting.status = 'recording';
        meeting.pauseReason = undefined;
      }
    },
    stopRequested(state) {
      const meeting = findActiveMeeting(state);
      if (meeting) {
        meeting.status = 'stopping';
        meeting.pauseReason = undefined;
      }
    },
    meetingStopped(state) {
      const meeting = findActiveMeeting(state);
      if (meeting) {
        meeting.status = 'stopped';
      }
    },
    meetingRemoved(state, { payload: id }: PayloadAction<string>) {
      state.meetings = state.meetings.filter(meeting => meeting.id !== id);
      delete state.uploadFractionsById[id];
    },
    actionMarked(state) {
      const meeting = findActiveMeeting(state);
      if (meeting && meeting.bookmarksMs.length < MAX_BOOKMARK_COUNT) {
        meeting.bookmarksMs.push(state.elapsedMs);
      }
    },
    recordingProgressed(state, { payload }: PayloadAction<{ elapsedMs: number; level: number }>) {
      state.elapsedMs = payload.elapsedMs;
      state.levels = [...state.levels, payload.level].slice(-LEVEL_HISTORY_LENGTH);
    },
    segmentStored(state, { payload }: PayloadAction<{ id: string; segment: LocalSegment }>) {
      findMeeting(state, payload.id)?.segments.push(payload.segment);
    },
    uploadProgressed(state, { payload }: PayloadAction<{ id: string; fraction: number }>) {
      state.uploadFractionsById[payload.id] = payload.fraction;
    },
    /** Clearing the error starts the upload again. */
    uploadErrorChanged(state, { payload }: PayloadAction<{ id: string; error?: ErrorDetails }>) {
      const meeting = findMeeting(state, payload.id);
      if (meeting) {
        meeting.uploadError = payload.error;
        delete state.uploadFractionsById[payload.id];
      }
    },
  },
  selectors: {
    selectLocalMeetings: state => state.meetings,
    selectLocalMeeting: findMeeting,
    /** The meeting that is recording, paused or stopping. */
    selectActiveMeeting: findActiveMeeting,
    selectElapsedMs: state => state.elapsedMs,
    selectLevels: state => state.levels,
    selectUploadFraction: (state, id: string) => state.uploadFractionsById[id] ?? 0,
  },
});

export const {
  actionMarked,
  meetingPaused,
  meetingRemoved,
  meetingResumed,
  meetingsRestored,
  meetingStarted,
  meetingStopped,
  recordingProgressed,
  segmentStored,
  stopRequested,
  uploadErrorChanged,
  uploadProgressed,
} = meetingsSlice.actions;

export const {
  selectActiveMeeting,
  selectElapsedMs,
  selectLevels,
  selectLocalMeeting,
  selectLocalMeetings,
  selectUploadFraction,
} = meetingsSlice.selectors;
