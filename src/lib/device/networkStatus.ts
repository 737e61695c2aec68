export interface NetworkStatus {
  isOnline(): boolean;
  /** Calls `listener` when `isOnline` changes. Returns a function that removes the listener. */
  addChangeListener(listener: () => void): () => void;
}
