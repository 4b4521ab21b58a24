import {
  createFullCrop,
  type PhotoAsset,
  type PhotoCrop,
  rotateSize,
} from '../../src/domain/capture/capture';
import type { RecognizedLine } from '../../src/domain/capture/recognizedText';
import { denormalizeFrame, type Size } from '../../src/domain/geometry';
import type { ImageFile } from '../../src/domain/images';
import { createFakeCamera } from './fakeCamera';

const ASSET_SIZE = { width: 4000, height: 3000 };

/** `imageProcessor.temporaryUris` holds the files that these fakes created, until their removal. */
export function createFakeCaptureServices() {
  const temporaryUris = new Set<string>();
  let fileCount = 0;

  function createFile() {
    fileCount += 1;
    const uri = `file:///cache/image-${fileCount}.jpg`;
    temporaryUris.add(uri);
    return { uri };
  }

  async function cropImage({ source, quarterTurns, frame }: PhotoCrop, maxLongEdge: number) {
    const croppedSize = denormalizeFrame(frame, rotateSize(source, quarterTurns));
    return { ...createFile(), ...limitSize(croppedSize, maxLongEdge) };
  }

  return {
    camera: createFakeCamera(createFile),
    imageProcessor: {
      temporaryUris,
      openAsset: jest.fn(async ({ uri }: PhotoAsset) => ({ uri, ...ASSET_SIZE })),
      cropImage: jest.fn(cropImage),
      resizeImage: jest.fn((image: ImageFile, maxLongEdge: number) =>
        cropImage(createFullCrop(image), maxLongEdge),
      ),
      encodeBase64: jest.fn(async (image: ImageFile, _maxLongEdge: number) => btoa(image.uri)),
      readPixels: jest.fn(async (image: ImageFile, maxLongEdge: number) => {
        const size = limitSize(image, maxLongEdge);
        return { ...size, data: new Uint8Array(size.width * size.height * 4).fill(255) };
      }),
      removeImage: async (uri: string) => void temporaryUris.delete(uri),
    },
    photoLibrary: {
      pickPhoto: jest.fn(async (): Promise<PhotoAsset | null> => createFile()),
      takePendingPhoto: jest.fn(async (): Promise<PhotoAsset | null> => null),
    },
    textRecognizer: { recognizeLines: jest.fn(async (): Promise<RecognizedLine[]> => []) },
  };
}

function limitSize({ width, height }: Size, maxLongEdge: number) {
  const scale = Math.min(1, maxLongEdge / Math.max(width, height));
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}
