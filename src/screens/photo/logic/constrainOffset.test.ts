import { constrainOffset } from './constrainOffset';

test('keeps a photo that fits centered', () => {
  expect(constrainOffset(50, 2, 100, 400)).toBe(-200);
});

test.each([
  [50, 0],
  [-150, -150],
  [-900, -400],
])('limits the offset %d of a photo twice as large as its bounds to %d', (offset, expected) => {
  expect(constrainOffset(offset, 2, 400, 400)).toBe(expected);
});
