export interface Connection {
  isOnline: boolean;
  /** An opaque value that changes with the network, for example from Wi-Fi to mobile data. */
  networkId: string;
}

export interface Connectivity {
  /** Calls listener with the current connection, then on each change. Returns the unsubscriber. */
  watchConnection(listener: (connection: Connection) => void): () => void;
}
