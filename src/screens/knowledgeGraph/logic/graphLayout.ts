import type { Simulation } from 'd3-force';

import { getBoundingFrame, type Point, type Size } from '../../../domain/geometry';
import type { KnowledgeEdge, KnowledgeGraph } from '../../../domain/weakness';
import {
  createNodeShape,
  getEnclosingRadius,
  getNodeFrame,
  type GraphNode,
  type NodeShape,
} from './nodeShape';

/** Every node lies between the origin and `size`. */
export type GraphLayout = { nodes: GraphNode[]; edges: [GraphNode, GraphNode][]; size: Size };

/** The circle that encloses a shape. d3-force assigns its center and velocity. */
type SimulationNode = Point & { vx?: number; vy?: number; shape: NodeShape; radius: number };

const TICK_COUNT = 120;
/** Ends a layout whose colliding nodes never come to rest. */
const MAX_TICK_COUNT = 300;
/** Ticks per frame multiplied by nodes. Hermes takes about 7 ms for one tick of 150 nodes. */
const NODE_TICKS_PER_FRAME = 150;
const FINAL_ALPHA = 0.001;
const MIN_SPEED = 0.1;
const COLLISION_PADDING = 3;

/** Positions the points of `graph`, which must have one, over several frames. Returns null once aborted. */
export async function computeGraphLayout(
  { points, edges }: KnowledgeGraph,
  signal: AbortSignal,
): Promise<GraphLayout | null> {
  const maxMistakeCount = Math.max(...points.map(({ mistakeCount }) => mistakeCount));
  const shapes = points.map((point) => createNodeShape(point, maxMistakeCount));
  const simulation = await createSimulation(shapes, edges);
  const ticksPerFrame = Math.ceil(NODE_TICKS_PER_FRAME / points.length);

  for (let tickCount = 0; tickCount < MAX_TICK_COUNT; tickCount += ticksPerFrame) {
    // In a dense graph, collisions still separate the nodes after the other forces have decayed.
    if (simulation.alpha() <= FINAL_ALPHA && !simulation.nodes().some(isMoving)) break;
    await new Promise((resolve) => requestAnimationFrame(resolve));
    if (signal.aborted) return null;
    simulation.tick(ticksPerFrame);
  }
  return buildLayout(simulation.nodes().map(toGraphNode), edges);
}

async function createSimulation(
  shapes: NodeShape[],
  edges: KnowledgeEdge[],
): Promise<Simulation<SimulationNode, undefined>> {
  const { forceCollide, forceLink, forceManyBody, forceSimulation, forceX, forceY } =
    await import('d3-force');
  // d3-force gives an initial position to a node at NaN, and mutates the links.
  const nodes = shapes.map((shape) => ({
    shape,
    radius: getEnclosingRadius(shape),
    x: NaN,
    y: NaN,
  }));
  const links = edges.map((edge) => ({ ...edge }));

  return (
    forceSimulation(nodes)
      .stop()
      .alphaDecay(1 - FINAL_ALPHA ** (1 / TICK_COUNT))
      .force(
        'link',
        forceLink<SimulationNode, KnowledgeEdge>(links)
          .id(({ shape }) => shape.point.name)
          .distance(90),
      )
      .force('charge', forceManyBody().strength(-420))
      // The stronger horizontal force gives the graph the proportions of a portrait screen.
      .force('x', forceX().strength(0.42))
      .force('y', forceY().strength(0.14))
      .force(
        'collision',
        forceCollide<SimulationNode>(({ radius }) => radius + COLLISION_PADDING),
      )
  );
}

function isMoving({ vx = 0, vy = 0 }: SimulationNode): boolean {
  return Math.hypot(vx, vy) > MIN_SPEED;
}

function toGraphNode({ shape, radius, x, y }: SimulationNode): GraphNode {
  return { ...shape, x, y: y - radius + shape.radius };
}

function buildLayout(centeredNodes: GraphNode[], edges: KnowledgeEdge[]): GraphLayout {
  const { left, top, ...size } = getBoundingFrame(centeredNodes.map(getNodeFrame));
  const nodes = centeredNodes.map((node) => ({ ...node, x: node.x - left, y: node.y - top }));
  const nodesByName = new Map(nodes.map((node) => [node.point.name, node]));

  return {
    nodes,
    size,
    edges: edges.flatMap((edge): GraphLayout['edges'] => {
      const source = nodesByName.get(edge.source);
      const target = nodesByName.get(edge.target);
      return source && target ? [[source, target]] : [];
    }),
  };
}
