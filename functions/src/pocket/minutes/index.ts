import type { minutesActions } from '../../../../contracts/pocket/minutes/actions';
import type { ActionHandlers } from '../../actions/actionHandler';
import { confirmSegmentUpload } from './confirmSegmentUpload';
import { createMinutes } from './createMinutes';
import { createSegmentUpload } from './createSegmentUpload';
import { deleteMinutes, removeLateAudioJob } from './deleteMinutes';
import { draftMinutesJob } from './draftMinutesJob';
import { exportMinutes } from './exportMinutes';
import { getSegmentUrl } from './getSegmentUrl';
import { retryMinutes } from './retryMinutes';
import { saveMinutes } from './saveMinutes';

export const minutesHandlers: ActionHandlers<typeof minutesActions> = {
  confirmSegmentUpload,
  createMinutes,
  createSegmentUpload,
  deleteMinutes,
  exportMinutes,
  getSegmentUrl,
  retryMinutes,
  saveMinutes,
};

export const minutesJobs = [draftMinutesJob, removeLateAudioJob];
