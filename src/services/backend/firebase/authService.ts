import { FirebaseError } from 'firebase/app';
import {
  EmailAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
  type Auth,
} from 'firebase/auth';
import { AppError } from '../../../../contracts/errors';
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
    async confirmPassword(password) {
      await auth.authStateReady();
      const user = auth.currentUser;
      if (!user?.email) {
        throw new AppError({ code: 'unauthenticated' });
      }
      const credential = EmailAuthProvider.credential(user.email, password);
      await reauthenticateWithCredential(user, credential).catch(rethrowAsAppError);
    },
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
