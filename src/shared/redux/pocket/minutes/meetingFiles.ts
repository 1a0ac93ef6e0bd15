import { getUserDirectory } from '../../../storage/keys';
import type { AppThunk } from '../../types';
import { meetingRemoved } from './meetingsSlice';

export function getMeetingDirectory(userId: string, meetingId: string): string {
  return `${getUserDirectory(userId)}/meetings/${meetingId}`;
}

/** Removes the meeting and its audio from this phone. The recorder task cancels an open file. */
export function removeLocalMeeting(userId: string, meetingId: string): AppThunk {
  return (dispatch, _getState, { device }) => {
    dispatch(meetingRemoved(meetingId));
    return device.files.removeDirectory(getMeetingDirectory(userId, meetingId));
  };
}
