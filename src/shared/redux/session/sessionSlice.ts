import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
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
        Object.assign(state.current, action.payload);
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
