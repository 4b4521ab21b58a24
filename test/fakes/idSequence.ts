/** Returns a generator of ascending UUIDs. Generators with different indexes never collide. */
export function createIdSequence(deviceIndex = 0) {
  let count = 0;
  return () =>
    `${String(deviceIndex).padStart(8, '0')}-0000-4000-8000-${String(++count).padStart(12, '0')}`;
}
