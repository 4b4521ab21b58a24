import { resolveCanonicalIds } from './canonicalLabels';

const buildLabel = (id, normalizedName) => ({ id, normalizedName, deleted: false });
const buildTombstone = (id, targetSubjectId) => ({
  id,
  normalizedName: '',
  deleted: true,
  targetSubjectId,
});

test('labels of one name resolve to the smallest id', () => {
  const ids = resolveCanonicalIds([buildLabel('b', 'math'), buildLabel('a', 'math')]);

  expect(Object.fromEntries(ids)).toEqual({ a: 'a', b: 'a' });
});

test('a deleted subject resolves through its chain of targets', () => {
  const ids = resolveCanonicalIds([
    buildTombstone('a', 'b'),
    buildTombstone('b', 'c'),
    buildLabel('c', 'math'),
  ]);

  expect(ids.get('a')).toBe('c');
});

test.each([
  ['no target', [buildTombstone('a', null)]],
  ['an unknown target', [buildTombstone('a', 'b')]],
  ['a cycle of targets', [buildTombstone('a', 'b'), buildTombstone('b', 'a')]],
])('a deleted subject with %s resolves to null', (_description, labels) => {
  expect(resolveCanonicalIds(labels).get('a')).toBeNull();
});
