import { z } from 'zod';

import { ERROR_TYPES } from '../../domain/mistake';
import { REVIEW_EVENT_TYPES } from '../../domain/reviewEvents';

/** An image's id becomes part of a path, so an id has no dot and no separator. */
export const idSchema = z.string().regex(/^[\w-]{1,64}$/);

/** The bound is that of `Date`, and leaves room to increment `updatedAt` exactly. */
export const instantSchema = z.int().min(0).max(8.64e15);

const versionShape = {
  id: idSchema,
  updatedAt: instantSchema,
  writeId: idSchema,
  deleted: z.boolean(),
};

/** Of the records that are removed with their mistake and have no tombstone of their own. */
const liveVersionShape = { ...versionShape, deleted: z.literal(false) };

const labelShape = {
  ...versionShape,
  name: z.string(),
  color: z.string().regex(/^#[\da-f]{6}$/i),
  createdAt: instantSchema,
};

const frameSchema = z.object({
  left: z.number(),
  top: z.number(),
  width: z.number(),
  height: z.number(),
});

/**
 * The synced fields of each kind of record; parsing a row drops its derived columns. Text has no
 * constraints, so that a device never rejects what another one has stored.
 */
export const recordSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('erasure'), ...liveVersionShape, recordIds: z.array(idSchema) }),
  z.object({ kind: z.literal('subject'), ...labelShape, targetSubjectId: idSchema.nullable() }),
  z.object({ kind: z.literal('tag'), ...labelShape }),
  z.object({
    kind: z.literal('image'),
    ...liveVersionShape,
    mistakeId: idSchema,
    width: z.number().positive(),
    height: z.number().positive(),
  }),
  z.object({ kind: z.literal('note'), ...liveVersionShape, text: z.string() }),
  z.object({
    kind: z.literal('analysis'),
    ...liveVersionShape,
    cause: z.string(),
    solutionSteps: z.array(z.string()),
    knowledgePoints: z.array(z.string()),
    suggestion: z.string(),
    model: z.string(),
    createdAt: instantSchema,
  }),
  z.object({
    kind: z.literal('review'),
    ...versionShape,
    mistakeId: idSchema,
    type: z.enum(REVIEW_EVENT_TYPES),
    reviewedAt: instantSchema,
    reviewedOn: z.iso.date(),
    // A replay corrects this value; having it saves one update per review on a first download.
    intervalAfter: z.int(),
  }),
  z.object({
    kind: z.literal('mistake'),
    ...versionShape,
    createdAt: instantSchema,
    createdOn: z.iso.date(),
    subjectId: idSchema,
    tagIds: z.array(idSchema),
    errorType: z.enum(ERROR_TYPES),
    imageId: idSchema.nullable(),
    answerImageId: idSchema.nullable(),
    imageMasks: z.array(frameSchema),
    problemText: z.string(),
    ocrRawText: z.string(),
    wrongAnswer: z.string(),
    correctAnswer: z.string(),
  }),
  z.object({
    kind: z.literal('summary'),
    ...versionShape,
    generatedAt: instantSchema,
    text: z.string(),
    topPoints: z.array(z.string()),
  }),
]);

export type SyncRecord = z.infer<typeof recordSchema>;
export type RecordKind = SyncRecord['kind'];
export type RecordOfKind<Kind extends RecordKind> = Extract<SyncRecord, { kind: Kind }>;
