import {
  getPendingResultAsync,
  type ImagePickerResult,
  launchImageLibraryAsync,
} from 'expo-image-picker';

import type { PhotoAsset } from '../../domain/capture/capture';
import type { PhotoLibrary } from './photoLibrary';

export const expoPhotoLibrary: PhotoLibrary = {
  pickPhoto: async () => toPhotoAsset(await launchImageLibraryAsync({ mediaTypes: ['images'] })),

  async takePendingPhoto() {
    const result = await getPendingResultAsync();
    if (result && 'code' in result) {
      throw new Error(`The pending pick failed with code ${result.code}`);
    }
    return result && toPhotoAsset(result);
  },
};

function toPhotoAsset({ assets }: ImagePickerResult): PhotoAsset | null {
  const asset = assets?.[0];
  return asset ? { uri: asset.uri, mimeType: asset.mimeType } : null;
}
