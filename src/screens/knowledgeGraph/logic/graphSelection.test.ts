import { buildGraphNode } from '../../../../test/builders/insights';
import type { GraphLayout } from './graphLayout';
import { findNodeAt, getGraphSelection } from './graphSelection';

const limits = buildGraphNode('limits', 0, 0);
const series = buildGraphNode('series', 100, 0);
const vectors = buildGraphNode('vectors', 200, 0);
const layout: GraphLayout = {
  nodes: [limits, series, vectors],
  edges: [
    [limits, series],
    [series, vectors],
  ],
  size: { width: 300, height: 100 },
};

test('a selection has the edges of its node', () => {
  expect(getGraphSelection(layout, 'limits')?.edges).toEqual([[limits, series]]);
});

test('a node two edges from the selected one is unrelated', () => {
  expect(getGraphSelection(layout, 'limits')?.unrelatedNodes).toEqual(new Set([vectors]));
});

test('a name outside the graph selects nothing', () => {
  expect(getGraphSelection(layout, 'friction')).toBeNull();
});

test.each([
  ['on a circle', { x: 105, y: 5 }, 0, 'series'],
  ['on a label', { x: 120, y: 30 }, 0, 'series'],
  ['between two nodes', { x: 55, y: 0 }, 50, 'series'],
  ['beyond the tolerance', { x: 100, y: -40 }, 16, undefined],
])('findNodeAt resolves a position %s', (_, position, tolerance, expectedName) => {
  expect(findNodeAt(layout.nodes, position, tolerance)?.point.name).toBe(expectedName);
});
