import { getBusinessSource, getUserSource } from '../../../services/backend/account';
import { writeJson } from '../../storage/json';
import { SESSION_KEY } from '../../storage/keys';
import { watchState } from '../watchState';
import { selectSession, sessionUpdated } from './sessionSlice';
import type { SessionTask } from './sessionTask';
import { clearServerData, closeSession } from './sessionThunks';

/** Keeps the session equal to the server's documents, and ends it when the server withdraws it. */
export const watchMembership: SessionTask = ({ backend, businessId, device, store, userId }) => {
  const unsubscribers = [
    backend.auth.watchUserId(authUserId => {
      if (authUserId !== userId) {
        void store.dispatch(closeSession({ code: 'unauthenticated' }));
      }
    }),

    backend.watchDocument(getUserSource(userId), {
      onValue(user) {
        if (user?.businessId !== businessId) {
          void store.dispatch(closeSession({ code: 'not_member' }));
          return;
        }
        const previousRole = selectSession(store.getState())?.user.role;
        store.dispatch(sessionUpdated({ user }));
        if (user.role !== previousRole) {
          void store.dispatch(clearServerData(userId));
        }
      },
    }),

    backend.watchDocument(getBusinessSource(businessId), {
      onValue: business => business && store.dispatch(sessionUpdated({ business })),
    }),

    watchState(
      store,
      selectSession,
      session => session && writeJson(device.storage, SESSION_KEY, session),
    ),
  ];
  return () => unsubscribers.forEach(unsubscribe => unsubscribe());
};
