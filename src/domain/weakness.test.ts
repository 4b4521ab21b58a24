import { getWeaknessLevel } from './weakness';

test.each([
  [0, 'low'],
  [0.29, 'low'],
  [0.3, 'medium'],
  [0.59, 'medium'],
  [0.598, 'high'],
  [1, 'high'],
])('weakness %d has the level %s', (weakness, expectedLevel) => {
  expect(getWeaknessLevel(weakness)).toBe(expectedLevel);
});
