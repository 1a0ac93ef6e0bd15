import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type CallPhase = 'idle' | 'ringing' | 'connecting' | 'active' | 'reconnecting' | 'ended';

const IN_CALL_PHASES: CallPhase[] = ['connecting', 'active', 'reconnecting'];
const initialState: { phase: CallPhase } = { phase: 'idle' };

export const callSlice = createSlice({
  name: 'call',
  initialState,
  reducers: {
    phaseChanged(state, action: PayloadAction<CallPhase>) {
      state.phase = action.payload;
    },
  },
  selectors: {
    /** True from Answer until the call ends. Other users of the microphone must release it. */
    selectIsInCall: state => IN_CALL_PHASES.includes(state.phase),
  },
});

export const { selectIsInCall } = callSlice.selectors;
