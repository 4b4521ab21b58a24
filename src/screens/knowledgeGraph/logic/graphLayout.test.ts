import { buildWeakPoint } from '../../../../test/builders/insights';
import { getArea, intersectFrames } from '../../../domain/geometry';
import type { KnowledgeGraph } from '../../../domain/weakness';
import { computeGraphLayout } from './graphLayout';
import { getLabelFrame, getNodeFrame, type GraphNode } from './nodeShape';

beforeEach(() => jest.useFakeTimers());

/** Joins each of the first `hubCount` points to every other point. */
function buildGraph(pointCount: number, hubCount: number): KnowledgeGraph {
  const names = ['ph', '二次方程', 'conservation of mechanical energy'];
  const points = Array.from({ length: pointCount }, (_, index) =>
    buildWeakPoint(`${names[index % 3]} ${index}`, Math.ceil(40 / (index + 1))),
  );
  const edges = points
    .slice(0, hubCount)
    .flatMap((hub, index) =>
      points.slice(index + 1).map(({ name }) => ({ source: hub.name, target: name })),
    );
  return { points, edges, totalPointCount: pointCount };
}

async function runLayout(graph: KnowledgeGraph) {
  const layout = computeGraphLayout(graph, new AbortController().signal);
  await jest.runAllTimersAsync();
  return (await layout)!;
}

function hasOverlap(first: GraphNode, second: GraphNode) {
  return (
    Math.hypot(first.x - second.x, first.y - second.y) < first.radius + second.radius ||
    getArea(intersectFrames(getLabelFrame(first), getLabelFrame(second))) > 0
  );
}

test.each([
  [2, 1],
  [17, 0],
  [17, 17],
  [150, 0],
  [150, 3],
  [150, 40],
])('no nodes overlap among %d points with %d hubs', async (pointCount, hubCount) => {
  const { nodes } = await runLayout(buildGraph(pointCount, hubCount));

  const overlappingNodes = nodes.filter((node, index) =>
    nodes.slice(index + 1).some((other) => hasOverlap(node, other)),
  );
  expect(overlappingNodes.length).toBe(0);
});

test('a single node fills the layout', async () => {
  const { nodes, size } = await runLayout(buildGraph(1, 0));

  expect(getNodeFrame(nodes[0]!)).toEqual({
    left: expect.closeTo(0),
    top: expect.closeTo(0),
    width: expect.closeTo(size.width),
    height: expect.closeTo(size.height),
  });
});

test('the same graph always has the same layout', async () => {
  expect(await runLayout(buildGraph(17, 2))).toEqual(await runLayout(buildGraph(17, 2)));
});

test('returns null when aborted', async () => {
  const controller = new AbortController();
  const layout = computeGraphLayout(buildGraph(150, 3), controller.signal);

  controller.abort();
  await jest.runAllTimersAsync();

  expect(await layout).toBeNull();
});
