import type { PauseReason } from './meetingsSlice';

export interface RecorderMessage {
  title: string;
  text: string;
}

export const LIMIT_MESSAGE: RecorderMessage = {
  title: 'Recording stopped.',
  text: 'It reached the 2-hour limit. Open Tillside to get your minutes.',
};

/** What the user is told about each pause that they did not ask for. */
export const PAUSE_MESSAGES: Partial<Record<PauseReason, RecorderMessage>> = {
  call: {
    title: 'Paused for a call.',
    text: 'Everything so far is saved. Resume when the call is over.',
  },
  interrupted: {
    title: 'Recording paused.',
    text: 'Another app took the microphone. Everything so far is saved.',
  },
  start_failed: {
    title: 'Recording paused.',
    text: "The microphone didn't start. Everything so far is saved. Resume to try again.",
  },
  save_failed: {
    title: 'Recording paused.',
    text: "The last part couldn't be saved. Free some space on this phone, then resume.",
  },
  restart: {
    title: 'Tillside closed while recording.',
    text: 'The last few minutes may be missing. The time shown is what was saved.',
  },
};
