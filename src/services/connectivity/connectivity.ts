export interface Connectivity {
  /** Resolves to false only when the device is known to have no network. */
  isOnline(): Promise<boolean>;
  /** `listener` can receive the same value twice. Returns a function that unsubscribes it. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
