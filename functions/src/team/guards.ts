import { AppError } from '../../../contracts/errors';
import { canAccessChannel, getColleagueId } from '../../../contracts/team/channelIds';
import { findMember } from '../account/collections';
import type { ActionContext } from '../actions/actionHandler';

export function assertCanReadChannel({ user }: ActionContext, channelId: string): void {
  if (!canAccessChannel(channelId, user.id)) {
    throw new AppError({ code: 'forbidden' });
  }
}

export async function assertCanPostToChannel(context: ActionContext, channelId: string) {
  assertCanReadChannel(context, channelId);
  const colleagueId = getColleagueId(channelId, context.user.id);
  if (colleagueId !== undefined && !(await findMember(context, colleagueId))) {
    throw new AppError({ code: 'colleague_not_found' });
  }
}
