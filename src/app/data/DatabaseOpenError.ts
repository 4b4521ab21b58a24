export class DatabaseOpenError extends Error {
  override name = 'DatabaseOpenError';

  constructor(cause: unknown) {
    super('The database could not be opened or migrated', { cause });
  }
}
