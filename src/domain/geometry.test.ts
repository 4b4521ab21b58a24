import { denormalizeFrame, fitSize, normalizeFrame } from './geometry';

test.each([
  ['width', { width: 400, height: 100 }, { width: 200, height: 50 }],
  ['height', { width: 100, height: 400 }, { width: 50, height: 200 }],
])('fitSize is limited by the %s of the bounds', (_dimension, size, expected) => {
  expect(fitSize(size, { width: 200, height: 200 })).toEqual(expected);
});

const size = { width: 200, height: 400 };
const normalizedFrame = { left: 0.25, top: 0.5, width: 0.5, height: 0.25 };
const pixelFrame = { left: 50, top: 200, width: 100, height: 100 };

test('denormalizeFrame converts fractions to pixels', () => {
  expect(denormalizeFrame(normalizedFrame, size)).toEqual(pixelFrame);
});

test('normalizeFrame converts pixels to fractions', () => {
  expect(normalizeFrame(pixelFrame, size)).toEqual(normalizedFrame);
});
