export type DonutSegment = { color: string; value: number };

/** `offset` and `length` are distances along the circumference. */
type DonutArc = { color: string; offset: number; length: number };

const GAP_LENGTH = 3;

export function sumSegments(segments: DonutSegment[]): number {
  return segments.reduce((sum, { value }) => sum + value, 0);
}

/** The gaps are subtracted before the circle is divided, so a small segment stays visible. */
export function computeDonutArcs(segments: DonutSegment[], circumference: number): DonutArc[] {
  const gapLength = segments.length > 1 ? GAP_LENGTH : 0;
  const unitLength = (circumference - gapLength * segments.length) / sumSegments(segments);

  return segments.map(({ color, value }, index) => ({
    color,
    offset: sumSegments(segments.slice(0, index)) * unitLength + index * gapLength,
    length: value * unitLength,
  }));
}
