export type CallPhase = 'idle' | 'ringing' | 'connecting' | 'active' | 'reconnecting' | 'ended';

export type CallEvent =
  'ring' | 'answer' | 'failAnswer' | 'receiveAudio' | 'loseAudio' | 'end' | 'dismiss';

/** The call as this phone sees it. An event that a phase does not list is ignored. */
const TRANSITIONS: Record<CallPhase, Partial<Record<CallEvent, CallPhase>>> = {
  idle: { ring: 'ringing', end: 'ended' },
  ringing: { answer: 'connecting', failAnswer: 'ringing', end: 'ended', dismiss: 'idle' },
  connecting: { receiveAudio: 'active', failAnswer: 'ringing', end: 'ended' },
  active: { loseAudio: 'reconnecting', end: 'ended' },
  reconnecting: { receiveAudio: 'active', end: 'ended' },
  ended: { ring: 'ringing', dismiss: 'idle' },
};

export function getNextPhase(phase: CallPhase, event: CallEvent): CallPhase | undefined {
  return TRANSITIONS[phase][event];
}

export function isInCallPhase(phase: CallPhase): boolean {
  return phase === 'connecting' || phase === 'active' || phase === 'reconnecting';
}
