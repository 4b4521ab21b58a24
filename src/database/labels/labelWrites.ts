import { and, eq } from 'drizzle-orm';

import { resolveCanonicalIds } from '../../domain/canonicalLabels';
import {
  DuplicateLabelNameError,
  type Label,
  type LabelKind,
  labelNameSchemas,
  selectLabelColor,
} from '../../domain/labels';
import { normalizeName, normalizeSearchText } from '../../domain/text';
import type { Transaction } from '../database';
import type { subjects } from '../schema/labels';
import { createVersion, incrementVersion } from '../versions';
import { LABEL_TABLES, listLabels } from './labelQueries';

type LabelInput = Omit<Label, 'id'>;

/** Throws `DuplicateLabelNameError` when a label of that name exists. Returns the new id. */
export async function createLabel(
  transaction: Transaction,
  kind: LabelKind,
  input: LabelInput,
): Promise<string> {
  const id = transaction.createId();
  const name = await validateName(transaction, kind, { id, name: input.name });
  await transaction.orm.insert(LABEL_TABLES[kind]).values({
    id,
    name,
    color: input.color,
    createdAt: transaction.now,
    ...createVersion(transaction),
  });
  await refreshLabels(transaction, kind);
  return id;
}

/** Returns the id of the label of that name. */
export async function findOrCreateLabel(
  transaction: Transaction,
  kind: LabelKind,
  name: string,
): Promise<string> {
  const existingId = await findLabelId(transaction, kind, name);
  if (existingId) return existingId;

  const labels = await listLabels(transaction, kind);
  const color = selectLabelColor(labels.map((label) => label.color));
  return createLabel(transaction, kind, { name, color });
}

/** Throws `DuplicateLabelNameError` when another label has the new name. */
export async function updateLabel(
  transaction: Transaction,
  kind: LabelKind,
  label: Label,
): Promise<void> {
  const name = await validateName(transaction, kind, label);
  await updateLabelGroup(transaction, kind, label.id, { name, color: label.color });
}

export function deleteTag(transaction: Transaction, id: string): Promise<void> {
  return updateLabelGroup(transaction, 'tag', id, { deleted: true, name: '' });
}

/**
 * Moves the subject's mistakes to `targetSubjectId` by recording it in the tombstone. Rewriting the
 * mistakes instead would override their concurrent edits on other devices.
 */
export function deleteSubject(
  transaction: Transaction,
  { id, targetSubjectId }: { id: string; targetSubjectId: string | null },
): Promise<void> {
  return updateLabelGroup(transaction, 'subject', id, { deleted: true, name: '', targetSubjectId });
}

/** Recomputes the derived columns of all labels of `kind`. Call it after writing any of them. */
export async function refreshLabels({ orm }: Transaction, kind: LabelKind): Promise<void> {
  const table = LABEL_TABLES[kind];
  const rows = await orm.select().from(table);
  const labels = rows.map((row) => ({ ...row, normalizedName: normalizeName(row.name) }));
  const canonicalIds = resolveCanonicalIds(labels);

  for (const [index, { id, name, normalizedName }] of labels.entries()) {
    const canonicalId = canonicalIds.get(id);
    const storedRow = rows[index];
    if (storedRow?.canonicalId === canonicalId && storedRow?.normalizedName === normalizedName)
      continue;
    await orm
      .update(table)
      .set({ canonicalId, normalizedName, searchText: normalizeSearchText(name) })
      .where(eq(table.id, id));
  }
}

/** Applies `changes` to every label that `canonicalId` represents, since they act as one. */
async function updateLabelGroup(
  transaction: Transaction,
  kind: LabelKind,
  canonicalId: string,
  changes: Partial<typeof subjects.$inferInsert>,
): Promise<void> {
  const table = LABEL_TABLES[kind];
  await transaction.orm
    .update(table)
    .set({ ...changes, ...incrementVersion(transaction, table) })
    .where(and(eq(table.canonicalId, canonicalId), eq(table.deleted, false)));
  await refreshLabels(transaction, kind);
}

/** Returns the name as it is stored. */
async function validateName(
  transaction: Transaction,
  kind: LabelKind,
  label: Omit<Label, 'color'>,
): Promise<string> {
  const name = labelNameSchemas[kind].parse(label.name);
  const existingId = await findLabelId(transaction, kind, name);
  if (existingId && existingId !== label.id) throw new DuplicateLabelNameError(kind, existingId);
  return name;
}

async function findLabelId(
  { orm }: Transaction,
  kind: LabelKind,
  name: string,
): Promise<string | undefined> {
  const table = LABEL_TABLES[kind];
  const [row] = await orm
    .select({ id: table.id })
    .from(table)
    .where(and(eq(table.normalizedName, normalizeName(name)), eq(table.canonicalId, table.id)));
  return row?.id;
}
