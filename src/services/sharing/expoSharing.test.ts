import { shareAsync } from 'expo-sharing';

import { expoSharing } from './expoSharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));

test.each([
  ['pdf', 'application/pdf', 'com.adobe.pdf'],
  ['md', 'text/markdown', 'net.daringfireball.markdown'],
  ['zip', 'application/zip', 'public.zip-archive'],
])('shares a .%s file as %s', async (extension, mimeType, UTI) => {
  await expoSharing.shareFile({ uri: 'file:///cache/a', name: 'Errata Math', extension });

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/a', {
    mimeType,
    UTI,
    dialogTitle: 'Errata Math',
  });
});

test('rejects when another share sheet is open', async () => {
  shareAsync.mockRejectedValueOnce(new Error('ERR_SHARING_IN_PROGRESS'));

  await expect(
    expoSharing.shareFile({ uri: 'file:///cache/a', name: 'a.md', extension: 'md' }),
  ).rejects.toThrow('ERR_SHARING_IN_PROGRESS');
});
