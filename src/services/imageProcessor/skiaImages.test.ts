/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import { readFileSync } from 'node:fs';

import { Skia } from '@shopify/react-native-skia';

import { decodePixels, flattenImage } from './skiaImages';

const PNG_BASE64 = readFileSync(
  `${__dirname}/../../../test/photos/equation-transparent.png`,
  'base64',
);

// Jest has no fetch with which to load a data URI.
jest
  .spyOn(Skia.Data, 'fromURI')
  .mockImplementation(async (uri) => Skia.Data.fromBase64(uri.split(',')[1]!));

test('flattens a transparent image into dark text on white', async () => {
  const { data } = await decodePixels(await flattenImage(`data:image/png;base64,${PNG_BASE64}`));

  expect([...data.slice(0, 4)]).toEqual([255, 255, 255, 255]);
  expect(data.some((channel) => channel < 50)).toBe(true);
});

test('rejects a file that is not an image', async () => {
  await expect(flattenImage('data:image/png;base64,AAAA')).rejects.toThrow('not a decodable image');
});
