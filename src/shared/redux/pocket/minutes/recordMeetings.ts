import {
  MAX_MEETING_DURATION_MS,
  MAX_SEGMENT_COUNT,
} from '../../../../../contracts/pocket/minutes/limits';
import { selectIsInCall } from '../../calls/callSlice';
import { selectIsForeground } from '../../connectionSlice';
import { createNotificationData } from '../../notifications/notificationData';
import type { SessionTask } from '../../session/sessionTask';
import { watchState } from '../../watchState';
import { createSegmentRecorder } from './createSegmentRecorder';
import {
  meetingPaused,
  meetingRemoved,
  meetingStopped,
  selectActiveMeeting,
  selectElapsedMs,
  stopRequested,
  type LocalMeeting,
} from './meetingsSlice';
import { LIMIT_MESSAGE, PAUSE_MESSAGES, type RecorderMessage } from './recorderMessages';

const NOTIFICATION_ID = 'meeting-recorder';

/** Keeps the recorder, the foreground service and the pause notification synchronised with the active meeting. */
export const recordMeetings: SessionTask = context => {
  const { device, store, userId } = context;
  const recorder = createSegmentRecorder(context, scheduleSync);
  let isStopped = false;
  let lastSync = Promise.resolve();

  const getMeeting = () => (isStopped ? undefined : selectActiveMeeting(store.getState()));

  async function openFile(meeting: LocalMeeting): Promise<void> {
    if (meeting.segments.length >= MAX_SEGMENT_COUNT) {
      store.dispatch(stopRequested());
    } else if (selectIsInCall(store.getState())) {
      store.dispatch(meetingPaused('call'));
    } else {
      await device.foregroundService.setReason('recording', true);
      await recorder.openFile(meeting);
    }
  }

  function displayNotification(meeting: LocalMeeting, message: RecorderMessage): void {
    device.notifier
      .display({
        id: NOTIFICATION_ID,
        title: message.title,
        body: message.text,
        data: createNotificationData(userId, { type: 'minutes', id: meeting.id }),
        isSilent: meeting.pauseReason === 'call',
      })
      .catch(error => console.warn('The recorder notification was not displayed', error));
  }

  function finishMeeting(meeting: LocalMeeting): void {
    store.dispatch(meeting.segments.length > 0 ? meetingStopped() : meetingRemoved(meeting.id));
    if (
      !selectIsForeground(store.getState()) &&
      selectElapsedMs(store.getState()) >= MAX_MEETING_DURATION_MS
    ) {
      displayNotification(meeting, LIMIT_MESSAGE);
    }
  }

  /** Takes one step toward the meeting's status. Each change of the meeting schedules another. */
  async function syncRecorder(): Promise<void> {
    const meeting = getMeeting();
    const isRecording = meeting?.status === 'recording';
    const openMeetingId = recorder.getOpenMeetingId();

    if (openMeetingId && openMeetingId !== meeting?.id) {
      await recorder.cancelFile();
      scheduleSync();
    } else if (openMeetingId) {
      if (!isRecording || recorder.isRotationDue()) {
        await recorder.closeFile(isRecording);
        scheduleSync();
      }
    } else if (isRecording) {
      await openFile(meeting);
    } else {
      if (meeting?.status === 'stopping') {
        finishMeeting(meeting);
      }
      await device.foregroundService.setReason('recording', false);
    }
  }

  function scheduleSync(): void {
    lastSync = lastSync.then(syncRecorder).catch(error => {
      console.warn('The meeting recorder failed', error);
      store.dispatch(meetingPaused('start_failed'));
    });
  }

  /** Displays a pause that the user cannot see: one in the background or behind a call. */
  function notifyPause(): void {
    const meeting = getMeeting();
    const message = meeting?.pauseReason && PAUSE_MESSAGES[meeting.pauseReason];
    if (!message) {
      void device.notifier.cancel(NOTIFICATION_ID);
    } else if (!selectIsForeground(store.getState()) || meeting.pauseReason === 'call') {
      displayNotification(meeting, message);
    }
  }

  const unsubscribers = [
    watchState(store, selectActiveMeeting, scheduleSync),
    watchState(
      store,
      selectIsInCall,
      isInCall => isInCall && store.dispatch(meetingPaused('call')),
    ),
    watchState(store, state => selectActiveMeeting(state)?.pauseReason, notifyPause),
  ];
  return () => {
    isStopped = true;
    unsubscribers.forEach(unsubscribe => unsubscribe());
    scheduleSync();
  };
};
