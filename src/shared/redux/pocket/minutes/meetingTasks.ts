import { persistUserState } from '../../session/persistUserState';
import type { SessionTask } from '../../session/sessionTask';
import { meetingsRestored, selectLocalMeetings } from './meetingsSlice';
import { recordMeetings } from './recordMeetings';
import { uploadMeetings } from './uploadMeetings';

export const meetingTasks: SessionTask[] = [
  persistUserState('meetings', selectLocalMeetings, meetingsRestored),
  recordMeetings,
  uploadMeetings,
];
