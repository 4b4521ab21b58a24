import { createFullCrop, remapMasks, rotateCrop } from './capture';

const FULL_CROP = createFullCrop({ uri: 'file:///page.jpg', width: 400, height: 200 });
const BOTTOM_CROP = { ...FULL_CROP, frame: { left: 0, top: 0.5, width: 1, height: 0.5 } };

test('a clockwise turn moves the bottom half to the left', () => {
  expect(rotateCrop(BOTTOM_CROP)).toMatchObject({
    quarterTurns: 1,
    frame: { left: 0, top: 0, width: 0.5, height: 1 },
  });
});

test('four turns restore the crop', () => {
  expect(rotateCrop(rotateCrop(rotateCrop(rotateCrop(BOTTOM_CROP))))).toEqual(BOTTOM_CROP);
});

test('a mask stays on its content when the crop grows', () => {
  const mask = { left: 0.25, top: 0.5, width: 0.5, height: 0.5 };

  expect(remapMasks([mask], BOTTOM_CROP, FULL_CROP)).toEqual([
    { left: 0.25, top: 0.75, width: 0.5, height: 0.25 },
  ]);
});

test('a mask is clipped to a smaller crop', () => {
  const mask = { left: 0, top: 0.25, width: 0.5, height: 0.5 };

  expect(remapMasks([mask], FULL_CROP, BOTTOM_CROP)).toEqual([
    { left: 0, top: 0, width: 0.5, height: 0.5 },
  ]);
});

test('a mask outside the new crop is dropped', () => {
  expect(remapMasks([{ left: 0, top: 0, width: 1, height: 0.25 }], FULL_CROP, BOTTOM_CROP)).toEqual(
    [],
  );
});

test('a mask turns back with the photo', () => {
  const mask = { left: 0, top: 0, width: 0.5, height: 1 };

  expect(remapMasks([mask], rotateCrop(FULL_CROP), FULL_CROP)).toEqual([
    { left: 0, top: 0.5, width: 1, height: 0.5 },
  ]);
});
