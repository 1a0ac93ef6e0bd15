import type { teamActions } from '../../../contracts/team/actions';
import type { ActionHandlers } from '../actions/actionHandler';
import { createTeamMediaUpload } from './createTeamMediaUpload';
import { getTeamMediaUrl } from './getTeamMediaUrl';

export const teamHandlers: ActionHandlers<typeof teamActions> = {
  createTeamMediaUpload,
  getTeamMediaUrl,
};
