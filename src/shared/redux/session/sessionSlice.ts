import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import type { Business, User } from '../../../../contracts/account/models';
import type { ErrorDetails } from '../../../../contracts/errors';

export interface Session {
  user: User;
  business: Business;
}

interface SessionState {
  isRestoring: boolean;
  current: Session | null;
  /** Why the last session ended, if the user did not end it. */
  signOutReason?: ErrorDetails;
}

const initialState: SessionState = { isRestoring: true, current: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (_state, action: PayloadAction<Session>) => ({
      isRestoring: false,
      current: action.payload,
    }),
    signedOut: (_state, action: PayloadAction<ErrorDetails | undefined>) => ({
      isRestoring: false,
      current: null,
      signOutReason: action.payload,
    }),
    sessionUpdated(state, action: PayloadAction<Partial<Session>>) {
      if (state.current) {
        // An unchanged user or business keeps its identity, because every screen reads them.
        const session = current(state.current);
        const next = copyWithStructuralSharing(session, { ...session, ...action.payload });
        if (next !== session) {
          state.current = next;
        }
      }
    },
  },
  selectors: {
    selectSession: state => state.current,
    selectUserId: state => state.current?.user.id,
  },
});

export const { signedIn, signedOut, sessionUpdated } = sessionSlice.actions;
export const { selectSession, selectUserId } = sessionSlice.selectors;
