import type { PhotoAsset, PhotoCrop } from '../../domain/capture/capture';
import type { Pixels } from '../../domain/handwriting/handwritingDetection';
import type { ImageFile } from '../../domain/images';

/**
 * No method enlarges an image. A returned `ImageFile` is temporary: pass its URI to `removeImage`
 * when it is no longer needed.
 */
export interface ImageProcessor {
  /** Returns `asset` with its upright size, flattened onto white if it can be transparent. */
  openAsset(asset: PhotoAsset): Promise<ImageFile>;
  /** Rotates, crops and then downscales, into a JPEG without metadata. */
  cropImage(crop: PhotoCrop, maxLongEdge: number): Promise<ImageFile>;
  /** Downscales into a JPEG without metadata. */
  resizeImage(image: ImageFile, maxLongEdge: number): Promise<ImageFile>;
  /** Returns a downscaled JPEG as base64, and leaves no file behind. */
  encodeBase64(image: ImageFile, maxLongEdge: number): Promise<string>;
  /** Returns the pixels of a smoothly downscaled copy, and leaves no file behind. */
  readPixels(image: ImageFile, maxLongEdge: number): Promise<Pixels>;
  /** Does nothing when the file does not exist. */
  removeImage(uri: string): Promise<void>;
}
