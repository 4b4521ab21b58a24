import type { Size } from '../domain/geometry';
import {
  getImagePath,
  IMAGE_VARIANTS,
  type ImageFile,
  MAX_LONG_EDGE_PIXELS,
} from '../domain/images';
import type { DocumentStore } from './documentStore/documentStore';
import type { Services } from './services';

type ImageServices = Pick<Services, 'documentStore' | 'imageProcessor'>;

export function getStoredImageFile(
  documentStore: DocumentStore,
  imageId: string,
  size: Size,
): ImageFile {
  return { uri: documentStore.getUri(getImagePath(imageId, 'full')), ...size };
}

/** Copies `file` into the documents directory, with a thumbnail. */
export async function storeImage(
  services: ImageServices,
  imageId: string,
  { uri, ...size }: ImageFile,
): Promise<void> {
  await services.documentStore.importFile(uri, getImagePath(imageId, 'full'));
  await storeThumbnail(services, imageId, size);
}

/** Creates the thumbnail of a stored full image of `size`. */
export async function storeThumbnail(
  { documentStore, imageProcessor }: ImageServices,
  imageId: string,
  size: Size,
): Promise<void> {
  const image = getStoredImageFile(documentStore, imageId, size);
  const thumbnail = await imageProcessor.resizeImage(image, MAX_LONG_EDGE_PIXELS.thumbnail);
  try {
    await documentStore.importFile(thumbnail.uri, getImagePath(imageId, 'thumbnail'));
  } finally {
    await imageProcessor.removeImage(thumbnail.uri);
  }
}

export async function removeStoredImage(
  documentStore: DocumentStore,
  imageId: string,
): Promise<void> {
  await Promise.all(
    IMAGE_VARIANTS.map((variant) => documentStore.removeFile(getImagePath(imageId, variant))),
  );
}
