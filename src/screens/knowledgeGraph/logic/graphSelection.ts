import { getBottom, getRight, type Point } from '../../../domain/geometry';
import type { GraphLayout } from './graphLayout';
import { getLabelFrame, type GraphNode } from './nodeShape';

export type GraphSelection = {
  node: GraphNode;
  edges: GraphLayout['edges'];
  /** The nodes that are neither selected nor adjacent to the selected one. */
  unrelatedNodes: Set<GraphNode>;
};

/** Returns null when no node has `name`, as after its last mistake is deleted. */
export function getGraphSelection(
  layout: GraphLayout,
  name: string | undefined,
): GraphSelection | null {
  const node = layout.nodes.find(({ point }) => point.name === name);
  if (!node) return null;

  const edges = layout.edges.filter((edge) => edge.includes(node));
  const relatedNodes = new Set([node, ...edges.flat()]);
  return {
    node,
    edges,
    unrelatedNodes: new Set(layout.nodes.filter((other) => !relatedNodes.has(other))),
  };
}

/** Of the nodes within `tolerance` of `position`, returns the nearest. */
export function findNodeAt(
  nodes: GraphNode[],
  position: Point,
  tolerance: number,
): GraphNode | undefined {
  return nodes
    .map((node) => ({ node, distance: getDistanceToNode(node, position) }))
    .filter(({ distance }) => distance <= tolerance)
    .sort((first, second) => first.distance - second.distance)[0]?.node;
}

/** Returns the distance to the circle or the label, whichever is nearer. */
function getDistanceToNode(node: GraphNode, { x, y }: Point): number {
  const frame = getLabelFrame(node);
  const circleDistance = Math.hypot(x - node.x, y - node.y) - node.radius;
  const labelDistance = Math.hypot(
    Math.max(frame.left - x, 0, x - getRight(frame)),
    Math.max(frame.top - y, 0, y - getBottom(frame)),
  );
  return Math.min(circleDistance, labelDistance);
}
