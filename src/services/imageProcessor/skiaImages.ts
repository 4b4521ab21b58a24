import { AlphaType, ColorType, ImageFormat, Skia, type SkImage } from '@shopify/react-native-skia';

import type { Pixels } from '../../domain/handwriting/handwritingDetection';

const FLATTENED_JPEG_QUALITY = 95;

/** Returns the image on a white background, as a `data:` URI. */
export function flattenImage(uri: string): Promise<string> {
  return readImage(uri, (image) => {
    const surface = Skia.Surface.Make(image.width(), image.height());
    if (!surface) {
      throw new Error(`Cannot allocate a surface of ${image.width()} x ${image.height()} pixels`);
    }
    surface.getCanvas().clear(Skia.Color('white'));
    surface.getCanvas().drawImage(image, 0, 0);
    const snapshot = surface.makeImageSnapshot();
    const base64 = snapshot.encodeToBase64(ImageFormat.JPEG, FLATTENED_JPEG_QUALITY);
    snapshot.dispose();
    surface.dispose();
    return `data:image/jpeg;base64,${base64}`;
  });
}

export function decodePixels(uri: string): Promise<Pixels> {
  return readImage(uri, (image) => {
    const size = { width: image.width(), height: image.height() };
    const data = image.readPixels(0, 0, {
      ...size,
      colorType: ColorType.RGBA_8888,
      alphaType: AlphaType.Unpremul,
    });
    if (!data) throw new Error('readPixels returned null');
    return { ...size, data: new Uint8Array(data) };
  });
}

async function readImage<Result>(uri: string, read: (image: SkImage) => Result): Promise<Result> {
  const image = Skia.Image.MakeImageFromEncoded(await Skia.Data.fromURI(uri));
  if (!image) throw new Error('The file at uri is not a decodable image');
  try {
    return read(image);
  } finally {
    image.dispose();
  }
}
