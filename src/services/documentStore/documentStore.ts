/** Files in the app's documents directory. Every path is relative to that directory. */
export interface DocumentStore {
  /** The URI is valid until the app restarts, so it must not be stored. */
  getUri(path: string): string;
  /** Copies the file at `sourceUri`, which stays available for a retry. */
  importFile(sourceUri: string, path: string): Promise<void>;
  readFile(path: string): Promise<Uint8Array>;
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Does nothing when the file does not exist. */
  removeFile(path: string): Promise<void>;
  /** Removes the directory with its contents. Does nothing when it does not exist. */
  removeDirectory(path: string): Promise<void>;
}
