import type { ActionHandler } from '../actions/actionHandler';
import { getUsers } from './collections';

export const setOnDuty: ActionHandler<'setOnDuty'> = async ({ onDuty }, context) => {
  await getUsers(context).doc(context.user.id).update({ onDuty });
};
