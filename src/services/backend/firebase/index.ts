import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { initializeFirestore, type Firestore, type FirestoreSettings } from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';
import type { Backend } from '../backend';
import { createActionClient } from './actionClient';
import { createAuthService } from './authService';
import { createDatabase } from './database';

export interface FirebaseClients {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export interface FirebaseSettings {
  options: FirebaseOptions;
  /**
   * The URL to which a function's name is appended. A bare region cannot replace it: the SDK
   * detects a region by `new URL` throwing, and React Native's URL accepts any string.
   */
  functionsUrl: string;
  authPersistence: Persistence;
  firestoreSettings: FirestoreSettings;
}

export function createFirebaseClients({
  options,
  functionsUrl,
  authPersistence,
  firestoreSettings,
}: FirebaseSettings): FirebaseClients {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence: authPersistence }),
    firestore: initializeFirestore(app, firestoreSettings),
    functions: getFunctions(app, functionsUrl),
  };
}

export function createFirebaseBackend({ auth, firestore, functions }: FirebaseClients): Backend {
  return {
    auth: createAuthService(auth),
    ...createDatabase(firestore),
    ...createActionClient(functions),
  };
}
