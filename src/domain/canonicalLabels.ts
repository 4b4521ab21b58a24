type LabelRecord = {
  id: string;
  normalizedName: string;
  deleted: boolean;
  /** The subject that received the mistakes of this deleted subject. */
  targetSubjectId?: string | null;
};

/**
 * Maps each label id to the id of the label that the user sees for it, or to null for none.
 *
 * Sync can deliver several labels of one name; the smallest id represents them. A deleted subject
 * resolves through its chain of targets, which concurrent deletions can turn into a cycle.
 */
export function resolveCanonicalIds(labels: LabelRecord[]): Map<string, string | null> {
  const labelsById = new Map(labels.map((label) => [label.id, label]));
  const smallestIdsByName = findSmallestIdsByName(labels.filter((label) => !label.deleted));

  function resolveLabel(label: LabelRecord | undefined, visitedIds: string[]): string | null {
    if (!label || visitedIds.includes(label.id)) return null;
    if (!label.deleted) return smallestIdsByName.get(label.normalizedName) ?? label.id;
    if (!label.targetSubjectId) return null;
    return resolveLabel(labelsById.get(label.targetSubjectId), [...visitedIds, label.id]);
  }

  return new Map(labels.map((label) => [label.id, resolveLabel(label, [])]));
}

function findSmallestIdsByName(labels: LabelRecord[]): Map<string, string> {
  const smallestIds = new Map<string, string>();
  for (const { id, normalizedName } of labels) {
    const smallestId = smallestIds.get(normalizedName);
    if (smallestId === undefined || id < smallestId) smallestIds.set(normalizedName, id);
  }
  return smallestIds;
}
