/** A knowledge point or a tag, with the totals of its mistakes. */
export type WeakPoint = {
  name: string;
  /** From 0 to 1; see `aggregateWeakness`. */
  weakness: number;
  mistakeCount: number;
  lapseCount: number;
};

export type WeakTag = WeakPoint & { id: string };

/** Joins two knowledge points, by name, that appear in the same mistake. */
export type KnowledgeEdge = { source: string; target: string };

export type KnowledgeGraph = {
  /** Ordered by mistake count, largest first. */
  points: WeakPoint[];
  edges: KnowledgeEdge[];
  /** Includes the points that exceed the graph's size limit. */
  totalPointCount: number;
};

export type WeaknessLevel = 'low' | 'medium' | 'high';

const MIN_MEDIUM_PERCENT = 30;
const MIN_HIGH_PERCENT = 60;

export function getWeaknessPercent(weakness: number): number {
  return Math.round(weakness * 100);
}

/** Compares the rounded percentage, so that equal percentages on screen have equal levels. */
export function getWeaknessLevel(weakness: number): WeaknessLevel {
  const percent = getWeaknessPercent(weakness);
  if (percent >= MIN_HIGH_PERCENT) return 'high';
  return percent >= MIN_MEDIUM_PERCENT ? 'medium' : 'low';
}
