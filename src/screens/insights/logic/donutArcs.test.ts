import { computeDonutArcs } from './donutArcs';

test('a single segment is a closed ring', () => {
  expect(computeDonutArcs([{ color: 'red', value: 4 }], 100)).toEqual([
    { color: 'red', offset: 0, length: 100 },
  ]);
});

test('segments share the circumference that remains after the gaps', () => {
  const segments = [
    { color: 'red', value: 99 },
    { color: 'blue', value: 1 },
  ];

  expect(computeDonutArcs(segments, 106)).toEqual([
    { color: 'red', offset: 0, length: 99 },
    { color: 'blue', offset: 102, length: 1 },
  ]);
});
