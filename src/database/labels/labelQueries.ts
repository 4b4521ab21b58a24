import { count, countDistinct, eq } from 'drizzle-orm';

import type { Label, LabelKind } from '../../domain/labels';
import type { Reader } from '../database';
import { subjects, tags } from '../schema/labels';
import { mistakes, mistakeTags } from '../schema/mistakes';
import { reviewSchedules } from '../schema/reviews';

export const LABEL_TABLES = { subject: subjects, tag: tags };

export type CountedLabel = Label & { mistakeCount: number };

/** Lists the labels that the user sees: subjects in order of creation, tags by name. */
export function listLabels({ orm }: Reader, kind: LabelKind): Promise<Label[]> {
  const table = LABEL_TABLES[kind];
  return orm
    .select({ id: table.id, name: table.name, color: table.color })
    .from(table)
    .where(eq(table.canonicalId, table.id))
    .orderBy(kind === 'subject' ? table.createdAt : table.searchText, table.id);
}

export async function listCountedLabels(reader: Reader, kind: LabelKind): Promise<CountedLabel[]> {
  const labels = await listLabels(reader, kind);
  const rows = await (kind === 'subject' ? countBySubject(reader) : countByTag(reader));
  const countsById = new Map(rows.map(({ id, mistakeCount }) => [id, mistakeCount]));
  return labels.map((label) => ({ ...label, mistakeCount: countsById.get(label.id) ?? 0 }));
}

type CountRow = { id: string | null; mistakeCount: number };

function countBySubject({ orm }: Reader): Promise<CountRow[]> {
  return orm
    .select({ id: subjects.canonicalId, mistakeCount: count() })
    .from(subjects)
    .innerJoin(mistakes, eq(mistakes.subjectId, subjects.id))
    .where(eq(mistakes.deleted, false))
    .groupBy(subjects.canonicalId);
}

function countByTag({ orm }: Reader): Promise<CountRow[]> {
  return (
    orm
      .select({ id: tags.canonicalId, mistakeCount: countDistinct(mistakeTags.mistakeId) })
      .from(tags)
      .innerJoin(mistakeTags, eq(mistakeTags.tagId, tags.id))
      // A deleted mistake has no schedule.
      .innerJoin(reviewSchedules, eq(reviewSchedules.mistakeId, mistakeTags.mistakeId))
      .groupBy(tags.canonicalId)
  );
}
