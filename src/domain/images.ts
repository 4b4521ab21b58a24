import type { Size } from './geometry';

/** An upright image at a local URI, with its size in pixels. */
export type ImageFile = Size & { uri: string };

/** A photo of the notebook. `size` is null until sync has delivered its file. */
export type StoredImage = { id: string; size: Size | null };

export const IMAGE_VARIANTS = ['full', 'thumbnail'] as const;
type ImageVariant = (typeof IMAGE_VARIANTS)[number];

export const MAX_LONG_EDGE_PIXELS: Record<ImageVariant, number> = { full: 2000, thumbnail: 480 };

export const IMAGE_DIRECTORY = 'images';

/** The path is relative to the documents directory, which moves when iOS updates the app. */
export function getImagePath(imageId: string, variant: ImageVariant): string {
  return `${IMAGE_DIRECTORY}/${imageId}.${variant}.jpg`;
}
