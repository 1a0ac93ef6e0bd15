export interface AppState {
  /** Calls listener with the current state, then on each change. Returns the unsubscriber. */
  watchForeground(listener: (isForeground: boolean) => void): () => void;
}
