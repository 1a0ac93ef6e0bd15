import { AppError, type ErrorDetails } from '../../../../contracts/errors';
import { getBusinessSource, getUserSource } from '../../../services/backend/account';
import type { Backend } from '../../../services/backend/backend';
import { getInstallationId } from '../../storage/installationId';
import { removeKeysWithPrefix, writeJson } from '../../storage/json';
import { getUserDirectory, SESSION_KEY } from '../../storage/keys';
import { selectIsOnline } from '../connectionSlice';
import { serverApi } from '../serverApi';
import type { AppThunk } from '../types';
import { selectUserId, signedIn, signedOut, type Session } from './sessionSlice';

async function fetchSession(backend: Backend, userId: string): Promise<Session> {
  const user = await backend.getDocument(getUserSource(userId));
  const business = user && (await backend.getDocument(getBusinessSource(user.businessId)));
  if (!user || !business) {
    throw new AppError({ code: 'not_member' });
  }
  return { user, business };
}

/** Signs in and checks the membership. If the check fails, the user is signed out of Auth again. */
export function signIn(email: string, password: string): AppThunk {
  return async (dispatch, _getState, { backend, device }) => {
    const userId = await backend.auth.signIn(email, password);
    try {
      const session = await fetchSession(backend, userId);
      await writeJson(device.storage, SESSION_KEY, session);
      dispatch(signedIn(session));
    } catch (error) {
      await backend.auth.signOut();
      throw error;
    }
  };
}

/** Ends the session on this phone. `reason` is absent if the user asked for it. */
export function closeSession(reason?: ErrorDetails): AppThunk {
  return async (dispatch, getState, { backend, device, mirror }) => {
    const userId = selectUserId(getState());
    if (userId === undefined) {
      return;
    }
    dispatch(signedOut(reason));
    dispatch(serverApi.util.resetApiState());
    await Promise.all([
      device.storage.removeItem(SESSION_KEY),
      backend.auth.signOut(),
      device.notifier.cancelAll(),
    ]);
    await mirror.clear(userId);

    // After an expired sign-in, unsent work stays for the same user's next session.
    if (reason?.code !== 'unauthenticated') {
      await removeKeysWithPrefix(device.storage, `${getUserDirectory(userId)}/`);
      await device.files.removeDirectory(getUserDirectory(userId));
    }
  };
}

/** Signs out even if the server is unreachable. Resolves to whether the server has been told. */
export function signOut(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { backend, device }) => {
    const pushToken = await getInstallationId(device.storage);
    const isServerInformed =
      selectIsOnline(getState()) &&
      (await backend.callAction('endSession', { pushToken }).then(
        () => true,
        () => false,
      ));
    await dispatch(closeSession());
    return isServerInformed;
  };
}

/** Drops all server data from memory and from the mirror. Mounted screens load theirs again. */
export function clearServerData(userId: string): AppThunk {
  return (dispatch, _getState, { mirror }) => {
    dispatch(serverApi.util.resetApiState());
    return mirror.clear(userId);
  };
}
