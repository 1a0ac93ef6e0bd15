import type { ActionName } from '../../../contracts/actions';
import { accountHandlers } from '../account';
import { assistantHandlers } from '../assistant';
import { callsHandlers } from '../calls';
import { inboxHandlers } from '../inbox';
import { noticeHandlers } from '../notices';
import { pocketHandlers } from '../pocket';
import { minutesHandlers } from '../pocket/minutes';
import { shopHandlers } from '../shop';
import { teamHandlers } from '../team';
import type { ActionHandler } from './actionHandler';

export const actionHandlers: { [Name in ActionName]: ActionHandler<Name> } = {
  ...accountHandlers,
  ...callsHandlers,
  ...inboxHandlers,
  ...teamHandlers,
  ...pocketHandlers,
  ...minutesHandlers,
  ...shopHandlers,
  ...noticeHandlers,
  ...assistantHandlers,
};
