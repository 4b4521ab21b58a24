/** The store holds a file from a newer version of the app. */
export class UnsupportedFormatError extends Error {
  override name = 'UnsupportedFormatError';

  constructor(format: number, supportedFormat: number) {
    super(`file format must be <= ${supportedFormat}, got ${format}`);
  }
}

export class SyncAbortedError extends Error {
  override name = 'SyncAbortedError';

  constructor() {
    super('sync run was aborted through its signal');
  }
}
