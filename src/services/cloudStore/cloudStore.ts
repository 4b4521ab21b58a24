/** A flat directory of files that the user's devices share. It has no transactions. */
export interface CloudStore {
  /** Returns the file names in any order. Files of other devices may appear late. */
  list(): Promise<string[]>;
  /**
   * Returns null when the file does not exist. A rejection that is not a `CloudStoreError`
   * concerns this file only, such as one that iCloud has not downloaded yet.
   */
  read(name: string): Promise<Uint8Array | null>;
  /** Writes the whole file or none of it, and replaces a file of that name. */
  write(name: string, bytes: Uint8Array): Promise<void>;
  /** Does nothing when the file does not exist. */
  remove(name: string): Promise<void>;
}

export type CloudStoreErrorCode =
  'offline' | 'storageFull' | 'signedOut' | 'entitlementRequired' | 'unavailable';

/** A failure of the whole store, which ends the sync run. */
export class CloudStoreError extends Error {
  override name = 'CloudStoreError';
  readonly code: CloudStoreErrorCode;

  constructor(code: CloudStoreErrorCode, options?: ErrorOptions) {
    super(`CloudStore call failed with code ${code}`, options);
    this.code = code;
  }
}
