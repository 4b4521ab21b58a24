import { z } from 'zod';

import { collapseWhitespace, countCharacters, normalizeName } from './text';

/** Subjects and tags are both labels: a unique name with a color. */
export type LabelKind = 'subject' | 'tag';

export type Label = { id: string; name: string; color: string };

export const LABEL_COLORS = [
  '#5E82FF',
  '#F2762E',
  '#17A877',
  '#A463F2',
  '#EF5B8C',
  '#14A5C6',
  '#C99700',
  '#7A8499',
] as const;

/** Shown for a mistake whose subject has not been synced yet, or was deleted without a target. */
export const UNSORTED_SUBJECT: Label = { id: 'unsorted', name: 'Unsorted', color: '#7A8499' };

function createNameSchema(maxLength: number): z.ZodType<string, string> {
  return z
    .string()
    .transform(collapseWhitespace)
    .refine((name) => name !== '', 'Enter a name')
    .refine((name) => countCharacters(name) <= maxLength, `Use ${maxLength} characters or fewer`);
}

export const labelNameSchemas = { subject: createNameSchema(40), tag: createNameSchema(30) };

export class DuplicateLabelNameError extends Error {
  override name = 'DuplicateLabelNameError';

  constructor(kind: LabelKind, conflictingId: string) {
    super(`name is already used by ${kind} ${conflictingId}`);
  }
}

export function isSameName(first: string, second: string): boolean {
  return normalizeName(first) === normalizeName(second);
}

/** Returns the first unused color of the palette, and cycles through it once all are used. */
export function selectLabelColor(usedColors: string[]): string {
  return (
    LABEL_COLORS.find((color) => !usedColors.includes(color)) ??
    LABEL_COLORS[usedColors.length % LABEL_COLORS.length] ??
    LABEL_COLORS[0]
  );
}
