import { buildGraphNode, buildWeakPoint } from '../../../../test/builders/insights';
import { createNodeShape } from './nodeShape';

test.each([
  [1, 17],
  [4, 27.5],
  [9, 38],
])('%d of at most 9 mistakes gives radius %d', (mistakeCount, expectedRadius) => {
  expect(createNodeShape(buildWeakPoint('limits', mistakeCount), 9).radius).toBe(expectedRadius);
});

test('a label reserves a full em for each Chinese character', () => {
  expect(buildGraphNode('二次方程').label.width).toBe(60);
});

test('a long label has at most three lines', () => {
  expect(buildGraphNode('energy '.repeat(10)).label.lineCount).toBe(3);
});

test('a label shows a formula as plain text', () => {
  expect(buildGraphNode('$x^2$ terms').label.text).toBe('x² terms');
});
