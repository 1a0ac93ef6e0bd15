/** The phone's ringtone and its audio route during a call. */
export interface CallAudio {
  /** Plays the ringtone and vibrates, as far as silent mode allows. During a recording it only vibrates. */
  startRinging(): void;
  stopRinging(): void;
  /** Routes audio to the earpiece or a headset, and turns the screen off at the ear. */
  startCall(): void;
  setSpeakerOn(isSpeakerOn: boolean): void;
  stopCall(): void;
}
