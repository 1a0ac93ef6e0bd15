import { persistUserState } from '../session/persistUserState';
import type { SessionTask } from '../session/sessionTask';
import { readMarkersRestored, selectUnsyncedReadMarkers } from './readMarkersSlice';
import { sendOutbox } from './sendOutbox';
import { syncReadMarkers } from './syncReadMarkers';

export const teamSessionTasks: SessionTask[] = [
  sendOutbox,
  syncReadMarkers,
  persistUserState('readMarkers', selectUnsyncedReadMarkers, readMarkersRestored),
];
