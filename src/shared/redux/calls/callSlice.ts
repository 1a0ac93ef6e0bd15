import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CallSession } from '../../../../contracts/calls/models';
import { getNextPhase, isInCallPhase, type CallEvent, type CallPhase } from './callMachine';
import type { CallOutcome } from './callOutcome';

export type AnswerFailure = 'offline' | 'microphone_denied' | 'microphone_unavailable';

export interface CallSliceState {
  phase: CallPhase;
  /** Null if and only if `phase` is `idle`. */
  session: CallSession | null;
  answerFailure: AnswerFailure | null;
  outcome: CallOutcome | null;
  /** When audio first arrived. */
  connectedAtMs: number | null;
  isMuted: boolean;
  isSpeakerOn: boolean;
  isMinimized: boolean;
}

const initialState: CallSliceState = {
  phase: 'idle',
  session: null,
  answerFailure: null,
  outcome: null,
  connectedAtMs: null,
  isMuted: false,
  isSpeakerOn: false,
  isMinimized: false,
};

/** Returns `state` with `changes` in the next phase, or unchanged if its phase ignores `event`. */
function applyEvent(
  state: CallSliceState,
  event: CallEvent,
  changes?: Partial<CallSliceState>,
): CallSliceState {
  const phase = getNextPhase(state.phase, event);
  return phase ? { ...state, ...changes, phase } : state;
}

export const callSlice = createSlice({
  name: 'call',
  initialState,
  reducers: {
    ringStarted: (state, { payload }: PayloadAction<CallSession>) =>
      applyEvent(state, 'ring', { ...initialState, session: payload }),
    answerStarted: state => applyEvent(state, 'answer', { answerFailure: null }),
    answerFailed: (state, { payload }: PayloadAction<AnswerFailure>) =>
      applyEvent(state, 'failAnswer', { answerFailure: payload, isMinimized: false }),
    audioReceived: (state, { payload }: PayloadAction<{ timeMs: number }>) =>
      applyEvent(state, 'receiveAudio', { connectedAtMs: state.connectedAtMs ?? payload.timeMs }),
    audioLost: state => applyEvent(state, 'loseAudio'),
    callEnded: (state, { payload }: PayloadAction<CallOutcome>) =>
      state.session ? applyEvent(state, 'end', { outcome: payload }) : state,
    /** Shows the outcome of a call whose notification was pressed after it stopped ringing. */
    pastCallOpened: (
      state,
      { payload }: PayloadAction<{ session: CallSession; outcome: CallOutcome }>,
    ) => (state.session ? state : applyEvent(state, 'end', payload)),
    callDismissed: state => applyEvent(state, 'dismiss', initialState),

    callSessionUpdated(state, { payload }: PayloadAction<CallSession>) {
      state.session = payload;
    },
    muteToggled(state) {
      state.isMuted = !state.isMuted;
    },
    speakerToggled(state) {
      state.isSpeakerOn = !state.isSpeakerOn;
    },
    minimizedChanged(state, { payload }: PayloadAction<boolean>) {
      state.isMinimized = payload && isInCallPhase(state.phase);
    },
  },
  selectors: {
    selectCall: state => state,
    /** True from Answer until the call ends. Other users of the microphone must release it. */
    selectIsInCall: state => isInCallPhase(state.phase),
  },
});

export const {
  ringStarted,
  answerStarted,
  answerFailed,
  audioReceived,
  audioLost,
  callEnded,
  pastCallOpened,
  callDismissed,
  callSessionUpdated,
  muteToggled,
  speakerToggled,
  minimizedChanged,
} = callSlice.actions;
export const { selectCall, selectIsInCall } = callSlice.selectors;
