import { Mutex } from 'async-mutex';
import {
  type ActionCrop,
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
  type ImageResult,
  SaveFormat,
  type SaveOptions,
} from 'expo-image-manipulator';

import {
  createFullCrop,
  type PhotoAsset,
  type PhotoCrop,
  rotateSize,
} from '../../domain/capture/capture';
import { clipFrame, denormalizeFrame, fitSize, getBottom, getRight } from '../../domain/geometry';
import type { ImageFile } from '../../domain/images';
import type { ImageProcessor } from './imageProcessor';
import { decodePixels, flattenImage } from './skiaImages';

const JPEG_OPTIONS: SaveOptions = { format: SaveFormat.JPEG, compress: 0.8 };
const MIME_TYPES_WITH_ALPHA = ['image/png', 'image/webp', 'image/gif'];

/** The manipulator decodes at full size, so only one image is in memory at a time. */
const mutex = new Mutex();

/** `removeFile` deletes a file that the manipulator, the camera or the picker has written. */
export function createExpoImageProcessor(removeFile: (uri: string) => void): ImageProcessor {
  return {
    openAsset,
    cropImage,
    resizeImage: (image, maxLongEdge) => cropImage(createFullCrop(image), maxLongEdge),

    async encodeBase64(image, maxLongEdge) {
      const { uri, base64 } = await saveCrop(createFullCrop(image), maxLongEdge, {
        ...JPEG_OPTIONS,
        base64: true,
      });
      removeFile(uri);
      if (!base64) throw new Error('saveAsync returned no base64 data');
      return base64;
    },

    async readPixels(image, maxLongEdge) {
      // JPEG would blur the color of thin pen strokes.
      const { uri } = await saveCrop(createFullCrop(image), maxLongEdge, {
        format: SaveFormat.PNG,
      });
      return decodePixels(uri).finally(() => removeFile(uri));
    },

    removeImage: async (uri) => removeFile(uri),
  };
}

async function openAsset({ uri, mimeType = '' }: PhotoAsset): Promise<ImageFile> {
  if (!MIME_TYPES_WITH_ALPHA.includes(mimeType)) {
    return renderImage(uri, async ({ width, height }) => ({ uri, width, height }));
  }
  return toImageFile(
    await renderImage(await flattenImage(uri), (image) => image.saveAsync(JPEG_OPTIONS)),
  );
}

async function cropImage(crop: PhotoCrop, maxLongEdge: number): Promise<ImageFile> {
  return toImageFile(await saveCrop(crop, maxLongEdge, JPEG_OPTIONS));
}

function saveCrop(
  crop: PhotoCrop,
  maxLongEdge: number,
  options: SaveOptions,
): Promise<ImageResult> {
  function addActions(context: ImageManipulatorContext): void {
    const rectangle = getPixelRectangle(crop);
    if (crop.quarterTurns !== 0) context.rotate(crop.quarterTurns * 90);
    context.crop(rectangle);
    if (Math.max(rectangle.width, rectangle.height) <= maxLongEdge) return;
    const { width, height } = fitSize(rectangle, { width: maxLongEdge, height: maxLongEdge });
    context.resize({ width: roundLength(width), height: roundLength(height) });
  }
  return renderImage(crop.source.uri, (image) => image.saveAsync(options), addActions);
}

/** The native crop takes whole pixels, and does not check that they lie inside the image. */
function getPixelRectangle({ source, quarterTurns, frame }: PhotoCrop): ActionCrop['crop'] {
  const size = rotateSize(source, quarterTurns);
  const pixelFrame = clipFrame(denormalizeFrame(frame, size), size);
  const originX = Math.floor(pixelFrame.left);
  const originY = Math.floor(pixelFrame.top);
  return {
    originX,
    originY,
    width: roundLength(getRight(pixelFrame) - originX),
    height: roundLength(getBottom(pixelFrame) - originY),
  };
}

function renderImage<Result>(
  uri: string,
  read: (image: ImageRef) => Promise<Result>,
  addActions?: (context: ImageManipulatorContext) => void,
): Promise<Result> {
  return mutex.runExclusive(async () => {
    const context = ImageManipulator.manipulate(uri);
    try {
      addActions?.(context);
      const image = await context.renderAsync();
      return await read(image).finally(() => image.release());
    } finally {
      context.release();
    }
  });
}

function roundLength(length: number): number {
  return Math.max(1, Math.round(length));
}

function toImageFile({ uri, width, height }: ImageResult): ImageFile {
  return { uri, width, height };
}
