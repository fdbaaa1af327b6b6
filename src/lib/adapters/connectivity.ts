export type ConnectionType = 'none' | 'cellular' | 'wifi';

export interface Connectivity {
  getConnectionType(): Promise<ConnectionType>;
  /** Calls `listener` when the connection changes. Returns the function that unsubscribes. */
  subscribe(listener: (connectionType: ConnectionType) => void): () => void;
}
