import { parseFileName } from './fileNames';

test('parses the fields of a valid name', () => {
  expect(parseFileName('v1.image.a.1.w.0')).toEqual({
    name: 'v1.image.a.1.w.0',
    kind: 'image',
    id: 'a',
    updatedAt: 1,
    writeId: 'w',
    expiresAt: 0,
  });
});

test.each([
  ['id', 'v1.image./a/b.1.w.0'],
  ['writeId', 'v1.image.a.1./w/x.0'],
])('returns null when %s is a path', (_field, name) => {
  expect(parseFileName(name)).toBeNull();
});
