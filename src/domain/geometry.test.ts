import {
  clipFrame,
  denormalizeFrame,
  fitSize,
  getArea,
  getBoundingFrame,
  intersectFrames,
  normalizeFrame,
  padFrame,
} from './geometry';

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

const square = { left: 10, top: 10, width: 20, height: 20 };

test.each([
  ['overlapping', { left: 20, top: 25, width: 20, height: 20 }, 50],
  ['diagonally separate', { left: 40, top: 40, width: 20, height: 20 }, 0],
])('intersectFrames returns the area shared by %s frames', (_relation, frame, expected) => {
  expect(getArea(intersectFrames(square, frame))).toBe(expected);
});

test('getBoundingFrame contains every frame', () => {
  expect(getBoundingFrame([square, pixelFrame])).toEqual({
    left: 10,
    top: 10,
    width: 140,
    height: 290,
  });
});

test('padFrame moves each edge outward', () => {
  expect(padFrame(square, 5)).toEqual({ left: 5, top: 5, width: 30, height: 30 });
});

test('clipFrame removes the parts outside the image', () => {
  expect(clipFrame({ left: -10, top: 390, width: 30, height: 30 }, size)).toEqual({
    left: 0,
    top: 390,
    width: 20,
    height: 10,
  });
});
