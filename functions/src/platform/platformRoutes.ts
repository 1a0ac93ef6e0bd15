import { accountRoutes } from '../account';
import { assistantRoutes } from '../assistant';
import { callsRoutes } from '../calls';
import { inboxRoutes } from '../inbox';
import { noticeRoutes } from '../notices';
import { shopRoutes } from '../shop';

/** Every platform route, by the `type` field of the request body. */
export const platformRoutes = {
  ...accountRoutes,
  ...callsRoutes,
  ...inboxRoutes,
  ...shopRoutes,
  ...noticeRoutes,
  ...assistantRoutes,
};
