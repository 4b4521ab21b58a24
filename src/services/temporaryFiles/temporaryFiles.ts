export type ByteChunks = Iterable<Uint8Array> | AsyncIterable<Uint8Array>;

/** Files in the cache, which the system may purge. Every path is relative to one directory. */
export interface TemporaryFiles {
  /** Replaces the file at `path`, writing each chunk as it arrives, and returns its URI. */
  writeFile(path: string, chunks: ByteChunks): Promise<string>;
  /** Moves the file at `sourceUri` to `path`, and returns its new URI. */
  moveFile(sourceUri: string, path: string): Promise<string>;
  /** Removes a file, or a directory with its contents. Does nothing when neither exists. */
  removePath(path: string): Promise<void>;
  /** Removes every temporary file, and every photo or PDF that a library has cached. */
  removeAllFiles(): Promise<void>;
}
