import { ImageManipulator } from 'expo-image-manipulator';

import { createExpoImageProcessor } from './expoImageProcessor';
import { decodePixels } from './skiaImages';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn(() => mockContext) },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
jest.mock('./skiaImages', () => ({
  flattenImage: async () => 'data:image/jpeg;base64,AAAA',
  decodePixels: jest.fn(),
}));

const SOURCE = { uri: 'file:///cache/source.jpg', width: 4000, height: 3000 };
const OUTPUT = { uri: 'file:///cache/output.jpg', width: 40, height: 30 };

const imageRef = {
  width: 3000,
  height: 4000,
  saveAsync: jest.fn(async () => ({ ...OUTPUT, base64: 'BBBB' })),
  release: jest.fn(),
};
const mockContext = {
  rotate: jest.fn(),
  crop: jest.fn(),
  resize: jest.fn(),
  renderAsync: jest.fn(async () => imageRef),
  release: jest.fn(),
};
const removeFile = jest.fn();
const processor = createExpoImageProcessor(removeFile);

test('opens a JPEG at its decoded size without encoding it again', async () => {
  expect(await processor.openAsset({ uri: SOURCE.uri, mimeType: 'image/jpeg' })).toEqual({
    uri: SOURCE.uri,
    width: 3000,
    height: 4000,
  });
});

test('opens a PNG from its flattened copy', async () => {
  expect(await processor.openAsset({ uri: 'file:///a.png', mimeType: 'image/png' })).toEqual(
    OUTPUT,
  );
  expect(ImageManipulator.manipulate).toHaveBeenCalledWith('data:image/jpeg;base64,AAAA');
});

test('crops the rotated image, then limits the long edge of the crop', async () => {
  const frame = { left: 0, top: 0.5, width: 1, height: 0.25 };

  await processor.cropImage({ source: SOURCE, quarterTurns: 1, frame }, 2000);

  expect(mockContext.rotate).toHaveBeenCalledWith(90);
  expect(mockContext.crop).toHaveBeenCalledWith({
    originX: 0,
    originY: 2000,
    width: 3000,
    height: 1000,
  });
  expect(mockContext.resize).toHaveBeenCalledWith({ width: 2000, height: 667 });
});

test('crops to whole pixels inside the image', async () => {
  const frame = { left: 0.6666, top: -0.01, width: 0.34, height: 1.02 };

  await processor.cropImage({ source: SOURCE, quarterTurns: 0, frame }, 2000);

  expect(mockContext.crop).toHaveBeenCalledWith({
    originX: 2666,
    originY: 0,
    width: 1334,
    height: 3000,
  });
});

test('does not enlarge a small image', async () => {
  await processor.resizeImage({ ...SOURCE, width: 400, height: 300 }, 480);

  expect(mockContext.resize).not.toHaveBeenCalled();
});

test('releases native memory when saving fails', async () => {
  imageRef.saveAsync.mockRejectedValueOnce(new Error('ERR_IMAGE_WRITE_FAILED'));

  await expect(processor.resizeImage(SOURCE, 480)).rejects.toThrow('ERR_IMAGE_WRITE_FAILED');
  expect(imageRef.release).toHaveBeenCalledTimes(1);
  expect(mockContext.release).toHaveBeenCalledTimes(1);
});

test('releases one image before it decodes the next', async () => {
  await Promise.all([processor.resizeImage(SOURCE, 480), processor.resizeImage(SOURCE, 480)]);

  const [firstRelease] = mockContext.release.mock.invocationCallOrder;
  const [, secondRender] = mockContext.renderAsync.mock.invocationCallOrder;
  expect(firstRelease).toBeLessThan(secondRender!);
});

test('encodes base64 without leaving a file', async () => {
  expect(await processor.encodeBase64(SOURCE, 1000)).toBe('BBBB');
  expect(removeFile).toHaveBeenCalledWith(OUTPUT.uri);
});

test('leaves no file when reading pixels fails', async () => {
  jest.mocked(decodePixels).mockRejectedValue(new Error('readPixels returned null'));

  await expect(processor.readPixels(SOURCE, 800)).rejects.toThrow('readPixels returned null');
  expect(removeFile).toHaveBeenCalledWith(OUTPUT.uri);
});
