import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { expoPhotoLibrary } from './expoPhotoLibrary';

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const ASSET = { uri: 'file:///cache/ImagePicker/a.png', mimeType: 'image/png' };
const PICKED_RESULT = { canceled: false as const, assets: [{ ...ASSET, width: 10, height: 10 }] };

test('returns the picked photo with its type', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue(PICKED_RESULT);

  expect(await expoPhotoLibrary.pickPhoto()).toEqual(ASSET);
});

test('returns null when the picker is canceled', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await expoPhotoLibrary.pickPhoto()).toBeNull();
});

test('returns the photo of an interrupted pick', async () => {
  jest.mocked(getPendingResultAsync).mockResolvedValue(PICKED_RESULT);

  expect(await expoPhotoLibrary.takePendingPhoto()).toEqual(ASSET);
});

test('returns null when no pick is pending', async () => {
  jest.mocked(getPendingResultAsync).mockResolvedValue(null);

  expect(await expoPhotoLibrary.takePendingPhoto()).toBeNull();
});

test('rejects when the interrupted pick failed', async () => {
  jest
    .mocked(getPendingResultAsync)
    .mockResolvedValue({ code: 'ERR_FAILED_TO_READ_FILE', message: '' });

  await expect(expoPhotoLibrary.takePendingPhoto()).rejects.toThrow('ERR_FAILED_TO_READ_FILE');
});
