import { FirebaseError } from 'firebase/app';
import {
  onAuthStateChanged,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
  type Auth,
} from 'firebase/auth';
import type { AuthService } from '../backend';
import { rethrowAsAppError } from './errors';

export function createAuthService(auth: Auth): AuthService {
  return {
    signIn: (email, password) =>
      signInWithEmailAndPassword(auth, email, password).then(
        ({ user }) => user.uid,
        rethrowAsAppError,
      ),
    signOut: () => signOut(auth),
    sendPasswordReset: email =>
      sendPasswordResetEmail(auth, email).catch((error: unknown) => {
        const isUnknownAddress =
          error instanceof FirebaseError && error.code === 'auth/user-not-found';
        if (!isUnknownAddress) {
          rethrowAsAppError(error);
        }
      }),
    watchUserId: listener => onAuthStateChanged(auth, user => listener(user?.uid ?? null)),
  };
}
