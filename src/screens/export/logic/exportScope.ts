import type { Label, LabelKind } from '../../../domain/labels';
import type { ExportRequest } from './exportRequest';

export type LabelsByKind = Record<LabelKind, Label[]>;

export type ExportScope = { kind: 'all' | LabelKind; labelId?: string };

/** Returns the selected label, or the first of its kind when none is selected or it was deleted. */
export function getScopeLabel(
  { kind, labelId }: ExportScope,
  labels: LabelsByKind,
): Label | undefined {
  if (kind === 'all') return undefined;
  return labels[kind].find(({ id }) => id === labelId) ?? labels[kind][0];
}

/** A kind that has no labels resolves to a filter that matches nothing. */
export function resolveScope(
  scope: ExportScope,
  labels: LabelsByKind,
): Pick<ExportRequest, 'title' | 'filter'> {
  if (scope.kind === 'all') return { title: 'All mistakes', filter: {} };

  const label = getScopeLabel(scope, labels);
  if (!label) return { title: '', filter: { ids: [] } };
  return {
    title: label.name,
    filter: scope.kind === 'subject' ? { subjectId: label.id } : { tagId: label.id },
  };
}
