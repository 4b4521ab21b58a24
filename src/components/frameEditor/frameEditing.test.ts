import { denormalizeFrame, normalizeFrame } from '../../domain/geometry';
import { applyDrag, moveFrameByStep, resizeFrameByStep } from './frameEditing';

// Frames are written as [left, top, width, height] in points. A power of two keeps fractions exact.
const SIZE = { width: 512, height: 512 };
const FRAME = [100, 100, 200, 100];

const toFrame = ([left, top, width, height]: number[]) =>
  normalizeFrame({ left: left!, top: top!, width: width!, height: height! }, SIZE);
const toPoint = ([x, y]: number[]) => ({ x: x! / SIZE.width, y: y! / SIZE.height });
const toPoints = (frame) => Object.values(denormalizeFrame(frame, SIZE));

function dragFrames(frames, origin, offset, activeIndex = 0) {
  const layout = { frames: frames.map(toFrame), activeIndex, displaySize: SIZE };
  const { index, frame } = applyDrag(layout, toPoint(origin), toPoint(offset));
  return { index, frame: toPoints(frame) };
}

test.each([
  ['from the middle moves the frame', [200, 150], [10, 20], [110, 120, 200, 100]],
  ['stops moving at the edge of the photo', [200, 150], [900, -900], [312, 0, 200, 100]],
  ['from an edge resizes one axis', [200, 198], [30, 40], [100, 100, 200, 140]],
  ['from just outside a corner resizes both axes', [85, 85], [-20, -30], [80, 70, 220, 130]],
  ['stops resizing at the edge of the photo', [300, 150], [900, 0], [100, 100, 412, 100]],
  ['past the opposite edge leaves the minimum size', [100, 150], [900, 0], [284, 100, 16, 100]],
])('a drag %s', (_name, origin, offset, expectedFrame) => {
  expect(dragFrames([FRAME], origin, offset)).toEqual({ index: 0, frame: expectedFrame });
});

test.each([
  ['in any direction', [400, 400], [-100, -50], [300, 350, 100, 50]],
  ['inside the photo', [-10, 400], [110, 900], [0, 400, 100, 112]],
  ['of the minimum height for a straight stroke', [100, 400], [100, 0], [100, 400, 100, 16]],
])('a drag outside every frame draws one %s', (_name, origin, offset, expectedFrame) => {
  expect(dragFrames([FRAME], origin, offset)).toEqual({ index: 1, frame: expectedFrame });
});

test('a drag inside a frame that fills the photo draws a frame', () => {
  expect(dragFrames([[0, 0, 512, 512]], [100, 100], [200, 100]).frame).toEqual(FRAME);
});

test('an edge that two frames share belongs to the active one', () => {
  expect(dragFrames([FRAME, [100, 200, 200, 100]], [200, 195], [0, 10], 1)).toEqual({
    index: 1,
    frame: [100, 210, 200, 90],
  });
});

test('a small frame can still be moved', () => {
  expect(dragFrames([[100, 100, 20, 20]], [110, 110], [5, 5]).frame).toEqual([105, 105, 20, 20]);
});

test('a step moves a frame by 12 points', () => {
  expect(toPoints(moveFrameByStep(toFrame(FRAME), { x: -1, y: 0 }, SIZE))).toEqual([
    88, 100, 200, 100,
  ]);
});

test('a step resizes a frame by 12 points', () => {
  expect(toPoints(resizeFrameByStep(toFrame(FRAME), { x: 0, y: 1 }, SIZE))).toEqual([
    100, 100, 200, 112,
  ]);
});
