import { useNavigation } from '@react-navigation/native';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useTemporaryImages } from '../../../app/capture/useTemporaryImages';
import { useServices } from '../../../app/core/servicesContext';
import { showToast } from '../../../app/toasts/toastStore';
import type { PhotoAsset, PhotoField } from '../../../domain/capture/capture';
import type { ViewfinderHandle } from '../../../services/camera/camera';

/** Takes a photo and opens it for cropping. */
export function useTakePhoto(
  field?: PhotoField,
): UseMutationResult<PhotoAsset, Error, ViewfinderHandle> {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const registerImage = useTemporaryImages();

  return useMutation({
    mutationFn(viewfinder) {
      haptics.playFeedback('impact');
      return viewfinder.takePhoto();
    },
    onSuccess(asset) {
      registerImage(asset.uri);
      if (navigation.isFocused()) navigation.navigate('Crop', { input: asset, field });
    },
    onError: () => showToast({ message: 'Couldn’t take the photo. Try again.' }),
  });
}
