import type { CloudStore } from '../cloudStore/cloudStore';

export type ICloudEvent = 'accountChange' | 'filesChange';

/** The app's iCloud container. Its calls are local; the system transfers the files afterwards. */
export interface ICloud {
  store: CloudStore;
  /** Resolves to an opaque id, or to null when the device is signed out of iCloud. */
  getAccountId(): Promise<string | null>;
  /** Resolves to true while a written file cannot be uploaded because the account is full. */
  hasQuotaError(): Promise<boolean>;
  /** Returns a function that unsubscribes `listener`. */
  subscribe(listener: (event: ICloudEvent) => void): () => void;
}
