import type { accountActions } from '../../../contracts/account/actions';
import type { ActionHandlers } from '../actions/actionHandler';
import { cancelDeletion } from './deletion/cancelDeletion';
import { eraseFormerMemberDataJob } from './deletion/eraseFormerMemberData';
import { requestDeletion } from './deletion/requestDeletion';
import { endSession } from './endSession';
import { registerPushToken } from './registerPushToken';
import { removeMemberRoute } from './removeMember';
import { setOnDuty } from './setOnDuty';
import { syncPushTokenJob } from './syncPushToken';
import { upsertBusinessRoute } from './upsertBusiness';
import { upsertMemberRoute } from './upsertMember';

export const accountHandlers: ActionHandlers<typeof accountActions> = {
  cancelDeletion,
  endSession,
  requestDeletion,
  registerPushToken,
  setOnDuty,
};

export const accountRoutes = {
  'business.upsert': upsertBusinessRoute,
  'member.upsert': upsertMemberRoute,
  'member.remove': removeMemberRoute,
};

export const accountJobs = [eraseFormerMemberDataJob, syncPushTokenJob];
