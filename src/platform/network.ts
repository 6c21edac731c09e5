export interface NetworkStatus {
  /**
   * Calls `listener` with the current status and after every change.
   * Returns a function that unsubscribes.
   */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
