import { getRefusalMessage } from './exportLimits';

test.each([
  ['pdf', true, 1000, 300],
  ['pdf', false, 1000, 2000],
  ['markdown', true, 10_000, 5000],
  ['markdown', false, 10_000, 20_000],
])(
  'accepts %s with includesImages %j, %d mistakes and %d photos',
  (format, includesImages, mistakeCount, photoCount) => {
    expect(getRefusalMessage({ format, includesImages }, { mistakeCount, photoCount })).toBeNull();
  },
);

test.each([
  ['pdf', 0, 0, 'No mistakes match.'],
  ['pdf', 301, 301, 'A PDF holds up to 300 photos'],
  ['pdf', 1001, 0, 'A PDF holds up to 1,000 mistakes'],
  ['markdown', 5001, 5001, 'A zip file holds up to 5,000 photos'],
])('refuses %s with %d mistakes and %d photos', (format, mistakeCount, photoCount, expected) => {
  expect(
    getRefusalMessage({ format, includesImages: true }, { mistakeCount, photoCount }),
  ).toContain(expected);
});
