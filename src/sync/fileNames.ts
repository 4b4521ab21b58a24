import { z } from 'zod';

import { idSchema, instantSchema, type RecordKind } from '../database/sync/recordSchema';
import { RECORD_KINDS } from '../database/sync/recordTables';
import type { Version } from '../database/versions';
import { UnsupportedFormatError } from './syncErrors';

const FILE_FORMAT = 1;

/** The `expiresAt` of a file that stays until a newer version supersedes it. */
export const NO_EXPIRY = 0;

/** One immutable version of a record in the store. */
export type RecordFile = Version & {
  name: string;
  kind: RecordKind;
  id: string;
  expiresAt: number;
};

const nameFieldsSchema = z.object({
  kind: z.enum(RECORD_KINDS),
  id: idSchema,
  updatedAt: instantSchema,
  writeId: idSchema,
  expiresAt: instantSchema,
});

export function formatFileName(
  kind: RecordKind,
  { id, updatedAt, writeId }: Version & { id: string },
  expiresAt = NO_EXPIRY,
): string {
  return `v${FILE_FORMAT}.${kind}.${id}.${updatedAt}.${writeId}.${expiresAt}`;
}

/** Returns null for an invalid name, and throws `UnsupportedFormatError` for a newer format. */
export function parseFileName(name: string): RecordFile | null {
  const format = Number(/^v(\d+)\./.exec(name)?.[1]);
  if (format > FILE_FORMAT) throw new UnsupportedFormatError(format, FILE_FORMAT);

  const [, kind, id, updatedAt, writeId, expiresAt] = name.split('.');
  const { data: fields } = nameFieldsSchema.safeParse({
    kind,
    id,
    updatedAt: Number(updatedAt),
    writeId,
    expiresAt: Number(expiresAt),
  });
  // Formatting again rejects extra fields, and other spellings of a number such as `1e3`.
  if (!fields || formatFileName(fields.kind, fields, fields.expiresAt) !== name) return null;
  return { name, ...fields };
}
