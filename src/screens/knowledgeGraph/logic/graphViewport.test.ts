import { buildGraphNode } from '../../../../test/builders/insights';
import { constrainGraphOffset, fitViewport, selectOverviewNodes } from './graphViewport';

const GRAPH_SIZE = { width: 800, height: 800 };

test('fitViewport centers a large graph inside the margins', () => {
  expect(fitViewport(GRAPH_SIZE, { width: 416, height: 600 })).toEqual({
    x: 8,
    y: 100,
    scale: 0.5,
  });
});

test('fitViewport limits the scale of a small graph', () => {
  expect(fitViewport({ width: 50, height: 50 }, { width: 400, height: 600 }).scale).toBe(1.3);
});

test.each([
  [-5000, -900],
  [20, 20],
  [5000, 300],
])('constrainGraphOffset maps %d to %d', (offset, expectedOffset) => {
  expect(constrainGraphOffset(offset, 1000, 400)).toBe(expectedOffset);
});

test('selectOverviewNodes skips a label that would overlap an earlier one', () => {
  const nodes = [
    buildGraphNode('limits', 200),
    buildGraphNode('series', 300),
    buildGraphNode('vectors', 600),
  ];

  expect(
    selectOverviewNodes({ nodes, size: GRAPH_SIZE }, 0.3).map(({ point }) => point.name),
  ).toEqual(['limits', 'vectors']);
});

test('selectOverviewNodes skips a label that the screen edge would clip', () => {
  expect(
    selectOverviewNodes({ nodes: [buildGraphNode('limits', 770)], size: GRAPH_SIZE }, 0.3),
  ).toEqual([]);
});
